import {findLoanSounds, loanSoundOf} from '../text/Loanwords';
import {hasKana, keystrokesOf, soundOf, soundsBegunBy} from '../text/Sound';
import type {Matches, Term, TermIndex} from '../text/TermIndex';
import {findAlike, findLongestStart, findWithTypo} from '../text/Typos';
import type {Entry, SongIndex} from './SongIndex';
import type {Ranking} from './SongRanking';

// Anything shorter would match half the catalogue.
const SHORTEST_INNER_SOUND = 4;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_AS_KEYS = 3;
const SHORTEST_SOUND_START = 8;

const THROUGH_LAST_HAN = /^.*[\u3400-\u9fff]/;

export interface Query {
  text: string;
  /** The text, folded. */
  needle: string;
}

export const asTyped = (index: SongIndex, {text, needle}: Query): Ranking => {
  const sound = soundOf(needle);
  const sounds = [sound, ...(needle.length > 1 ? soundsBegunBy(needle) : [])];
  const bySound = (field: TermIndex<Entry>): Matches<Entry>[] =>
    sounds.map(begun => {
      const {exact, prefix, inside} = field.find(begun);
      const whole = begun === sound && needle.length > 1;
      return {
        exact: whole ? exact : [],
        prefix: whole ? prefix : exact.concat(prefix),
        inside: sound.length < SHORTEST_INNER_SOUND ? [] : inside,
      };
    });
  const inKana = needle.length >= SHORTEST_AS_KEYS && hasKana(needle);
  return {
    titles: [
      index.titles.find(needle),
      index.aliases.find(needle),
      ...bySound(index.titleSounds),
      inKana ? {...index.titles.find(keystrokesOf(text)), inside: []} : {},
    ],
    artists: [index.artists.find(needle), ...bySound(index.artistSounds)],
  };
};

export const bySymbols = (index: SongIndex, symbols: string): Ranking => ({
  titles: [
    index.titles.find(symbols),
    index.aliases.find(symbols),
    {inside: Object.values(index.titleSymbols.find(symbols)).flat()},
  ],
  artists: [index.artists.find(symbols)],
});

const asLoanwords = (
  index: SongIndex,
  text: string,
  forgiving: boolean,
): Term<Entry>[] =>
  findLoanSounds(index.soundsByConsonants, text, forgiving).map(sound => ({
    text: sound,
    owners: index.titleSounds.ownersOf(sound),
  }));

export const withTypo = (index: SongIndex, {text, needle}: Query): Ranking => {
  const find = (field: TermIndex<Entry>, typed: string) =>
    typed.length < SHORTEST_WITH_TYPO ? {} : findWithTypo(field, typed);
  return {
    titles: [
      find(index.titles, needle),
      find(index.aliases, needle),
      // A sound is loose already: with a typo too, it is inside too many.
      {...find(index.titleSounds, loanSoundOf(needle)), inside: []},
      {prefix: asLoanwords(index, text, false)},
    ],
    artists: [find(index.artists, needle)],
  };
};

/**
 * For a title converted in parts, as 千本ざ is on its way to 千本桜. What follows
 * the last Han character may yet become more of them.
 */
export const halfConverted = (index: SongIndex, {needle}: Query): Ranking => {
  const converted = THROUGH_LAST_HAN.exec(needle)?.[0].length;
  return {
    titles: converted
      ? [findLongestStart(index.titles, needle, converted)]
      : [],
    artists: [],
  };
};

export const alike = (index: SongIndex, {text, needle}: Query): Ranking => {
  const sound = loanSoundOf(needle);
  const shortest = Math.max(SHORTEST_SOUND_START, Math.ceil(sound.length / 2));
  return {
    titles: [
      findAlike(index.titles, needle, 'whole'),
      findAlike(index.aliases, needle, 'whole'),
      findAlike(index.titleSounds, sound, 'start'),
      asLoanwords(index, text, true),
      findLongestStart(index.titleSounds, sound, shortest).prefix,
    ].map(prefix => ({prefix})),
    artists: [],
  };
};
