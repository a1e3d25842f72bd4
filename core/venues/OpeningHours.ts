import {getDay} from 'date-fns/getDay';
import {lightFormat} from 'date-fns/lightFormat';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import {
  DAY_MINUTES,
  DAY_NAMES,
  WEEKDAYS,
  type Hours,
  type Period,
  type Weekday,
} from './Venue';

/** A moment of the week on a wall clock. `HH:mm` times compare as text. */
export interface Clock {
  weekday: Weekday;
  time: string;
}

export type OpenState =
  | {kind: 'unknown'}
  | {kind: 'always'}
  | {kind: 'open' | 'closed'; until: Clock; minutesLeft: number};

const WEEK_MINUTES = 7 * DAY_MINUTES;

const addDays = (weekday: Weekday, days: number): Weekday =>
  ((weekday + days + 7) % 7) as Weekday;

const endsNextDay = ({open, close}: Period): boolean => close <= open;

const minuteOfWeek = ({weekday, time}: Clock): number =>
  weekday * DAY_MINUTES + Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const hasHours = (hours: Hours): boolean =>
  WEEKDAYS.some(weekday => hours[weekday]?.length);

export const deviceClock = (date: Date): Clock => ({
  weekday: getDay(date) as Weekday,
  time: lightFormat(date, 'HH:mm'),
});

const zoneFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** The clock in that zone; null when it is the device's, or the zone is new to it. */
export const foreignClock = (timeZone: string, date: Date): Clock | null => {
  try {
    const text = zoneFormat(timeZone).format(date);
    const weekday = WEEKDAYS.find(day => text.includes(DAY_NAMES[day]));
    const time = /\d\d:\d\d/.exec(text)?.[0];
    const here = deviceClock(date);
    return weekday === undefined ||
      !time ||
      (weekday === here.weekday && time === here.time)
      ? null
      : {weekday, time};
  } catch {
    return null;
  }
};

/** False too when the hours are unknown. */
export const isOpenOn = (hours: Hours, {weekday, time}: Clock): boolean =>
  Boolean(
    hours[weekday]?.some(
      period =>
        period.open <= time && (time < period.close || endsNextDay(period)),
    ) ||
    hours[addDays(weekday, -1)]?.some(
      period => time < period.close && endsNextDay(period),
    ),
  );

/** By the device's clock. Null when the hours are unknown. */
export const isOpenAt = (hours: Hours, date: Date): boolean | null =>
  hasHours(hours) ? isOpenOn(hours, deviceClock(date)) : null;

/** Whether the venue is open, and until when it stays as it is. */
export const openState = (hours: Hours, clock: Clock): OpenState => {
  if (!hasHours(hours)) {
    return {kind: 'unknown'};
  }
  const open = isOpenOn(hours, clock);
  const minutesTo = (edge: Clock): number =>
    (minuteOfWeek(edge) - minuteOfWeek(clock) + WEEK_MINUTES) % WEEK_MINUTES;
  const edges = WEEKDAYS.flatMap(weekday =>
    (hours[weekday] ?? []).flatMap(period => [
      {weekday, time: period.open},
      {
        weekday: addDays(weekday, endsNextDay(period) ? 1 : 0),
        time: period.close,
      },
    ]),
  ).map(edge =>
    edge.time === '24:00'
      ? {weekday: addDays(edge.weekday, 1), time: '00:00'}
      : edge,
  );
  // An edge where one period runs into another changes nothing.
  const until = minBy(
    edges.filter(edge => isOpenOn(hours, edge) !== open),
    minutesTo,
  );
  return until
    ? {kind: open ? 'open' : 'closed', until, minutesLeft: minutesTo(until)}
    : {kind: 'always'};
};
