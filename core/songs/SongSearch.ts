import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import {fold, foldSymbols} from '../text/Fold';
import {loanSoundOf, soundOf, soundsBegunBy} from '../text/Sound';
import {
  isLoneLetter,
  type Matches,
  type Term,
  type TermIndex,
} from '../text/TermIndex';
import {findAlike, findWithTypo} from '../text/Typos';
import type {Song} from './Song';
import type {SongTest} from './SongFilter';
import {SongIndex, type Entry} from './SongIndex';
import {titleKey} from './TitleKey';

// Anything shorter would match half the catalogue.
const SHORTEST_INNER_SOUND = 4;
const SHORTEST_WITH_TYPO = 4;
const MOST_WORDS = 8;

/** Lists of terms, best first. */
interface Ranking {
  titles: Term<Entry>[][];
  artists: Term<Entry>[][];
}

const inTiers = (matches: Matches<Entry>[]): Term<Entry>[][] => [
  ...matches.map(({exact}) => exact),
  ...matches.map(({prefix}) => prefix),
  ...matches.map(({inside}) => inside),
];

const asTyped = (index: SongIndex, needle: string): Ranking => {
  const sound = soundOf(needle);
  const sounds = [sound, ...(needle.length > 1 ? soundsBegunBy(needle) : [])];
  const bySound = (field: TermIndex<Entry>): Matches<Entry>[] =>
    sounds.map(text => {
      const {exact, prefix, inside} = field.find(text);
      const whole = text === sound && needle.length > 1;
      return {
        exact: whole ? exact : [],
        prefix: whole ? prefix : exact.concat(prefix),
        inside: sound.length < SHORTEST_INNER_SOUND ? [] : inside,
      };
    });
  return {
    titles: inTiers([
      index.titles.find(needle),
      index.aliases.find(needle),
      ...bySound(index.titleSounds),
    ]),
    artists: inTiers([
      index.artists.find(needle),
      ...bySound(index.artistSounds),
    ]),
  };
};

const bySymbols = (index: SongIndex, needle: string): Ranking => ({
  titles: [index.titles, index.aliases, index.titleSymbols].flatMap(field =>
    inTiers([field.find(needle)]),
  ),
  artists: inTiers([index.artists.find(needle)]),
});

const withTypo = (index: SongIndex, needle: string): Ranking => {
  const find = (field: TermIndex<Entry>, text: string): Matches<Entry>[] =>
    text.length < SHORTEST_WITH_TYPO ? [] : [findWithTypo(field, text)];
  return {
    titles: inTiers([
      ...find(index.titles, needle),
      ...find(index.aliases, needle),
      // A sound is loose already: with a typo too, it is inside too many.
      ...find(index.titleSounds, loanSoundOf(needle)).map(matches => ({
        ...matches,
        inside: [],
      })),
    ]),
    artists: inTiers(find(index.artists, needle)),
  };
};

const alike = (index: SongIndex, needle: string): Ranking => ({
  titles: [
    findAlike(index.titles, needle, 'whole'),
    findAlike(index.aliases, needle, 'whole'),
    findAlike(index.titleSounds, loanSoundOf(needle), 'start'),
  ],
  artists: [],
});

// One letter lists most of a catalogue, so these loops are kept plain.
const songsOf = (ranking: Ranking, accepts?: SongTest): Song[] => {
  const songs: Song[] = [];
  const search = {};
  const list = (terms: Term<Entry>[], withNamesakes: boolean): void => {
    for (let term = 0; term < terms.length; term++) {
      const {owners} = terms[term];
      for (let owner = 0; owner < owners.length; owner++) {
        const entry = owners[owner];
        if (entry.listedBy === search) {
          continue;
        }
        entry.listedBy = search;
        songs.push(entry.song);
        const {namesakes} = entry;
        if (withNamesakes && namesakes.length > 1) {
          for (let other = 0; other < namesakes.length; other++) {
            if (namesakes[other].listedBy !== search) {
              namesakes[other].listedBy = search;
              songs.push(namesakes[other].song);
            }
          }
        }
      }
    }
  };
  ranking.titles.forEach(terms => list(terms, true));
  ranking.artists.forEach(terms => list(terms, false));
  return accepts ? songs.filter(accepts) : songs;
};

/** For words out of order, or some of the title and some of the artist. */
const byWords = (
  index: SongIndex,
  query: string,
  accepts?: SongTest,
): Song[] => {
  const words = query
    .split(/\s+/)
    .map(fold)
    .filter(word => word && !isLoneLetter(word));
  if (words.length < 2 || words.length > MOST_WORDS) {
    return [];
  }
  const [longest, ...others] = words.sort((a, b) => b.length - a.length);
  return others.reduce(
    (songs, word) => {
      const kept = new Set(songs);
      return songs.length
        ? songsOf(asTyped(index, word), song => kept.has(song))
        : songs;
    },
    songsOf(asTyped(index, longest), accepts),
  );
};

/** Of titles that fold alike, such as ハナ and バナ, the one typed goes first. */
const literalFirst = (songs: Song[], query: string, needle: string): Song[] => {
  const typed = query.trim().toLowerCase();
  const exact = takeWhile(songs, song => titleKey(song) === needle);
  return exact.length > 1
    ? sortBy(exact, song => song.title.toLowerCase() !== typed).concat(
        songs.slice(exact.length),
      )
    : songs;
};

/**
 * The accepted songs that a query names: by title, alias or reading and then by
 * artist, each as exact, prefix and inside. Only when nothing matches as typed
 * are typos forgiven.
 */
export const searchSongs = (
  index: SongIndex,
  query: string,
  accepts?: SongTest,
): Song[] => {
  const needle = fold(query);
  if (!needle) {
    const symbols = foldSymbols(query);
    return symbols ? songsOf(bySymbols(index, symbols), accepts) : [];
  }
  const found = songsOf(asTyped(index, needle), accepts);
  if (found.length) {
    return literalFirst(found, query, needle);
  }
  const near = new Set([
    ...songsOf(withTypo(index, needle), accepts),
    ...byWords(index, query, accepts),
  ]);
  return near.size ? Array.from(near) : songsOf(alike(index, needle), accepts);
};

/** A search over these songs, best first. A blank query keeps them all. */
export const createSongSearch = (
  songs: readonly Song[],
): ((query: string) => Song[]) => {
  const index = new SongIndex();
  songs.forEach(song => index.put(song));
  return query => (query.trim() ? searchSongs(index, query) : songs.slice());
};
