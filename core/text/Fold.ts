import once from 'lodash/once';
import {Converter} from 'opencc-js/t2cn';
import {remember} from './Remember';

const UNFOLDED = /[^a-z0-9]/gu;
const PLAIN_RUN = /[\sa-z0-9\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff]+/gi;
const IGNORED = /[^\p{L}\p{N}]|ー/gu;
const NOT_SYMBOL = /[\s\p{M}\p{Cf}]/gu;
const HAN = /[\u3400-\u9fff]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;

const pairs = (from: string, to: string): [string, string][] =>
  to.split(' ').map((plain, index) => [from[index], plain]);

const PLAINER = new Map([
  // Letters that Unicode does not take apart, and those drawn for Latin ones.
  ...pairs('øæœßłđðþıςяиλ', 'o ae oe ss l d d th i σ r n a'),
  ...pairs('ぁぃぅぇぉっゃゅょゎゕゖ', 'あ い う え お つ や ゆ よ わ か け'),
  // Japanese forms that OpenCC leaves short of their simplified ones.
  ...pairs('澁姫氷鬭', '涩 姬 冰 斗'),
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

// Made on first use, so that its tables do not delay the app's start.
const hanSimplifier = once(() => Converter({from: 'jp', to: 'cn'}));

const plainer = (text: string): string =>
  Array.from(text, character => PLAINER.get(character) ?? character).join('');

// Character by character, since each `normalize` is a call into Java on Android.
const foldCharacter = remember(character =>
  plainer(
    character
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED, '')
      .replace(HAN, han => hanSimplifier()(han))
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
 * kana without their kind, size, voicing or long-vowel mark, and one form for
 * 桜, 櫻 and 樱.
 */
export const fold = (text: string): string =>
  text.toLowerCase().replace(UNFOLDED, foldCharacter);

/** The symbols and punctuation that `fold` drops, for names such as `+♂`. */
export const foldSymbols = (text: string): string =>
  text.replace(PLAIN_RUN, '').replace(UNFOLDED, foldSymbol);
