import {fold} from '../text/Fold';
import type {Song} from './Song';
import type {SongIndex} from './SongIndex';
import {titleKey} from './TitleKey';

// Two songs are seldom given a title this long by chance.
const TELLING_TITLE = /.{12}|[^a-z0-9]{6}|[\u4e00-\u9fff]{3}/;
const BETWEEN_NAMES = /\b(?:feat|from|the|and|with)\b|[^\p{L}\p{N}]/iu;

const credits = (artist: string, other: string): boolean =>
  other
    .split(BETWEEN_NAMES)
    .map(name => fold(name))
    .filter(name => name.length > 2)
    .concat(fold(other))
    .some(name => fold(artist).includes(name));

/**
 * The song as other games have it. Games credit one artist in many ways, so a
 * name in common is enough, and so is a telling title or a missing artist.
 */
export const inOtherGames = (index: SongIndex, song: Song): Song[] => {
  const telling = TELLING_TITLE.test(titleKey(song));
  return index
    .namesakesOf(song)
    .filter(
      other =>
        other.gameId !== song.gameId &&
        (telling ||
          credits(song.artist, other.artist) ||
          credits(other.artist, song.artist)),
    );
};
