import {useTranslation} from 'react-i18next';
import {dayRuns} from '../../core/venues/HoursText';
import {hasHours, type OpenState} from '../../core/venues/OpeningHours';
import {DAY_MINUTES, type Hours, type Period} from '../../core/venues/Venue';
import type {ToneName} from '../styles/Theme';
import useFormats from './useFormats';

const MIDNIGHT = '00:00';
const CLOSING_SOON_MINUTES = 60;

export interface OpenWords {
  tone: ToneName;
  /** Such as "Open now". */
  now: string;
  /** Such as "Closes at 23:00". */
  next?: string;
}

interface HoursWords {
  period(period: Period): string;
  /** A line for each run of days; none for unknown hours. */
  week(hours: Hours): string[];
  open(state: OpenState): OpenWords;
}

/** Opening hours and open states in the app's language. */
const useHoursWords = (): HoursWords => {
  const {t} = useTranslation();
  const {shortWeekday} = useFormats();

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
            day: shortWeekday(first),
            last: shortWeekday(last),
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
        day: shortWeekday(until.weekday),
      }),
    };
  };

  return {period, week, open};
};

export default useHoursWords;
