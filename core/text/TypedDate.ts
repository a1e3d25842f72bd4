import {message, type Message} from '../messages/Message';

export type DayOrder = 'dayFirst' | 'monthFirst';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const LONGEST = 60;

const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,? |\([^)\d]+\)/g;
const TIME = /[t ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-][\d:]+)?$/;
const YEAR_FIRST =
  /^(\d{4}) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d\d?) ?[.日일]?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4})$/;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY =
  /^([a-z]{3,})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4})$/;

const tidy = (text: string): string =>
  text.length > LONGEST
    ? ''
    : text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .trim()
        .replace(WEEKDAY, '')
        .replace(TIME, '')
        .trim();

const isoDate = (year: string, month: string, day: string): string | null => {
  const iso = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const date = new Date(Date.UTC(+year, +month - 1, +day));
  return date.toISOString().startsWith(iso) ? iso : null;
};

const monthNamed = (name: string): string =>
  String(MONTHS.findIndex(month => month.startsWith(name)) + 1);

/** Spreadsheets write `7-Aug-26`; no arcade song is older than 1970. */
const fullYear = (year: string): string =>
  year.padStart(4, +year < 70 ? '20' : '19');

/**
 * `YYYY-MM-DD` for a date as people type it, or null. `03/04/2026` needs its
 * `order`; `13/04/2026` settles its own.
 */
export const readDate = (text: string, order?: DayOrder): string | null => {
  const tidied = tidy(text);
  let match = YEAR_FIRST.exec(tidied) ?? COMPACT.exec(tidied);
  if (match) {
    return isoDate(match[1], match[2], match[3]);
  }
  if ((match = DAY_THEN_NAME.exec(tidied))) {
    return isoDate(fullYear(match[3]), monthNamed(match[2]), match[1]);
  }
  if ((match = NAME_THEN_DAY.exec(tidied))) {
    return isoDate(match[3], monthNamed(match[1]), match[2]);
  }
  if (!(match = YEAR_LAST.exec(tidied))) {
    return null;
  }
  const [, first, , second, year] = match;
  const dayFirst = isoDate(year, second, first);
  const monthFirst = isoDate(year, first, second);
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    return order ? {dayFirst, monthFirst}[order] : null;
  }
  return dayFirst ?? monthFirst;
};

/** The order that a list's dates prove, unless none does or they disagree. */
export const dayOrderOf = (texts: Iterable<string>): DayOrder | undefined => {
  const orders = new Set<DayOrder>();
  for (const text of texts) {
    const match = YEAR_LAST.exec(tidy(text));
    if (match && Math.max(+match[1], +match[3]) > 12 && readDate(text)) {
      orders.add(+match[1] > 12 ? 'dayFirst' : 'monthFirst');
    }
  }
  return orders.size === 1 ? [...orders][0] : undefined;
};

/** Why `readDate` gave null. */
export const dateFault = (text: string): Message =>
  message(readDate(text, 'dayFirst') ? 'fields.ambiguousDate' : 'fields.date');
