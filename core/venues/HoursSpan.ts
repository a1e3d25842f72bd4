import type {TimeToken, Token} from './HoursTokens';
import {DAY_MINUTES} from './Venue';

const HOUR = 60;
const NOON = 12 * HOUR;

/** Minutes from the day's start; `close` runs past 24:00 overnight. */
export interface Span {
  open: number;
  close: number;
}

/** How a text counts hours; null if none of its times shows it. */
export type HourCycle = 12 | 24 | null;

export const hourCycleOf = (tokens: Token[]): HourCycle => {
  const times = tokens.filter(token => token.type === 'time');
  if (times.some(({hasHalf}) => hasHalf)) {
    return 12;
  }
  return times.some(({needsHalf}) => !needsHalf) ? 24 : null;
};

/** The opening of `2-10pm` or `10-9pm`; null if it could lie in either half. */
const openingBefore = (morning: number, close: number): number | null => {
  if (close < NOON) {
    return !close && morning >= 9 * HOUR ? morning : null;
  }
  const afternoon = (morning % NOON) + NOON;
  if (afternoon >= close) {
    return morning;
  }
  return afternoon < 17 * HOUR ? afternoon : null;
};

/** Null where a half of the day is left to be guessed: `9-5`, `11:00-8:00`. */
export const spanOf = (
  from: TimeToken,
  to: TimeToken,
  cycle: HourCycle,
): Span | null => {
  const open =
    from.needsHalf && to.hasHalf
      ? openingBefore(from.minutes, to.minutes % DAY_MINUTES)
      : from.minutes;
  if (open === null) {
    return null;
  }
  const overnight = to.minutes <= open;
  const close = to.minutes + (overnight ? DAY_MINUTES : 0);
  // No arcade closes after lunch, so `10:00-2:00` is a night on any clock.
  const smallHours = !cycle && open >= 7 * HOUR && to.minutes <= 3 * HOUR;
  const unclear =
    (to.needsHalf && (to.bare || !(cycle === 24 || smallHours))) ||
    (from.needsHalf && from.bare && overnight);
  return unclear || open >= DAY_MINUTES || close - open > DAY_MINUTES
    ? null
    : {open, close};
};
