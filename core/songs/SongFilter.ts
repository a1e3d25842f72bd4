import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';
import {levelValue} from './Level';
import type {Chart, Song} from './Song';

const NEW_FOR_DAYS = 30;

/** Level values, both ends included. Null leaves an end open. */
export interface LevelRange {
  min: number | null;
  max: number | null;
}

/** An empty list lets everything through. */
export interface SongFilter {
  gameIds: string[];
  genres: string[];
  difficulties: string[];
  levels: LevelRange;
  onlyNew: boolean;
}

export const NO_FILTER: SongFilter = {
  gameIds: [],
  genres: [],
  difficulties: [],
  levels: {min: null, max: null},
  onlyNew: false,
};

export type ChartTest = (chart: Chart) => boolean;
export type SongTest = (song: Song) => boolean;

/** `YYYY-MM-DD` on the device's calendar. */
export const dayOf = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

/** From 30 calendar days ago through today. A song with no date is not new. */
export const newTest = (today: string): SongTest => {
  const first = dayOf(subDays(parseISO(today), NEW_FOR_DAYS));
  return ({addedAt}) => !!addedAt && addedAt >= first && addedAt <= today;
};

/** Undefined where every chart passes. A level with no value is in no range. */
export const chartTest = ({
  difficulties,
  levels: {min, max},
}: SongFilter): ChartTest | undefined => {
  const names = new Set(difficulties);
  if (min === null && max === null) {
    return names.size ? chart => names.has(chart.difficulty) : undefined;
  }
  const [lowest, highest] = [min ?? -Infinity, max ?? Infinity];
  return chart => {
    const value = levelValue(chart.level) ?? NaN;
    return (
      value >= lowest &&
      value <= highest &&
      (!names.size || names.has(chart.difficulty))
    );
  };
};

/** Undefined where every song passes. One chart must meet difficulty and level. */
export const songTest = (
  filter: SongFilter,
  today: string,
): SongTest | undefined => {
  const games = filter.gameIds.length ? new Set(filter.gameIds) : undefined;
  const genres = filter.genres.length ? new Set(filter.genres) : undefined;
  const isNew = filter.onlyNew ? newTest(today) : undefined;
  const matches = chartTest(filter);
  return (
    (games ?? genres ?? isNew ?? matches) &&
    (song =>
      (!games || games.has(song.gameId)) &&
      (!genres || genres.has(song.genre)) &&
      (!isNew || isNew(song)) &&
      (!matches || song.charts.some(matches)))
  );
};

/** A start past the end opens the range; an end before the start turns it round. */
export const withLevelEnd = (
  range: LevelRange,
  end: keyof LevelRange,
  value: number | null,
): LevelRange => {
  const {min, max}: LevelRange = {...range, [end]: value};
  if (min === null || max === null || min <= max) {
    return {min, max};
  }
  return end === 'min' ? {min, max: null} : {min: max, max: min};
};
