import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import union from 'lodash/union';
import {fold, foldSymbols} from '../text/Fold';
import {isLoneLetter} from '../text/TermIndex';
import type {Song} from './Song';
import type {SongTest} from './SongFilter';
import {SongIndex} from './SongIndex';
import {
  alike,
  asTyped,
  bySymbols,
  halfConverted,
  withTypo,
  type Query,
} from './SongMatches';
import {songsOf, type Ranking, type Tier} from './SongRanking';
import {titleKey} from './TitleKey';

const MAX_WORDS = 8;
// With spaces ignored, a mistyped word is often inside a few names by chance.
const MOST_BY_CHANCE = 10;
const FROM_START: Tier[] = ['exact', 'prefix'];

const toQuery = (text: string): Query => ({text, needle: fold(text)});

/** For words out of order, or some of the title and some of the artist. */
const byWords = (index: SongIndex, text: string): Song[] => {
  const words = text
    .split(/\s+/)
    .map(toQuery)
    .filter(({needle}) => needle && !isLoneLetter(needle));
  if (words.length < 2 || words.length > MAX_WORDS) {
    return [];
  }
  const [longest, ...others] = sortBy(words, word => -word.needle.length);
  return others.reduce(
    (songs, word) => {
      const kept = new Set(songs);
      return songs.length
        ? songsOf(asTyped(index, word)).filter(song => kept.has(song))
        : songs;
    },
    songsOf(asTyped(index, longest)),
  );
};

/** Of titles that fold alike, such as ハナ and バナ, the one typed goes first. */
const literalFirst = (songs: Song[], {text, needle}: Query): Song[] => {
  const typed = text.trim().toLowerCase();
  const exact = takeWhile(songs, song => titleKey(song) === needle);
  return exact.length > 1
    ? sortBy(exact, song => song.title.toLowerCase() !== typed).concat(
        songs.slice(exact.length),
      )
    : songs;
};

/**
 * The accepted songs that a text names: exact, then prefix, then inside, each
 * by title, alias or reading before artist. Looser matches are tried only when
 * the text as typed finds nothing, or next to nothing.
 */
export const searchSongs = (
  index: SongIndex,
  text: string,
  accepts?: SongTest,
): Song[] => {
  const accepted = (songs: Song[]): Song[] =>
    accepts ? songs.filter(accepts) : songs;
  const list = (ranking: Ranking, tiers?: Tier[]): Song[] =>
    accepted(songsOf(ranking, tiers));

  const query = toQuery(text);
  if (!query.needle) {
    const symbols = foldSymbols(text);
    return symbols ? list(bySymbols(index, symbols)) : [];
  }

  const typed = asTyped(index, query);
  const found = list(typed);
  if (found.length > MOST_BY_CHANCE || list(typed, FROM_START).length) {
    return literalFirst(found, query);
  }

  const mistyped = withTypo(index, query);
  if (found.length) {
    return union(
      found.filter(song => titleKey(song).includes(query.needle)),
      list(mistyped, ['exact']),
      found,
      list(mistyped, FROM_START),
    );
  }
  const inParts = accepted(byWords(index, text));
  const near = union(
    list(mistyped),
    inParts.length ? inParts : list(halfConverted(index, query)),
  );
  return near.length ? near : list(alike(index, query));
};

/** A search over these songs, best first. A blank query keeps them all. */
export const createSongSearch = (
  songs: readonly Song[],
): ((query: string) => Song[]) => {
  const index = new SongIndex();
  songs.forEach(song => index.put(song));
  return query => (query.trim() ? searchSongs(index, query) : songs.slice());
};
