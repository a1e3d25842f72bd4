import fc from 'fast-check';
import {writeHours} from '../../core/venues/HoursText';
import {Refusal} from '../../server/src/http/Refusal';
import {
  bringIn,
  contentOf,
  emptyCatalogue,
  GAMES_CSV,
} from '../support/Imports';
import {startTestServer} from '../support/TestServer';

const HEADERS = {
  games: 'name,color,portal_url,difficulties,rating_formula',
  venues: 'name,address,lat,lon,game,version,count,queue_mode,hours',
  songs: 'game,title,artist,difficulty,level,notes,added_at,bpm,genre',
};
const AT = 'Beat Box,1 Road,35.7,139.7';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await emptyCatalogue(server.db);
  await bringIn(server.db, 'games', GAMES_CSV);
});

const importer = kind => (rows, options) =>
  bringIn(server.db, kind, [HEADERS[kind], ...rows].join('\n'), options);
const venues = importer('venues');
const songs = importer('songs');
const stored = kind => contentOf(server.db, kind);
const machines = async () =>
  (await stored('venues'))[0].machines.map(
    ({version, count}) => `${version} ×${count}`,
  );
const charts = async () =>
  (await stored('songs')).map(song =>
    song.charts.map(({level, notes}) => `${level}:${notes}`).join(' '),
  );

test('every fault is listed and nothing written, unless invalid rows are skipped', async () => {
  const rows = [
    `${AT},CHUNITHM`,
    `${AT},CHUNITHM`,
    `${AT},GITADORA,,51,ballot`,
    `${AT},Unheard Of`,
    `${AT},,NEW`,
    'No Machines,2 Road,1,1',
    'Null Island,3 Road,0,0',
    'Nowhere,4 Road,,200',
  ];
  const refused = await venues(rows);
  expect(refused).toMatchObject({
    status: 'refused',
    faults: [
      '4 count atMost',
      '4 queue_mode oneOf',
      '5 game unknownGame',
      '6 game missing',
      '8 lat noPoint',
      '9 lat missing',
    ],
    records: {added: 2, updated: 0, unchanged: 0, skipped: 2},
    parts: {added: 1, skipped: 3},
    assumed: {repeated: 1, count: 1, queueMode: 1},
  });
  const done = {...refused, status: 'done'};
  expect(await venues(rows, {skipInvalid: true, dryRun: true})).toEqual(done);
  expect(await stored('venues')).toEqual([]);

  expect(await venues(rows, {skipInvalid: true})).toEqual(done);
  expect(await stored('venues')).toMatchObject([
    {timeZone: 'Asia/Tokyo', machines: [{count: 1, queueMode: 'unknown'}]},
    {machines: []},
  ]);
});

test('empty cells and absent rows leave what is stored, and phones hear of no change', async () => {
  const rows = [`${AT},CHUNITHM,NEW,4,Coin line,24/7`, `${AT},GITADORA,Drums`];
  await venues(rows);
  const feed = (await server.call('GET', '/venues')).json();
  expect((await venues(rows)).records.unchanged).toBe(1);
  expect((await venues([`${AT},chunithm`])).parts.unchanged).toBe(1);
  expect((await server.call('GET', '/venues')).json()).toEqual(feed);
  expect((await venues([AT.toUpperCase()])).records.added).toBe(1);
});

test('a new version is a fault until it is called an upgrade or another cabinet', async () => {
  await venues([`${AT},CHUNITHM,NEW,４台`]);
  expect(await venues([`${AT},CHUNITHM,SUN`])).toMatchObject({
    faults: ['2 version newVersion'],
    needsVersionChoice: true,
  });
  await venues([`${AT},CHUNITHM,SUN`], {newVersions: 'replace'});
  expect(await machines()).toEqual(['SUN ×4']);

  // SUN is in the file, if on an invalid row, so it is not replaced.
  await venues([`${AT},CHUNITHM,SUN,99`, `${AT},CHUNITHM,AIR`], {
    newVersions: 'replace',
    skipInvalid: true,
  });
  await venues([`${AT},CHUNITHM,STAR`], {newVersions: 'add'});
  expect(await machines()).toEqual(['SUN ×4', 'AIR ×1', 'STAR ×1']);
  expect(
    (await venues([`${AT},CHUNITHM,X`], {newVersions: 'replace'})).faults,
  ).toEqual(['2 version severalMachines']);
});

