import {toRomaji} from 'wanakana';
import {fold} from './Fold';
import {remember} from './Remember';

const KANA = /[\u3041-\u3096]/g;
const romajiOf = remember(kana => toRomaji(kana));

// Makers write readings with full-size kana and no voicing marks, so `ppa` has
// to become `tuha` and `jo` `siyo`.
const DOUBLED = /([bcdfghjkpstz])(?=\1)|t(?=ch)/g;
const SPELLING =
  /(?:sh|ch|jy?)[aeou]?|[bdghkmnprstz]y|f[aeio]|m(?=[bp])|ts|dz|w[aeio]|[bdfgpvz]/g;
// A keyboard takes `nn` for ん, so players type it that way without one too.
const HELD = /a[au]+|i[iu]+|uu+|e[eiu]+|o[ou]+|nn+/g;

const UNVOICED: Record<string, string> = {
  b: 'h',
  ch: 't',
  d: 't',
  dz: 't',
  f: 'h',
  g: 'k',
  j: 's',
  jy: 's',
  p: 'h',
  sh: 's',
  ts: 't',
  v: 'u',
  z: 's',
};
const RESPELLED: Record<string, string> = {
  m: 'n',
  // The particles は and を are typed as they are said.
  wa: 'ha',
  wo: 'o',
  wi: 'ui',
  we: 'ue',
};

const respell = remember(spelling => {
  if (spelling in RESPELLED) {
    return RESPELLED[spelling];
  }
  const [onset, vowel = ''] = spelling.split(/(?=[aeiou])/);
  if (!(onset in UNVOICED)) {
    return `${UNVOICED[onset[0]] ?? onset[0]}iy`;
  }
  const glide = onset === 'f' ? 'u' : vowel === 'e' ? 'i' : 'iy';
  return UNVOICED[onset] + (vowel && glide + vowel);
});

export const hasKana = (folded: string): boolean => folded.search(KANA) >= 0;

/**
 * Folded kana or romaji in one loose spelling, on which a title, its maker's
 * reading and every way of romanising it agree.
 */
export const soundOf = (folded: string): string =>
  folded
    .replace(KANA, romajiOf)
    .replace(DOUBLED, 'tu')
    .replace(SPELLING, respell)
    .replace(HELD, letters => letters[0]);

/** The Latin keys that typed this kana, folded: `oshama` for おしゃま. */
export const keystrokesOf = (text: string): string => fold(toRomaji(text));

// The next letter that would change the sound of the last one typed.
const NEXT_LETTERS: Record<string, string[]> = {
  c: ['h', 'ch'],
  m: ['b'],
  w: ['a', 'o', 'i', 'e'],
};

/** The sounds that a query may turn into, if its last syllable is half typed. */
export const soundsBegunBy = (folded: string): string[] => {
  const last = folded.slice(-1);
  const endings =
    NEXT_LETTERS[last] ?? (/[bdfghjkpstz]/.test(last) ? [last] : []);
  return endings.map(ending => soundOf(folded + ending));
};
