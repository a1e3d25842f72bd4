import {act, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {createMemoryBackend, feedPage, refusal} from '../support/MemoryBackend';
import {aGame, aSong} from '../support/Records';
import {press, renderApp, settle, type} from '../support/RenderApp';

const games = [
  aGame({id: 'game', name: 'CHUNITHM'}),
  aGame({id: 'popn', name: "pop'n music", difficultyNames: ['HYPER', 'EX']}),
];
const songs = [
  aSong({title: 'Link', artist: 'Clean Tears', addedAt: '2025-06-01'}),
  aSong({title: 'Link', artist: 'Circle', charts: [{level: '狂☆5'}]}),
  aSong({title: '\u3000', artist: 'x0o0x_', charts: [{level: '14+'}]}),
  aSong({
    title: '千本桜',
    artist: '黒うさP',
    reading: 'センホンサクラ',
    genre: 'niconico',
    addedAt: '2026-03-01',
    bpm: 200,
    bpmMin: 130,
    charts: [
      {level: '12+', constant: 12.6, notes: 1367, addedAt: '2026-03-08'},
      {difficulty: 'BASIC', level: '3'},
    ],
  }),
  aSong({
    gameId: 'popn',
    title: '千本桜',
    charts: [{difficulty: 'EX', level: '41'}],
  }),
];

const openSongs = async (backend = createMemoryBackend({games, songs})) => {
  jest.setSystemTime(new Date(2026, 2, 10, 12));
  const services = await renderApp({backend});
  await press('Songs', 'tab');
  await settle();
  return services;
};

const rows = () =>
  screen.queryAllByTestId('song').map(row => row.props.accessibilityLabel);
const titles = () => rows().map(label => label.split(', ')[0]);

const search = text => type('Search titles and artists', text);

const answer = (items, fields) => () => ({
  status: 200,
  data: feedPage(items, fields),
});

test('the list keeps twins, a blank title and a level with no value', async () => {
  await openSongs();
  expect(rows()).toEqual([
    '千本桜, 黒うさP, CHUNITHM, New, MASTER 12+, BASIC 3',
    'Link, Clean Tears, CHUNITHM, Jun 1, 2025, MASTER 13',
    '(blank title), x0o0x_, CHUNITHM, MASTER 14+',
    'Link, Circle, CHUNITHM, MASTER 狂☆5',
    "千本桜, pop'n music, EX 41",
  ]);
  expect(screen.getByText('5 songs')).toBeOnTheScreen();

  await search('x0o');
  expect(titles()).toEqual(['(blank title)']);
});

test('filters narrow a search, follow the chosen game and outlive a restart', async () => {
  const services = await openSongs();
  await search('senbon');
  expect(titles()).toEqual(['千本桜', '千本桜']);

  await press('All games');
  await press('CHUNITHM', 'checkbox');
  await press('Done');
  await press('Level');
  expect(screen.getByRole('checkbox', {name: 'Level 14+'})).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', {name: 'Level 41'})).toBeNull();
  await press('Done');
  await press('Difficulty');
  expect(screen.queryByRole('checkbox', {name: 'EX'})).toBeNull();
  await press('BASIC', 'checkbox');
  await press('Done');
  expect(rows()).toEqual(['千本桜, 黒うさP, CHUNITHM, New, BASIC 3']);

  screen.unmount();
  await renderApp(services);
  await press('Songs', 'tab');
  expect(screen.getByText('1 song')).toBeOnTheScreen();
  await press('Clear filters');
  expect(screen.getByText('5 songs')).toBeOnTheScreen();
});

test('one of 1,800 genres is found by typing', async () => {
  const many = times(1800, at => aSong({genre: `ジャンル${at}`}));
  const backend = createMemoryBackend({games, songs: many});
  backend.delayMs = 2000;
  await openSongs(backend);
  // With no layout to go by, the list would draw all 1,800 as they arrive.
  await search('xyzzy');
  await settle(2000);
  await press('Genre');
  await type('Search', 'じゃんる1799');
  await press('ジャンル1799', 'checkbox');
  await press('Done');
  await search('');
  expect(titles()).toEqual([many[1799].title]);
});

test('songs are not fetched while the Map waits for its venues', async () => {
  const backend = createMemoryBackend({games, songs});
  const asked = () => backend.requests.some(({path}) => path === '/songs');
  backend.delayMs = 7000;
  await renderApp({backend});
  await settle(6000);
  expect(asked()).toBe(false);
  await settle(4000);
  expect(asked()).toBe(true);
});

test('a first sync shows progress, is searchable, and goes on after a cut', async () => {
  const backend = createMemoryBackend({games});
  let finishSecondPage;
  backend.routes['GET /songs'] = ({params}) =>
    params.updatedSince
      ? new Promise(resolve => (finishSecondPage = resolve))
      : answer(songs.slice(0, 2), {cursor: 'two', more: true, total: 5})();
  await openSongs(backend);
  expect(screen.getByText('40%')).toBeOnTheScreen();
  await search('circle');
  expect(titles()).toEqual(['Link']);

  finishSecondPage(refusal(500, 'Broken'));
  await search('senbon');
  expect(screen.getByText('Some songs have not arrived yet')).toBeOnTheScreen();
  await press('Try again');
  finishSecondPage(answer(songs.slice(2), {total: 5})());
  await settle();
  expect(titles()).toEqual(['千本桜', '千本桜']);
  expect(screen.queryByText('Downloading songs')).toBeNull();
});

test('a failed load offers a retry, and an empty catalogue a report', async () => {
  const backend = createMemoryBackend();
  backend.failure = 'offline';
  await openSongs(backend);
  expect(screen.getByText('Could not load this')).toBeOnTheScreen();

  backend.failure = null;
  await press('Try again');
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  expect(screen.getByText('Report a missing song')).toBeOnTheScreen();
});

test('Song Detail shows every chart, and says when its song was deleted offline', async () => {
  const {backend, connectivity} = await openSongs();
  await press(/^千本桜, 黒うさP/);
  for (const text of [
    '130–200',
    'niconico',
    '12.6',
    '1,367 notes',
    'Mar 8, 2026',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  // As the song's date, and as that of the chart with none of its own.
  expect(screen.getAllByText('Mar 1, 2026')).toHaveLength(2);
  expect(screen.getAllByText('Constant')).toHaveLength(1);
  expect(rows()).toEqual(["千本桜, pop'n music, EX 41"]);
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();

  const [[onConnection]] = connectivity.subscribe.mock.calls;
  backend.routes['GET /songs'] = answer([], {deletedIds: [songs[3].id]});
  act(() => [false, true].forEach(onConnection));
  await settle();
  expect(screen.getByText('This song is gone')).toBeOnTheScreen();
  await press('Browse songs');
  await search('千本');
  expect(rows()).toEqual(["千本桜, pop'n music, EX 41"]);
});

test('a link to a song newer than the saved ones fetches it before it says gone', async () => {
  const backend = createMemoryBackend({games, songs});
  const links = {initial: async () => null, subscribe: jest.fn()};
  await renderApp({backend, links});
  await press('Songs', 'tab');
  const follow = async id => {
    act(() => links.subscribe.mock.lastCall[0](`beatroam://song/${id}`));
    await settle();
  };

  const latest = aSong({title: 'Out Today'});
  backend.routes['GET /songs'] = answer([latest]);
  await follow(latest.id);
  expect(screen.getByRole('heading', {name: 'Out Today'})).toBeOnTheScreen();

  await follow('unlisted');
  expect(screen.getByText('This song is gone')).toBeOnTheScreen();
});
