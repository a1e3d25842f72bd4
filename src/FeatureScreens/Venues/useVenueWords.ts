import memoize from 'lodash/memoize';
import {useTranslation} from 'react-i18next';
import {dayRuns} from '../../../core/venues/HoursText';
import {hasHours, type OpenState} from '../../../core/venues/OpeningHours';
import {
  DAY_MINUTES,
  WEEKDAYS,
  type Hours,
  type Period,
  type Weekday,
} from '../../../core/venues/Venue';
import type {ToneName} from '../../styles/Theme';

const MIDNIGHT = '00:00';
const CLOSING_SOON_MINUTES = 60;

export interface OpenWords {
  tone: ToneName;
  /** Such as "Open now". */
  now: string;
  /** Such as "Closes at 23:00". */
  next?: string;
}

interface VenueWords {
  /** With one decimal place, and without the unit. */
  km(distance: number): string;
  weekday(day: Weekday): string;
  date(instant: string): string;
  period(period: Period): string;
  /** A line for each run of days; none for unknown hours. */
  week(hours: Hours): string[];
  open(state: OpenState): OpenWords;
}

// Making a formatter is slow on a phone.
const formatsFor = memoize((language: string) => {
  const dayNames = (weekday: 'long' | 'short'): string[] => {
    const format = new Intl.DateTimeFormat(language, {weekday});
    // 2023 began on a Sunday.
    return WEEKDAYS.map(day => format.format(new Date(2023, 0, 1 + day, 12)));
  };
  return {
    days: dayNames('long'),
    shortDays: dayNames('short'),
    date: new Intl.DateTimeFormat(language, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
    km: new Intl.NumberFormat(language, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    }),
  };
});

/** Distances, days and open states in the app's language. */
const useVenueWords = (): VenueWords => {
  const {t, i18n} = useTranslation();
  const formats = formatsFor(i18n.language);

  const period = ({open, close}: Period): string => {
    if (close !== MIDNIGHT) {
      const kind = close > open ? 'period' : 'overnight';
      return t(`venues.hours.${kind}`, {open, close});
    }
    return open === MIDNIGHT
      ? t('venues.hours.allDay')
      : t('venues.hours.period', {open, close: '24:00'});
  };

  const week = (hours: Hours): string[] =>
    hasHours(hours)
      ? dayRuns(
          hours,
          periods =>
            periods?.map(period).join(' · ') || t('venues.hours.dayOff'),
        ).map(({first, last, times}) =>
          t(`venues.hours.${first === last ? 'onDay' : 'onDays'}`, {
            day: formats.shortDays[first],
            last: formats.shortDays[last],
            times,
          }),
        )
      : [];

  const open = (state: OpenState): OpenWords => {
    const now = t(`venues.hours.${state.kind}`);
    if (!('until' in state)) {
      return {now, tone: state.kind === 'always' ? 'success' : 'neutral'};
    }
    const {kind, until, minutesLeft} = state;
    const verb = kind === 'open' ? 'closes' : 'opens';
    const openTone = minutesLeft < CLOSING_SOON_MINUTES ? 'warning' : 'success';
    const soon = minutesLeft < DAY_MINUTES;
    const tonight = soon && kind === 'open' && until.time === '00:00';
    return {
      now,
      tone: kind === 'open' ? openTone : 'danger',
      next: t(`venues.hours.${verb}${soon ? 'At' : 'On'}`, {
        time: tonight ? '24:00' : until.time,
        day: formats.shortDays[until.weekday],
      }),
    };
  };

  return {
    km: distance => formats.km.format(distance),
    weekday: day => formats.days[day],
    date: instant => formats.date.format(new Date(instant)),
    period,
    week,
    open,
  };
};

export default useVenueWords;
