import type {Matches, Term} from '../text/TermIndex';
import type {Song} from './Song';
import type {Entry} from './SongIndex';

export type Tier = keyof Matches<Entry>;

/** What a search found in each field, the most telling field first. */
export interface Ranking {
  titles: Partial<Matches<Entry>>[];
  artists: Partial<Matches<Entry>>[];
}

/** Tier by tier, and within each the titles before the artists. */
export const songsOf = (
  {titles, artists}: Ranking,
  tiers: Tier[] = ['exact', 'prefix', 'inside'],
): Song[] => {
  const songs: Song[] = [];
  const [withNamesakes, alone] = [{}, {}];

  // One letter lists thousands of songs, so these loops are kept plain.
  const list = (terms: Term<Entry>[] = [], mark: object): void => {
    for (let term = 0; term < terms.length; term++) {
      const {owners} = terms[term];
      for (let owner = 0; owner < owners.length; owner++) {
        const entry = owners[owner];
        if (entry.listedBy === withNamesakes) {
          continue;
        }
        if (entry.listedBy !== alone) {
          songs.push(entry.song);
        }
        entry.listedBy = mark;
        const {namesakes} = entry;
        if (mark === withNamesakes && namesakes.length > 1) {
          for (let at = 0; at < namesakes.length; at++) {
            const other = namesakes[at];
            if (other.listedBy !== mark && other.listedBy !== alone) {
              songs.push(other.song);
            }
            other.listedBy = mark;
          }
        }
      }
    }
  };

  for (const tier of tiers) {
    titles.forEach(matches => list(matches[tier], withNamesakes));
    artists.forEach(matches => list(matches[tier], alone));
  }
  return songs;
};
