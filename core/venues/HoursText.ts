import {readClauses, type Clause} from './HoursClauses';
import {DAY_MINUTES, DAY_NAMES, tokenize, type Token} from './HoursTokens';
import {
  MONDAY_FIRST,
  WEEKDAYS,
  type Hours,
  type Period,
  type Weekday,
} from './Venue';

export interface HoursReading {
  /** Empty when the text was not fully understood. */
  hours: Hours;
  /** The whole text, when it says more than `hours` can hold. */
  note: string | null;
  understood: boolean;
}

const LONGEST = 1000;

const clock = (minutes: number): string =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** `HH:mm` for `9:30`, `930`, `9pm`, `25:00` or `翌1時`; null for anything else. */
export const readTime = (text: string): string | null => {
  const [token, ...rest] =
    tokenize(
      text
        .normalize('NFKC')
        .trim()
        .replace(/^(\d\d?)(\d\d)$/, '$1:$2'),
    ) ?? [];
  return token?.type === 'time' &&
    !rest.length &&
    token.minutes <= 1.5 * DAY_MINUTES
    ? clock(token.minutes)
    : null;
};

/** A later clause may make an exception to an earlier one, but not undo it. */
const contradicts = (clauses: Clause[]): boolean =>
  clauses.some(({days}, index) => {
    const later = clauses.slice(index + 1).flatMap(clause => clause.days);
    return days.length > 0 && days.every(day => later.includes(day));
  });

/** Opening hours as people write them in English or Japanese. Never guesses. */
export const readHours = (typed: string): HoursReading => {
  const text = typed.trim();
  const unknown = {hours: {}, note: text || null, understood: false};
  if (text.length > LONGEST) {
    return unknown;
  }
  const words = new Set<Token['type']>();
  const clauses: Clause[] = [];
  for (const sentence of text.split(/[;；]/)) {
    const tokens = tokenize(sentence);
    const read = tokens && readClauses(tokens);
    if (!tokens || !read) {
      return unknown;
    }
    tokens.forEach(({type}) => words.add(type));
    clauses.push(...read);
  }
  const week = new Map(
    clauses.flatMap(({days, spans}) => days.map(day => [day, spans] as const)),
  );
  // 平日 also means "the other days", so a day left out may not be closed.
  const vague = words.has('weekdays') && clauses.length > 1 && week.size < 7;
  const hours: Hours = {};
  for (const day of WEEKDAYS) {
    const spans = week.get(day);
    if (spans?.length) {
      hours[day] = spans.map(({open, close}) => ({
        open: clock(open),
        close: clock(close),
      }));
    }
  }
  return vague || contradicts(clauses) || !Object.keys(hours).length
    ? unknown
    : {hours, note: words.has('holiday') ? text : null, understood: true};
};

const writePeriods = (periods: Period[] = []): string =>
  periods
    .map(({open, close}) => `${open}-${close === '00:00' ? '24:00' : close}`)
    .join(' & ') || 'closed';

/** One line that `readHours` reads back exactly; empty for unknown hours. */
export const writeHours = (hours: Hours): string => {
  const runs: {first: Weekday; last: Weekday; times: string}[] = [];
  for (const day of MONDAY_FIRST) {
    const times = writePeriods(hours[day]);
    const run = runs[runs.length - 1];
    if (run?.times === times) {
      run.last = day;
    } else {
      runs.push({first: day, last: day, times});
    }
  }
  if (runs.length === 1) {
    return hours[0]?.length ? runs[0].times : '';
  }
  return runs
    .map(
      ({first, last, times}) =>
        `${DAY_NAMES[first]}${first === last ? '' : `-${DAY_NAMES[last]}`} ${times}`,
    )
    .join('; ');
};
