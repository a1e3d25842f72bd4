import uniqueId from 'lodash/uniqueId';
import {array, lazy, mixed} from 'yup';
import type {Game} from '../../../core/games/Game';
import {message} from '../../../core/messages/Message';
import type {Song} from '../../../core/songs/Song';
import {
  chartSchema,
  songSchema,
  type SongInput,
} from '../../../core/songs/SongSchema';
import {asText, type RecordForm} from './RecordForm';

export interface ChartValues {
  key: string;
  /** Missing until the chart is saved. */
  id?: string;
  difficulty: string;
  level: string;
  constant: string;
  notes: string;
  addedAt: string;
}

export interface SongValues {
  gameId: string;
  title: string;
  artist: string;
  genre: string;
  reading: string;
  aliases: string[];
  addedAt: string;
  bpm: string;
  bpmMin: string;
  charts: ChartValues[];
}

export const blankChart = (difficulty: string): ChartValues => ({
  key: uniqueId('new'),
  difficulty,
  level: '',
  constant: '',
  notes: '',
  addedAt: '',
});

/** A difficulty that was offered, and that this song turned out not to have. */
const isUnused = ({
  id,
  level,
  constant,
  notes,
  addedAt,
}: ChartValues): boolean =>
  !id && [level, constant, notes, addedAt].every(text => text === '');

/** Keeps what was typed, and offers the game's other difficulties. */
export const chartsFor = (
  game: Game | undefined,
  charts: ChartValues[] = [],
): ChartValues[] => {
  const kept = charts.filter(chart => !isUnused(chart));
  const offered = (game?.difficultyNames ?? []).filter(
    name => !kept.some(chart => chart.difficulty === name),
  );
  const all = [...kept, ...offered.map(blankChart)];
  return all.length ? all : [blankChart('')];
};

export const blankSong = (game?: Game): SongValues => ({
  gameId: game?.id ?? '',
  title: '',
  artist: '',
  genre: '',
  reading: '',
  aliases: [],
  addedAt: '',
  bpm: '',
  bpmMin: '',
  charts: chartsFor(game),
});

export const songForm: RecordForm<Song, SongValues, SongInput> = {
  feed: 'songs',
  path: '/songs',
  // Unused rows stay while checking, so that each error finds its own row.
  schema: songSchema.shape({
    charts: array(
      lazy(chart => (isUnused(chart) ? mixed() : chartSchema)),
    ).test(
      'used',
      () => message('catalogue.noCharts'),
      (_cast, {originalValue}) => !originalValue.every(isUnused),
    ),
  }),
  toBody: song => ({...song, charts: song.charts.filter(chart => chart.level)}),
  toValues: song => ({
    gameId: song.gameId,
    title: song.title,
    artist: song.artist,
    genre: song.genre,
    reading: asText(song.reading),
    aliases: song.aliases,
    addedAt: asText(song.addedAt),
    bpm: asText(song.bpm),
    bpmMin: asText(song.bpmMin),
    charts: song.charts.map(chart => ({
      key: chart.id,
      id: chart.id,
      difficulty: chart.difficulty,
      level: chart.level,
      constant: asText(chart.constant),
      notes: asText(chart.notes),
      addedAt: asText(chart.addedAt),
    })),
  }),
};
