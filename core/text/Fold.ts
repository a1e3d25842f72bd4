const KATAKANA = /[\u30a1-\u30f6]/g;
const IGNORED = /[^\p{L}\p{N}]/gu;

/** Text as searches compare it: no case, width, accent, punctuation or kind of kana. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) - 0x60));
