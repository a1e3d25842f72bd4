import {readClauses, type Clause} from './HoursClauses';
import {hourCycleOf} from './HoursSpan';
import {tokenize} from './HoursTokens';
import {
  DAY_MINUTES,
  DAY_NAMES,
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

/** A later clause may make a narrower exception to an earlier one, no more. */
const contradicts = (clauses: Clause[]): boolean =>
  clauses.some(({days}, index) => {
    const later = clauses
      .slice(index + 1)
      .map(clause => clause.days)
      .filter(others => others.some(day => days.includes(day)));
    return (
      later.some(others => others.length >= days.length) ||
      (later.length > 0 && days.every(day => later.flat().includes(day)))
    );
  });

/** Opening hours as people write them in English or Japanese. Never guesses. */
export const readHours = (typed: string): HoursReading => {
  const text = typed.trim();
  const unknown = {hours: {}, note: text || null, understood: false};
  if (text.length > LONGEST) {
    return unknown;
  }
  const sentences = text.split(/[;；]/).map(tokenize);
  const tokens = sentences.flatMap(sentence => sentence ?? []);
  const words = new Set(tokens.map(({type}) => type));
  const clauses: Clause[] = [];
  for (const sentence of sentences) {
    const read = sentence && readClauses(sentence, hourCycleOf(tokens));
    if (!read) {
      return unknown;
    }
    clauses.push(...read);
  }
  const week = new Map(
    clauses.flatMap(({days, spans}) => days.map(day => [day, spans] as const)),
  );
  // `平日10-22`, `土日無休` and `Sat 24 hours` do not close the days left out.
  const vague =
    week.size < 7 &&
    (words.has('weekdays') || words.has('everyDay') || !words.has('time'));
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

/** Times from 10:00 to 12:59 alone do not show that the clock has 24 hours. */
const showClock = (line: string): string =>
  /\b(?!1[0-2])\d\d:/.test(line)
    ? line
    : line.replace(/1[01]:\d\d/g, '$&am').replace(/12:\d\d/g, '$&pm');

interface DayRun {
  first: Weekday;
  last: Weekday;
  times: string;
}

/** The week from Monday, with neighbouring days of the same times joined. */
export const dayRuns = (
  hours: Hours,
  write: (periods?: Period[]) => string,
): DayRun[] => {
  const runs: DayRun[] = [];
  for (const day of MONDAY_FIRST) {
    const times = write(hours[day]);
    const run = runs[runs.length - 1];
    if (run?.times === times) {
      run.last = day;
    } else {
      runs.push({first: day, last: day, times});
    }
  }
  return runs;
};

/** One line that `readHours` reads back exactly; empty for unknown hours. */
export const writeHours = (hours: Hours): string => {
  const runs = dayRuns(hours, writePeriods);
  if (runs.length === 1) {
    return hours[0]?.length ? showClock(runs[0].times) : '';
  }
  const line = runs
    .map(
      ({first, last, times}) =>
        `${DAY_NAMES[first]}${first === last ? '' : `-${DAY_NAMES[last]}`} ${times}`,
    )
    .join('; ');
  return showClock(line);
};
