import {distance} from 'fastest-levenshtein';
import sortBy from 'lodash/sortBy';
import {fold} from './Fold';
import {soundOf} from './Sound';
import type {TermIndex} from './TermIndex';
import {findWithTypo} from './Typos';

// Fewer consonants than these tell too little.
const FEWEST = {whole: 3, start: 6, withTypo: 6};

const ENGLISH_SPELLINGS: [spelling: RegExp, heardAs: string][] = [
  [/[st]+ion/g, 'shon'],
  [/ture/g, 'cha'],
  [/igh/g, 'ai'],
  [/th|s?c(?=[eiy])/g, 's'],
  [/[pw]h/g, 'h'],
  [/dg/g, 'j'],
  [/x/g, 'kus'],
  [/v/g, 'b'],
  [/r(?![aeiouy])/g, ''],
];

/** As `soundOf`, for loanwords with some letters as English has them: `balalaika`. */
export const loanSoundOf = (folded: string): string =>
  soundOf(folded.replace(/l+/g, 'r').replace(/ck|c(?!c?h)|q/g, 'k'));

/** What a word keeps on its way into Japanese: `srt` of both `salad` and サラダ. */
export const consonantsOf = (sound: string): string =>
  sound.replace(/tu(?=[hkst])|m(?=m)|[aeiouwy]/g, '');

/**
 * The sounds that a query names with whole words in English, as `kagerou days`
 * does カゲロウデイズ, closest first. The index holds them by their consonants.
 */
export const findLoanSounds = (
  index: TermIndex<string>,
  query: string,
  forgiving: boolean,
): string[] => {
  const words = query
    .split(/\s+/)
    .map(word =>
      ENGLISH_SPELLINGS.reduce(
        (text, [spelling, heardAs]) => text.replace(spelling, heardAs),
        fold(word),
      ),
    );
  const typed = loanSoundOf(words.join(''));
  const needle = consonantsOf(typed);
  if (needle.length < (forgiving ? FEWEST.withTypo : FEWEST.whole)) {
    return [];
  }

  let sounds = index.ownersOf(needle);
  if (needle.length >= FEWEST.start) {
    const {exact, prefix} = forgiving
      ? findWithTypo(index, needle)
      : index.find(needle);
    sounds = exact.concat(prefix).flatMap(term => term.owners);
  }
  // Japanese puts a vowel after each consonant, so its form is the longer.
  const reach = Math.ceil(1.2 * typed.length);
  const near = sounds
    .map(sound => ({sound, slips: distance(typed, sound.slice(0, reach))}))
    .filter(({slips}) => slips <= reach * (forgiving ? 0.35 : 0.45));
  return sortBy(near, 'slips').map(({sound}) => sound);
};
