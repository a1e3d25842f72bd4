const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
// Groups of three under one mark, then perhaps a fraction under another.
const GROUPED =
  /^([+-]?[1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const LONGEST = 40;

const tidy = (text: string): string => {
  const trimmed = text.trim();
  return trimmed.length > LONGEST
    ? ''
    : trimmed.normalize('NFKC').replace(/^[−–]/, '-');
};

const readPlain = (text: string): number | null =>
  PLAIN.test(text) ? Number(text.replace(',', '.')) : null;

const readGrouped = (text: string): number | null => {
  const match = GROUPED.exec(text);
  return (
    match && Number(`${match[1].split(match[2]).join('')}.${match[3] ?? 0}`)
  );
};

/** A measure, where a lone comma is a decimal mark: `13,7`, `１３．７`, `35,698`. */
export const readDecimal = (text: string): number | null => {
  const tidied = tidy(text);
  return readPlain(tidied) ?? readGrouped(tidied);
};

/**
 * A count, where marks group thousands: `1,187`, `1.187`, `1 009 000`.
 * `2.5` is read too, so that the caller can ask for a whole number.
 */
export const readWholeNumber = (text: string): number | null => {
  const tidied = tidy(text);
  return readGrouped(tidied) ?? readPlain(tidied);
};