test('hours that say more are kept as a note, until other hours outdate it', async () => {
  const hoursAfter = async text => {
    await venues([`${AT},,,,,${text}`]);
    const [{hours, hoursNote}] = await stored('venues');
    return [writeHours(hours), hoursNote];
  };
  expect(await hoursAfter('10:30～')).toEqual(['', '10:30～']);
  expect(await hoursAfter('10-22 祝9-22')).toEqual([
    '10:00-22:00',
    '10-22 祝9-22',
  ]);
  expect(await hoursAfter('10am-2am')).toEqual(['10:00-02:00', null]);
});

test("new hours keep a maintainer's own note, and an address its venue in any width", async () => {
  await bringIn(
    server.db,
    'venues',
    `name,address,lat,lon,hours,hours_note\n${AT},10-22 祝9-22,Side door`,
  );
  for (const [text, hoursNote] of [
    ['10-22 祝9-22', '10-22 祝9-22\nSide door'],
    ['10-23 祝9-23', '10-23 祝9-23\nSide door'],
    ['10:30～', '10:30～\nSide door'],
    ['10-22 祝8-22', '10-22 祝8-22\nSide door'],
    ['24/7', 'Side door'],
  ]) {
    await venues([`${AT.replace('1 ', '１\u3000')},,,,,${text}`]);
    expect(await stored('venues')).toMatchObject([
      {address: '1 Road', hoursNote},
    ]);
  }
});

test('points from Chinese maps are converted, in China only', async () => {
  await venues(['Beijing,1,39.91640428,116.41024450', 'Osaka,2,34.7,135.5'], {
    datum: 'gcj02',
  });
  expect(await stored('venues')).toMatchObject([
    {lat: expect.closeTo(39.915, 5), lon: expect.closeTo(116.404, 5)},
    {lat: 34.7, lon: 135.5},
  ]);
});

test('a song is told by its game, title and artist, and takes its first filled values', async () => {
  const {assumed} = await songs([
    'CHUNITHM,Link,Ann,EXPERT,9,,2026-03-01,,',
    'CHUNITHM, Link ,Ann,MASTER,12,,2025-01-31,130～200,Pop',
    "CHUNITHM,Link,Ann,WORLD'S END,狂☆5,,,,Rock",
    'CHUNITHM,Link,Bo,MASTER,11,,,fast',
    'CHUNITHM,LINK,Bo,MASTER,11,,,170 (85-190)',
    'CHUNITHM,\u3000,Cy,MASTER,11,,,150 BPM',
  ]);
  expect(assumed).toEqual({
    disagreed: 1,
    bpmRange: 2,
    unreadBpm: 1,
    undated: 3,
  });
  expect(await stored('songs')).toMatchObject([
    {title: 'LINK', bpm: 190, bpmMin: 85},
    {artist: 'Ann', addedAt: '2025-01-31', genre: 'Pop', bpm: 200, bpmMin: 130},
    {artist: 'Bo', addedAt: null, bpm: null},
    {title: '\u3000', bpm: 150, bpmMin: null},
  ]);

  const levels =
    'game,title,difficulty,level\nCHUNITHM,LINK,MASTER,11+\nCHUNITHM,Link,MASTR,1';
  expect(await bringIn(server.db, 'songs', levels)).toMatchObject({
    records: {added: 0, updated: 1},
    faults: ['3 artist severalSongs', '3 difficulty unknownDifficulty'],
  });
});

