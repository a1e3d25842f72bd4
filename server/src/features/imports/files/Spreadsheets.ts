// What spreadsheets do to text that looks like something else.

const MONTH =
  '(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]*';
const WRITTEN_DATE = new RegExp(
  `^(?:\\d\\d?[-., ]*${MONTH}[-., \\d]*|${MONTH}[-., ]*\\d[-., \\d]*|(?:\\d+[年月日])+|\\d+([-/.])\\d+\\1\\d+)$`,
  'i',
);
const FORMULA = /^[=+\-@]/;
const VALUE =
  /^([($¥€£]?[\d.,]+ ?[)%€]?|\d\d?([-/:]\d+){1,2}|[\d:]+ [ap]m|\d+e\d+|true|false|wahr|falsch)$/i;
const ERROR_VALUE =
  /^(#(N\/A|NV|(DIV\/0|REF|VALUE|NUM|SPILL|ERROR|BEZUG|WERT|ZAHL)!)|(Err|Fehler):\d{3})$/;

/** `07. Feb`, `10-May`, `5月10日`: what becomes of `7.2` and `5-10`. */
export const isWrittenDate = (text: string): boolean => WRITTEN_DATE.test(text);

export const isErrorValue = (text: string): boolean => ERROR_VALUE.test(text);

/** A spreadsheet would run this, or rewrite it as it does `010` and `5-10`. */
export const wouldBeRewritten = (typed: string): boolean => {
  const text = typed.normalize('NFKC');
  return (
    FORMULA.test(text) ||
    isWrittenDate(text) ||
    (VALUE.test(text) && String(Number(typed)) !== typed)
  );
};
