import {execFile} from 'node:child_process';
import {mkdtemp, rm, truncate, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {FEED_KINDS} from '../../core/catalogue/Feed';
import {seedCatalogue} from '../../dev/server/Seed';
import {exportFile} from '../../server/src/features/imports/Exporter';
import {bringIn, contentOf, emptyCatalogue} from '../support/Imports';
import {actAsMaintainer} from '../support/Maintainer';
import {aGame, aSong, aVenue} from '../support/Records';
import {startTestServer} from '../support/TestServer';

const game = aGame({
  id: 'game',
  portalUrl: 'https://a.example/?x=1',
  extraPortals: [{label: 'Japan | 日本', url: 'https://b.example/?y=2'}],
  ratingFormula: 'chunithm',
});
const CATALOGUE = {
  games: [game],
  venues: [
    aVenue({
      id: 'box',
      name: 'Beat Box',
      lat: -37.812126188877945,
      aliases: ['a|b', 'c\\', '@home'],
      regionAliases: ['東京'],
      hours: {
        0: [
          {open: '10:00', close: '14:00'},
          {open: '17:00', close: '00:00'},
        ],
      },
      hoursNote: 'Ask;\n"twice"',
      timeZone: 'Asia/Seoul',
      machines: [
        {
          gameId: 'game',
          version: 'SUN',
          count: 4,
          price: '1.50',
          queueMode: 'card',
        },
        {gameId: 'game', version: 'SUN', note: '-1F', condition: 'faulty'},
      ],
    }),
    aVenue({id: 'bare', name: 'Bare Hall', region: ''}),
  ],
  songs: [
    ...[
      '=∴NOMADE∵OTION=',
      "'=1",
      '010',
      '5-10',
      'True',
      '3月9日',
      '19,November',
      '10,000',
      '\u3000',
      '\ufffd',
      'a_x0041_<\u0001',
      'Twin',
    ].map(title => aSong({title})),
    aSong({
      title: 'Dated',
      addedAt: '2020-01-01',
      bpm: 200,
      bpmMin: 92.5,
      reading: 'デート',
      aliases: ['D'],
      charts: [
        {level: '7.20', constant: 7.2, notes: 0},
        {difficulty: 'RETIRED', addedAt: '2024-05-06'},
        {},
        {},
      ],
    }),
  ],
};

let server;
let keeper;
beforeAll(async () => {
  server = await startTestServer();
  keeper = await actAsMaintainer(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  await emptyCatalogue(server.db);
  await seedCatalogue(server.db, CATALOGUE);
});

const exported = async kind =>
  String((await exportFile(server.db, kind, 'csv')).bytes);
const everything = leftOut =>
  Promise.all(FEED_KINDS.map(kind => contentOf(server.db, kind, leftOut)));

test.each(['csv', 'tsv', 'xlsx'])(
  'a %s export changes nothing, and fills an empty catalogue alike',
  async format => {
    const files = await Promise.all(
      FEED_KINDS.map(kind => exportFile(server.db, kind, format)),
    );
    const importAll = async () => {
      for (const [index, kind] of FEED_KINDS.entries()) {
        expect(
          (await bringIn(server.db, kind, files[index].bytes)).faults,
        ).toEqual([]);
      }
    };
    const before = await everything();
    await importAll();
    expect(await everything()).toEqual(before);

    const content = await everything(['revision', 'updatedAt']);
    await emptyCatalogue(server.db);
    await importAll();
    expect(await everything(['revision', 'updatedAt'])).toEqual(content);
  },
);

test('text that a spreadsheet would run or rewrite is marked as text', async () => {
  const songs = await exported('songs');
  for (const cell of [
    '=∴NOMADE∵OTION=',
    "'=1",
    '010',
    '5-10',
    '7.20',
    'True',
    '3月9日',
    '19,November',
    '10,000',
  ]) {
    expect(songs.replaceAll('"', '')).toContain(`,'${cell},`);
  }
  expect(await exported('venues')).toContain(',-37.812');
});

test('an edited export renames in place, and a row added to it joins its record', async () => {
  const text = (await exported('venues'))
    .replaceAll('Beat Box', 'Beat Cube')
    .replace('SUN', 'AIR');
  const edited = `${text}Beat Cube,1-1 Sotokanda,,-37.8121262,139.77,,,,,,CHUNITHM,STAR`;
  expect(await bringIn(server.db, 'venues', edited)).toMatchObject({
    records: {added: 0, updated: 1, unchanged: 1},
    parts: {added: 1, updated: 1, unchanged: 1},
  });
  expect((await contentOf(server.db, 'venues'))[1]).toMatchObject({
    id: 'box',
    name: 'Beat Cube',
    machines: [
      {id: 'box-0', version: 'AIR'},
      {version: 'SUN'},
      {version: 'STAR'},
    ],
  });
  expect(await bringIn(server.db, 'venues', edited)).toMatchObject({
    faults: [],
    records: {unchanged: 2},
  });
});

test('a copied row must lose its id, and a game cannot take the name of another', async () => {
  const songs = (await exported('songs')).replace(
    /.*Twin.*\r\n/,
    row => row + row.replace('MASTER', 'BASIC'),
  );
  expect((await bringIn(server.db, 'songs', songs)).faults).toEqual([
    expect.stringMatching(/chart_id idTwice/),
  ]);

  await bringIn(server.db, 'games', 'name\nWACCA');
  const games = (await exported('games')).replace('CHUNITHM', 'Wacca');
  expect(await bringIn(server.db, 'games', games)).toMatchObject({
    faults: ['2 name nameTaken'],
    records: {unchanged: 1, skipped: 1},
  });
});

test('a mistyped difficulty is a fault in an export too', async () => {
  const songs = (await exported('songs')).replace('MASTER', 'MASTR');
  expect((await bringIn(server.db, 'songs', songs)).faults).toEqual([
    '2 difficulty unknownDifficulty',
  ]);
});

test("an export's points are converted only where they were typed over", async () => {
  const options = {datum: 'gcj02'};
  await bringIn(
    server.db,
    'venues',
    'name,address,lat,lon\nA,1,39.915,116.404',
  );
  const text = await exported('venues');
  expect(
    (await bringIn(server.db, 'venues', text, options)).records.updated,
  ).toBe(0);
  await bringIn(
    server.db,
    'venues',
    text.replace('39.915,116.404', '31.23,121.47'),
    options,
  );
  expect((await contentOf(server.db, 'venues'))[0].lon).toBeCloseTo(
    121.4655,
    3,
  );
});

test('machines keep their exported ids, unless another could have the same', async () => {
  const file = `name,address,lat,lon,game,version,id,revision,machine_id
A,1,1,1,CHUNITHM,SUN,a,1,a-0
A,1,1,1,CHUNITHM,AIR,a,1,a-b-0
A,1,1,1,CHUNITHM,NEW,a,1,
AB,2,1,1,CHUNITHM,SUN,a-b,1,a-b-0
AB,2,1,1,CHUNITHM,AIR,a-b,1,a-b-1/2`;
  await bringIn(server.db, 'venues', file);
  const [a, b] = await contentOf(server.db, 'venues');
  expect([...a.machines, ...b.machines].map(({id}) => id).join(' ')).toMatch(
    /^a-0 a-\w{4}1 a-\w{4}2 a-b-0 a-b-\w{4}1$/,
  );
});

test('an old export undoes neither an edit nor a deletion', async () => {
  const old = await exported('venues');
  const [machine] = (await contentOf(server.db, 'venues'))[1].machines;
  await keeper.send('PUT', `/machines/${machine.id}`, {...machine, count: 9});
  await keeper.send('DELETE', '/venues/bare');
  const edited = await everything();

  const {faults} = await bringIn(server.db, 'venues', old, {skipInvalid: true});
  expect(faults).toEqual(['2 revision deleted', '3 revision stale']);
  expect(await everything()).toEqual(edited);
});

test("another server's ids, and a list's own, double nothing", async () => {
  const foreign = (await exported('venues')).replaceAll('box', 'other');
  expect((await bringIn(server.db, 'venues', foreign)).records.unchanged).toBe(
    2,
  );
  const numbered =
    'id,game,title,difficulty,level\n1,CHUNITHM,New,BASIC,1\n2,CHUNITHM,New,MASTER,9';
  expect(await bringIn(server.db, 'songs', numbered)).toMatchObject({
    records: {added: 1},
    assumed: {foreignIds: 2},
  });
});

test('the command exports, imports, and fails with the cause', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'beatroam-'));
  const env = {...process.env, DATABASE_URL: server.url, INIT_CWD: folder};
  const admin = (...words) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/admin.ts', ...words],
      {env},
    );
  try {
    await admin('export', 'venues', 'all.xlsx');
    // As npm passes on a --dry-run that was typed without the `--`.
    env.npm_config_dry_run = 'true';
    expect((await admin('import', 'venues', 'all.xlsx')).stdout).toContain(
      'would give:\nVenues: 0 added, 0 updated, 2 unchanged, 0 skipped',
    );

    await writeFile(
      path.join(folder, 'bad.csv'),
      'name,address,lat,lon\nA,1 Road,north,1',
    );
    await expect(admin('import', 'venues', 'bad.csv')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(
        'Line 2 (A), column lat, "north": Enter a number.',
      ),
    });

    await truncate(path.join(folder, 'bad.csv'), 100 * 2 ** 20 + 1);
    await expect(admin('import', 'venues', 'bad.csv')).rejects.toThrow(
      'the limit is 100 MB',
    );
  } finally {
    await rm(folder, {recursive: true});
  }
});
