import fc from 'fast-check';
import orderBy from 'lodash/orderBy';
import times from 'lodash/times';
import {difficultyParts, inGameOrder} from '../../core/songs/Difficulty';
import {addChoices, levelStepsOf} from '../../core/songs/FilterChoices';
import {levelValue} from '../../core/songs/Level';
import {inOtherGames} from '../../core/songs/SameSong';
import {
  chartTest,
  newTest,
  NO_FILTER,
  songTest,
  withLevelEnd,
} from '../../core/songs/SongFilter';
import {SongIndex} from '../../core/songs/SongIndex';
import {byLevel, orderSongs} from '../../core/songs/SongOrder';
import {fold} from '../../core/text/Fold';
import {createSlicedLoop} from '../../core/time/Slices';
import {aGame, aSong} from '../support/Records';

const withLevels = (...levels) =>
  aSong({charts: levels.map(level => ({level}))});

test.each([
  ['13', 13],
  ['13+', 13.5],
  ['13+?', 13.5],
  ['13?', 13],
  ['7.20', 7.2],
  ['0', 0],
  ['１３＋', 13.5],
  ['狂☆5', null],
  ['?', null],
  ['', null],
])('level %s has the value %s', (level, value) => {
  expect(levelValue(level)).toBe(value);
});

test.each([
  [13, 14, ['13', '13+', '14']],
  [14, null, ['14', '14+']],
  [null, 13, ['0', '12+', '13']],
])('levels %s to %s hold %j', (min, max, held) => {
  const {charts} = withLevels('0', '12+', '13', '13+', '14', '14+', '狂☆5');
  const kept = charts.filter(chartTest({...NO_FILTER, levels: {min, max}}));
  expect(kept.map(chart => chart.level)).toEqual(held);
});

test('one chart must have both the difficulty and the level', () => {
  const song = aSong({
    gameId: 'a',
    genre: 'Rock',
    charts: [
      {difficulty: 'EXPERT', level: '11'},
      {difficulty: 'MASTER', level: '14'},
    ],
  });
  const passes = filter =>
    songTest({...NO_FILTER, ...filter}, '2026-03-10')(song);
  const levels = {min: 13, max: 14};
  expect(passes({levels, difficulties: ['MASTER']})).toBe(true);
  expect(passes({levels, difficulties: ['EXPERT']})).toBe(false);
  expect(passes({gameIds: ['b', 'a'], genres: ['Rock']})).toBe(true);
  expect(passes({gameIds: ['a'], genres: ['Pop']})).toBe(false);
  expect(passes({gameIds: ['b']})).toBe(false);
});

test('a range never ends before it starts', () => {
  const range = {min: 10, max: 12};
  expect(withLevelEnd(range, 'max', 8)).toEqual({min: 8, max: 10});
  expect(withLevelEnd(range, 'min', 13)).toEqual({min: 13, max: null});
});

test.each([
  ['2026-03-10', true],
  ['2026-02-08', true],
  ['2026-02-07', false],
  ['2026-03-11', false],
  [null, false],
])('on 10 March 2026, a song of %s is new: %s', (addedAt, isNew) => {
  expect(newTest('2026-03-10')(aSong({addedAt}))).toBe(isNew);
});

test('a range is offered the levels in use, and only halves of hundredths', () => {
  const labels = (...levels) => {
    const choices = new Map();
    addChoices(choices, withLevels(...levels));
    return levelStepsOf([...choices.values()]).map(step => step.label);
  };
  expect(labels('13+?', '9', '狂☆5', '13', '13?')).toEqual(['9', '13', '13+']);
  expect(labels(...times(100, at => (7.2 + at / 100).toFixed(2)))).toEqual([
    '7.2',
    '7.5',
    '8',
    '8.19',
  ]);
});

test('songs are ordered newest first, and undated ones last by title', async () => {
  const fields = fc.record({
    title: fc.string({unit: fc.constantFrom(...'aB1アい桜'), minLength: 1}),
    addedAt: fc.constantFrom(null, '2025-12-31', '2026-01-01'),
  });
  const title = song => fold(song.title);
  const day = song => song.addedAt ?? '';
  await fc.assert(
    fc.asyncProperty(fc.array(fields, {size: 'medium'}), async records => {
      const songs = records.map(aSong);
      expect(await orderSongs(songs, createSlicedLoop())).toEqual({
        byTitle: orderBy(songs, [title, 'id']),
        newest: orderBy(songs, [day, title, 'id'], ['desc']),
      });
    }),
    {seed: 3, numRuns: 30},
  );
});

test('a long loop lets timers run before it ends', async () => {
  let [now, done, doneAtTimer] = [0, 0, 0];
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
  setTimeout(() => (doneAtTimer = done));
  await createSlicedLoop()(times(100), () => (now = ++done));
  clock.mockRestore();
  expect([doneAtTimer, done]).toEqual([16, 100]);
});

test('sorting by level goes by the hardest chart that counts', () => {
  const songs = [
    withLevels('狂☆5'),
    withLevels('9', '15'),
    withLevels('13+', '2'),
  ];
  expect(byLevel(songs)).toEqual([songs[1], songs[2], songs[0]]);
  expect(byLevel(songs, chart => chart.level !== '15')[0]).toBe(songs[2]);
});

test("charts follow the game's difficulties, and repeats their levels", () => {
  const {charts} = aSong({
    charts: ['CO-OP 2', 'DOUBLE 9', 'SINGLE 17', 'SINGLE 4'].map(text => {
      const [difficulty, level] = text.split(' ');
      return {difficulty, level};
    }),
  });
  const game = aGame({difficultyNames: ['SINGLE', 'DOUBLE']});
  const levels = inGameOrder(charts, game).map(chart => chart.level);
  expect(levels).toEqual(['4', '17', '9', '2']);
});

test.each([
  ['Master', '', 'MAS'],
  ['DX Re:MASTER', 'DX', 'R'],
  ['SP ANOTHER', 'SP', 'A'],
  ['SP BEGINNER', 'SP', 'b'],
  ['GUITAR EXTREME', 'GTR', 'E'],
  ['SHORT CUT CO-OP 2P', 'SC', 'C2'],
  ["WORLD'S END", '', 'WE'],
  ['HARD+', '', 'HARD+'],
  ['MAXIMUM', '', 'MXM'],
  ['おに', '', 'おに'],
])('%s is shortened to %s %s', (difficulty, mode, mark) => {
  expect(difficultyParts(difficulty)).toMatchObject({mode, mark});
});

test.each([
  ['Link', 'DJ Kite', 'LINK', 'dj kite feat. Mio', true],
  ['Link', 'Mio & Kite', 'Link', 'Kite vs. Rook', true],
  ['Link', 'DJ Kite', 'Link', '', true],
  ['千本桜', '黒うさP', '千本桜', 'WhiteFlame', true],
  ['Link', 'DJ Kite feat. Mio', 'Link', 'DJ Rook feat. Ann', false],
])('%s by %s is %s by %s: %s', (title, artist, otherTitle, by, same) => {
  const song = aSong({title, artist});
  const other = aSong({gameId: 'other', title: otherTitle, artist: by});
  const index = new SongIndex();
  [song, other, aSong({title, artist})].forEach(record => index.put(record));
  expect(inOtherGames(index, song)).toEqual(same ? [other] : []);
});
