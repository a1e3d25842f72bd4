import memoize from 'lodash/memoize';
import type {Game} from '../../../../../core/games/Game';
import {message} from '../../../../../core/messages/Message';
import {chartSchema, MAX_CHARTS} from '../../../../../core/songs/SongSchema';
import type {ChartDraft, SongDraft} from '../../catalogue/Drafts';
import {fromSchema, type CellReader} from '../plan/CellReaders';
import type {PartRules, PlanInput} from '../plan/Rules';
import {gameFinder} from './GameRows';
import {looseName} from './Names';

const NEW_CHART: ChartDraft = {
  difficulty: '',
  level: '',
  constant: null,
  notes: null,
  addedAt: null,
};

const plainLevel = (level = ''): string =>
  level.normalize('NFKC').replace(/^(\d+),(\d+)$/, '$1.$2');

/** A spreadsheet turns the level `7.20` into the number 7.2. */
const levelKey = (level?: string): string =>
  plainLevel(level).replace(/^\d+\.\d+$/, text => String(Number(text)));

/** Spells a difficulty as its game does, and refuses one that the game lacks. */
const difficultyCell = ({
  games,
  stored,
}: PlanInput<SongDraft>): CellReader<ChartDraft> => {
  const read = fromSchema<ChartDraft>(chartSchema, 'difficulty');
  const loose = memoize(looseName);
  const findGame = gameFinder(games);
  const namesIn = memoize(({id, difficultyNames}: Game) => {
    const inUse = stored
      .filter(song => song.gameId === id)
      .flatMap(song => song.charts.map(chart => chart.difficulty));
    const all = [...inUse, ...difficultyNames];
    return {
      values: difficultyNames.join(', '),
      spellings: new Map(all.map(name => [loose(name), name])),
    };
  });
  const storedIds = new Set(stored.map(({id}) => id));
  return (row, findings) => {
    const typed = read(row, findings)?.difficulty;
    const game = findGame(row.game);
    if (!typed || !game) {
      return undefined;
    }
    const {values, spellings} = namesIn(game);
    // Another server's chart may date from before its game's list was changed.
    const foreign = row.revision && !storedIds.has(row.id);
    if (!spellings.has(loose(typed)) && (!values || foreign)) {
      spellings.set(loose(typed), typed);
    }
    const difficulty = spellings.get(loose(typed));
    if (!difficulty) {
      findings.fault(
        row,
        'difficulty',
        message('imports.faults.unknownDifficulty', {values}),
      );
    }
    return {difficulty: difficulty ?? typed};
  };
};

/** The difficulties that some song of a game has twice, stored or in the file. */
const repeatedDifficulties = (
  {rows, stored, games}: PlanInput<SongDraft>,
  gameId: string,
): Set<string> => {
  const repeated = new Set<string>();
  for (const song of stored.filter(one => one.gameId === gameId)) {
    song.charts
      .map(chart => looseName(chart.difficulty))
      .filter((name, index, all) => all.indexOf(name) < index)
      .forEach(name => repeated.add(name));
  }
  const findGame = gameFinder(games);
  const charts = new Map<string, string>();
  for (const row of rows.filter(one => findGame(one.game)?.id === gameId)) {
    const difficulty = looseName(row.difficulty);
    const key = `${row.title}\0${row.artist}\0${difficulty}`;
    const chart = [row.level, row.constant, row.notes, row.added_at].join('\0');
    if ((charts.get(key) ?? chart) !== chart) {
      repeated.add(difficulty);
    }
    charts.set(key, chart);
  }
  return repeated;
};

export const chartRules = (
  input: PlanInput<SongDraft>,
  toDate: (text: string) => string,
): PartRules<SongDraft, ChartDraft> => {
  const loose = memoize(looseName);
  const plain = memoize(levelKey);
  const repeatedIn = memoize((gameId: string) =>
    repeatedDifficulties(input, gameId),
  );
  const keyOf = ({difficulty, level}: Partial<ChartDraft>): string =>
    `${loose(difficulty)}\0${plain(level)}`;
  return {
    max: MAX_CHARTS,
    of: song => song.charts,
    isIn: () => true,
    readers: [
      difficultyCell(input),
      fromSchema(chartSchema, 'level', plainLevel),
      fromSchema(chartSchema, 'constant'),
      fromSchema(chartSchema, 'notes'),
      fromSchema(chartSchema, 'addedAt', toDate),
    ],
    keyOf,
    identityOf: chart =>
      `${keyOf(chart)}\0${chart.constant} ${chart.notes} ${chart.addedAt}`,
    familyOf: ({difficulty}) => loose(difficulty),
    replaces: ({row, fields}, song) => {
      const repeated = repeatedIn(song.gameId).has(loose(fields.difficulty));
      input.findings.assume(repeated ? 'levelsAdded' : 'levelsChanged', row);
      return !repeated;
    },
    apply: (fields, stored, song) => {
      const chart = {...(stored ?? NEW_CHART), ...fields};
      if (stored && keyOf(chart) === keyOf(stored)) {
        chart.difficulty = stored.difficulty;
        chart.level = stored.level;
      }
      // It already has this date, by falling back on its song's.
      if (stored?.addedAt === null && chart.addedAt === song?.addedAt) {
        chart.addedAt = null;
      }
      return chart;
    },
  };
};
