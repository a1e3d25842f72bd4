import {isThisYear} from 'date-fns/isThisYear';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import {remember} from '../../core/text/Remember';
import type {Weekday} from '../../core/venues/Venue';

type Instant = string | number;

/** How figures and dates read in one language. */
export interface Formats {
  number(value: number): string;
  /** A chart's, with at least one decimal. */
  constant(value: number): string;
  /** With one decimal, and without the unit. */
  km(distance: number): string;
  percent(fraction: number): string;
  money(sum: number, currency: string, decimals: number): string;
  /** Takes `YYYY-MM-DD`, as `longDay` does. */
  day(day: string): string;
  longDay(day: string): string;
  weekday(day: Weekday): string;
  shortWeekday(day: Weekday): string;
  date(instant: Instant): string;
  time(instant: Instant): string;
  /** When something happened: its day, with the time or else the year. */
  moment(instant: Instant): string;
}

const MONTH_DAY = {month: 'short', day: 'numeric'} as const;
const DATE = {...MONTH_DAY, year: 'numeric'} as const;
// Like opening hours, whatever the language's own habit.
const TIME = {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'} as const;

const fixed = (decimals: number): Intl.NumberFormatOptions => ({
  minimumFractionDigits: decimals,
  maximumFractionDigits: decimals,
});

// Making a formatter, and each use of one, is a slow native call under Hermes.
const createFormats = (language: string): Formats => {
  const numbers = (options: Intl.NumberFormatOptions) => {
    const formatter = once(() => new Intl.NumberFormat(language, options));
    return (value: number) => formatter().format(value);
  };
  const instants = (options: Intl.DateTimeFormatOptions) => {
    const formatter = once(() => new Intl.DateTimeFormat(language, options));
    return (instant: Instant) => formatter().format(new Date(instant));
  };
  const days = (options: Intl.DateTimeFormatOptions) =>
    remember(instants({...options, timeZone: 'UTC'}));
  const weekdays = (weekday: 'long' | 'short') => {
    const nameOf = days({weekday});
    // 2023 began on a Sunday.
    return (day: Weekday) => nameOf(`2023-01-0${1 + day}`);
  };
  const sums = memoize(
    (currency: string, decimals: number) =>
      numbers({style: 'currency', currency, ...fixed(decimals)}),
    (currency, decimals) => currency + decimals,
  );
  const date = instants(DATE);
  const dayAndTime = instants({...MONTH_DAY, ...TIME});

  return {
    number: memoize(numbers({maximumFractionDigits: 4})),
    constant: memoize(numbers({minimumFractionDigits: 1})),
    km: numbers(fixed(1)),
    percent: numbers({style: 'percent'}),
    money: (sum, currency, decimals) => sums(currency, decimals)(sum),
    day: days(DATE),
    longDay: days({weekday: 'long', month: 'long', day: 'numeric'}),
    weekday: weekdays('long'),
    shortWeekday: weekdays('short'),
    date,
    time: instants(TIME),
    moment: instant => (isThisYear(instant) ? dayAndTime : date)(instant),
  };
};

/** A formatter keeps the time zone that it was made in, and players travel. */
export const formatsFor = memoize(
  createFormats,
  language => `${language} ${new Date().getTimezoneOffset()}`,
);