test('a song is not doubled because a row, a file or the stored song lacks its artist', async () => {
  await songs([
    'CHUNITHM,A,Ann,EXPERT,9',
    'CHUNITHM,A,,MASTER,12',
    'CHUNITHM,B,,MASTER,7',
  ]);
  expect(
    await songs([
      'CHUNITHM,A,,MASTER,12,900',
      'CHUNITHM,B,Bo,MASTER,7,,,1.200-130',
    ]),
  ).toMatchObject({records: {added: 0, updated: 2}, assumed: {byTitle: 2}});
  expect(await stored('songs')).toMatchObject([
    {artist: 'Ann', charts: [{level: '9'}, {notes: 900}]},
    {artist: 'Bo', bpm: 1200, bpmMin: 130},
  ]);
});

test('a new level changes its chart, unless the game repeats that difficulty', async () => {
  await songs(['Pump It Up,A,,SINGLE,4,10', 'Pump It Up,A,,DOUBLE,6,20']);
  await songs([
    'Pump It Up,A,,SINGLE,5',
    'Pump It Up,A,,DOUBLE,7',
    'Pump It Up,B,,SINGLE,1,30',
    'Pump It Up,B,,SINGLE,1,40',
  ]);
  expect(await charts()).toEqual(['4:10 7:20 5:null', '1:30 1:40']);

  await songs(['Pump It Up,B,,SINGLE,1,many', 'Pump It Up,B,,SINGLE,1,41'], {
    skipInvalid: true,
  });
  expect((await charts())[1]).toBe('1:30 1:41');
});

test('a song takes no more charts than its editor does', async () => {
  const rows = Array.from(
    {length: 101},
    (_, level) => `GITADORA,A,,DRUM,${level}`,
  );
  expect((await songs(rows)).faults).toEqual(['102 null tooManyRows']);
});

test('imports at the same time add a record once', async () => {
  await Promise.all([1, 2, 3, 4].map(() => venues([`${AT},CHUNITHM`])));
  expect(await stored('venues')).toMatchObject([{machines: [{}]}]);
});

test.each([
  [
    'games',
    'A|a|B|Total: 2,#F00|00ff00|,https://a.example|http://a|,EASY|HARD|,chunithm|',
  ],
  [
    'venues',
    'A|B,1|,35.7|0,139.7|0,CHUNITHM|gitadora|,NEW|SUN|,2|3|,card|,24/7|10-22 祝9-22|ask|',
  ],
  [
    'songs',
    'CHUNITHM|gitadora,A|B,Ann|,MASTER|expert,7|7.0|8,5|6|,2026-01-02|25/1/2020|3/4/2026|,90-180|x|,Pop|',
  ],
])(
  'any %s file is written whole or not at all, and only once',
  async (kind, choices) => {
    const noise = fc.oneof(
      fc.constantFrom(
        '\0',
        '"',
        ',',
        '\n',
        '1e99',
        '-0',
        '__proto__',
        'x'.repeat(1200),
      ),
      fc.string({unit: 'binary'}),
    );
    const row = fc.tuple(
      ...choices
        .split(',')
        .map(cells =>
          fc.oneof(
            {weight: 40, arbitrary: fc.constantFrom(...cells.split('|'))},
            noise,
          ),
        ),
    );
    const anyOptions = fc.record({
      skipInvalid: fc.boolean(),
      newVersions: fc.constantFrom(undefined, 'add', 'replace'),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(row, {maxLength: 6}),
        anyOptions,
        async (rows, options) => {
          const attempt = () =>
            importer(kind)(rows, options).catch(error =>
              error instanceof Refusal ? {} : Promise.reject(error),
            );
          const before = await stored(kind);
          const {status, records} = await attempt();
          const after = await stored(kind);
          const changed = after.filter(
            ({id, revision}) =>
              !before.some(old => old.id === id && old.revision === revision),
          );
          expect(changed).toHaveLength(
            status === 'done' ? records.added + records.updated : 0,
          );
          await attempt();
          expect(await stored(kind)).toEqual(after);
        },
      ),
      {
        seed: 11,
        numRuns: 100,
        endOnFailure: true,
      },
    );
  },
);
