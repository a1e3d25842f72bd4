import {remember} from './Remember';

const UNFOLDED = /[^a-z0-9\u4e00-\u9fff]/gu;
const PLAIN_RUN = /[\sa-z0-9\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff]+/gi;
const IGNORED = /[^\p{L}\p{N}]|ー/gu;
const NOT_SYMBOL = /[\s\p{M}\p{Cf}]/gu;
const KATAKANA = /[\u30a1-\u30f6]/g;

const pairs = (from: string, to: string): [string, string][] =>
  to.split(' ').map((plain, index) => [from[index], plain]);

const PLAINER = new Map([
  // Letters that Unicode does not take apart, and those drawn for Latin ones.
  ...pairs('øæœßłđðþıςяиλ', 'o ae oe ss l d d th i σ r n a'),
  ...pairs('ぁぃぅぇぉっゃゅょゎゕゖ', 'あ い う え お つ や ゆ よ わ か け'),
  // Hangul becomes the keys that type it, since 하나 is 한 on its way.
  ...pairs(
    String.fromCharCode(...Array.from({length: 27}, (_, at) => 0x11a8 + at)),
    'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.normalize(
      'NFKD',
    ),
  ),
  ...pairs(
    'ㅘㅙㅚㅝㅞㅟㅢ'.normalize('NFKD'),
    'ㅗㅏ ㅗㅐ ㅗㅣ ㅜㅓ ㅜㅔ ㅜㅣ ㅡㅣ'.normalize('NFKD'),
  ),
  ...pairs('‘’“”〜★♥', '\' \' " " ~ ☆ ♡'),
]);

const plainer = (text: string): string =>
  Array.from(text, character => PLAINER.get(character) ?? character).join('');

// Character by character, since each `normalize` is a call into Java on Android.
const foldCharacter = remember(character =>
  plainer(
    character
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED, '')
      .replace(KATAKANA, kana =>
        String.fromCharCode(kana.charCodeAt(0) - 0x60),
      ),
  ),
);

const foldSymbol = remember(character =>
  foldCharacter(character)
    ? ''
    : plainer(character.normalize('NFKC').replace(NOT_SYMBOL, '')),
);

/**
 * Text as searches compare it: no case, width, accent, punctuation or spacing,
 * and kana without their kind, size, voicing or long-vowel mark.
 */
export const fold = (text: string): string =>
  text.toLowerCase().replace(UNFOLDED, foldCharacter);

/** The symbols and punctuation that `fold` drops, for names such as `+♂`. */
export const foldSymbols = (text: string): string =>
  text.replace(PLAIN_RUN, '').replace(UNFOLDED, foldSymbol);
