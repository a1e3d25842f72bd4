import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import {readGrids} from '../../server/src/features/imports/files/Table';
import {Refusal} from '../../server/src/http/Refusal';
import {
  bringIn,
  contentOf,
  emptyCatalogue,
  GAMES_CSV,
} from '../support/Imports';
import {startTestServer} from '../support/TestServer';

const HEADER = 'game,title,added_at,difficulty,level,constant,notes';
const ROW = 'CHUNITHM,Café Noir,2026-08-07,MASTER,13+,13.7,1187';
const CLEAN = `${HEADER}\n${ROW}\nCHUNITHM,Café Noir,,EXPERT,10,,\n`;
const GRID = CLEAN.trim()
  .split('\n')
  .map(line => line.split(','));

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await emptyCatalogue(server.db);
  await bringIn(server.db, 'games', GAMES_CSV);
});

const songs = (content, options) =>
  bringIn(server.db, 'songs', content, options);
const workbook = async sheets =>
  (
    await writeExcelFile(
      Object.entries(sheets).map(([sheet, data]) => ({
        sheet,
        data,
        dateFormat: 'mm/dd/yy',
      })),
    ).toBlob()
  ).arrayBuffer();

const expectCleanResult = async () =>
  expect(await contentOf(server.db, 'songs')).toMatchObject([
    {
      title: 'Café Noir',
      addedAt: '2026-08-07',
      charts: [
        {difficulty: 'MASTER', level: '13+', constant: 13.7, notes: 1187},
        {difficulty: 'EXPERT', level: '10', constant: null, notes: null},
      ],
    },
  ]);

test.each([
  ['nothing odd', CLEAN],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['Windows line endings', CLEAN.replaceAll('\n', '\r\n')],
  ['mixed line endings', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    CLEAN.replaceAll(',', ';').replace('.', ','),
  ],
  ['columns in another order', GRID.map(row => row.toReversed()).join('\n')],
  [
    'other headers',
    CLEAN.replace(
      HEADER,
      'GAME,Song Title, Added At ,Diff.,Lv,ＣＯＮＳＴ,Note count',
    ),
  ],
  ['title rows', `Game list; August, 2026\n\ngame\n,,\n${CLEAN}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n, ,,\n')],
  ['the header repeated', `${HEADER}\n${ROW}\n${CLEAN}`],
  ['a space before quotation marks', CLEAN.replaceAll('Café Noir', ' "$&"')],
  ['padded cells', CLEAN.replaceAll(',', ' , ')],
  [
    'a no-break space and a loose accent',
    CLEAN.replace('é ', 'e\u0301\u00a0').replace(
      /(.*\n)(.*\n)/,
      `$1${ROW}\n$2`,
    ),
  ],
  [
    'full-width digits',
    CLEAN.replace('13+,13.7,1187', '１３＋,１３．７,１１８７'),
  ],
  ['grouped thousands', CLEAN.replace('1187', '"1,187"')],
  [
    'other letter cases',
    CLEAN.replace('CHUNITHM', 'Chunithm').replace('MASTER', 'master'),
  ],
  ...['2026/8/7', '20260807', '2026年8月7日', '7 Aug 2026'].map(date => [
    date,
    CLEAN.replace('2026-08-07', date),
  ]),
])('a file with %s gives the clean result', async (_form, content) => {
  expect((await songs(content)).faults).toEqual([]);
  await expectCleanResult();
});

test('a workbook gives it too, and what was left out is named', async () => {
  const first = [
    'CHUNITHM',
    'Café Noir',
    new Date('2026-08-07'),
    'MASTER',
    '13+',
    13.7,
    1187,
    'Ann',
    'under no header',
  ];
  const file = await workbook({
    'Read me': [['Game', 'list']],
    Songs: [['Our songs'], [], [...GRID[0], 'Charter'], first, GRID[2]],
  });
  expect((await songs(file)).assumed).toEqual({
    unknownColumns: 'Charter, #9',
    otherSheets: 'Read me',
  });
  await expectCleanResult();
});

test.each([
  ['in a Japanese era', 46241, '[$-411]ggge/m/d', '0'],
  ['from 1904, by Excel', 44779, 'yyyymmdd', '1'],
  ['from 1904, by LibreOffice', 44779, 'dd.mm.yy', 'true'],
])("so do a formula's number and a date %s", async (_, value, format, flag) => {
  const row = GRID[1].with(2, {value, format}).with(5, 13.700000000000001);
  const parts = unzipSync(
    new Uint8Array(await workbook({Songs: GRID.with(1, row)})),
  );
  parts['xl/workbook.xml'] = strToU8(
    strFromU8(parts['xl/workbook.xml']).replace(
      '<workbookPr',
      `$& date1904="${flag}"`,
    ),
  );
  await songs(zipSync(parts));
  await expectCleanResult();
});

test('a failed formula, and a level saved as a date, are faults', async () => {
  const file = `game;title;artist;difficulty;level
GITADORA;A;#N/A;DRUM;7
GITADORA;B;#BEZUG!;DRUM;07. Feb
GITADORA;3月9日;#1;DRUM;7,20`;
  expect((await songs(file)).faults).toEqual([
    '2 artist errorValue',
    '3 artist errorValue',
    '3 level rewritten',
  ]);
});

test('coordinates are found under their other names', async () => {
  await bringIn(
    server.db,
    'venues',
    'Name;Address;Latitude;lng\nA;1 Road;35,698;139,773',
  );
  expect(await contentOf(server.db, 'venues')).toMatchObject([
    {lat: 35.698, lon: 139.773},
  ]);
});

test('titles stay text, and one that a spreadsheet rewrote is a fault', async () => {
  const titles = ['.59', '010', '5-10', 'TRUE', 'n/a'];
  await songs(
    [HEADER, ...titles.map(title => ROW.replace('Café Noir', title))].join(
      '\n',
    ),
  );
  expect((await contentOf(server.db, 'songs')).map(song => song.title)).toEqual(
    titles,
  );

  const file = await workbook({
    Songs: [
      GRID[0],
      GRID[1].with(1, new Date('2026-05-10')),
      GRID[1].with(1, '#NAME?'),
    ],
  });
  expect((await songs(file)).faults).toEqual([
    '2 title rewritten',
    '3 title rewritten',
  ]);
});

test('a date that could be two is refused unless another row settles it', async () => {
  const unsettled = CLEAN.replace('2026-08-07', '07/08/2026');
  expect((await songs(unsettled)).faults).toEqual(['2 added_at ambiguousDate']);
  await songs(unsettled.replace(',,EXPERT', ',25/12/2026,EXPERT'));
  await expectCleanResult();
});

test.each([
  ['utf-16', Buffer.from('\ufeffname\n太鼓', 'utf16le'), '太鼓'],
  ['shift_jis', Buffer.from('name\n\x91\xbe\x8c\xdb', 'latin1'), '太鼓'],
  ['windows-1252', Buffer.from('name\npop\x92n', 'latin1'), 'pop’n'],
])('%s is read only when it is named', async (encoding, bytes, name) => {
  await expect(bringIn(server.db, 'games', bytes)).rejects.toThrow(
    'file.encoding',
  );
  await bringIn(server.db, 'games', bytes, {encoding});
  expect((await contentOf(server.db, 'games')).at(-1).name).toBe(name);
});

test.each([
  ['missingColumns', '', {names: 'game, title, difficulty, level'}],
  ['missingColumns', CLEAN.replace('level', 'stars'), {names: 'level'}],
  ['doubleColumn', CLEAN.replace('notes', 'Level'), {column: 'level'}],
  ['quotes', `${CLEAN}CHUNITHM,"Open\n${ROW}`, {line: 4}],
  ['quotes', `"Our songs\n${CLEAN}`, {line: 1}],
  ['quotes', `\n"Best" songs\n${CLEAN.replaceAll(',', ';')}`, {line: 2}],
  ['quotes', `"${CLEAN}`, {line: 1}],
  ['missingColumns', '"game","title","difficulty"\n', {names: 'level'}],
  ['workbook', 'PK\x03\x04 cut short', undefined],
])('a file is refused whole for %s', async (cause, content, values) => {
  await expect(songs(content)).rejects.toMatchObject({
    reason: {key: `imports.file.${cause}`, values},
  });
});

test.each(['name,address\nA,1 Road', CLEAN])(
  'a list of venues or songs is not taken for games',
  async content => {
    await expect(bringIn(server.db, 'games', content)).rejects.toThrow(
      'otherKind',
    );
  },
);

test('a line under a list of games does not become a game unnoticed', async () => {
  const footers = [
    'Total: 3',
    '※2026年8月現在',
    'Stand 07.08.2026',
    '---',
    'Ask Ann about new games.',
  ];
  const {faults, assumed} = await bringIn(
    server.db,
    'games',
    [
      'Game;Difficulties',
      'A;EASY, HARD',
      'B;EASY｜HARD',
      'Total Beat: Encore',
      ...footers,
    ].join('\n'),
    {skipInvalid: true},
  );
  expect(faults).toEqual(footers.map((_, at) => `${at + 5} null footer`));
  expect(assumed.bareGames).toBe('Total Beat: Encore');
  expect((await contentOf(server.db, 'games')).slice(0, 2)).toMatchObject([
    {difficultyNames: ['EASY', 'HARD']},
    {difficultyNames: ['EASY', 'HARD']},
  ]);
});

test('faults give the line in the file, past a cell of several lines', async () => {
  const file = `${HEADER}\nCHUNITHM,"Two\nlines",,MASTER,1,,\n\n${ROW.replace('1187', '1,187')}`;
  expect((await songs(file)).faults).toEqual(['5 null extraCells']);
});

test('a workbook that unpacks to over 20 times the limit is refused', async () => {
  const bytes = zipSync({'xl/workbook.xml': new Uint8Array(20_001)});
  await expect(
    readGrids({name: 'songs.xlsx', bytes, maxBytes: 1000}),
  ).rejects.toThrow('unpacksTooLarge');
});

test('so is one with a stray cell in its far corner', async () => {
  const sheet = Buffer.from(
    '<row r="99999"><c r="XFD99999"><v>1</v></c></row>',
  );
  await expect(
    songs(zipSync({'xl/worksheets/sheet1.xml': sheet})),
  ).rejects.toThrow('strayCells');
});

test('a workbook damaged anywhere is read, or refused with nothing written', async () => {
  const grid = GRID.with(1, GRID[1].with(2, new Date(0)).with(5, 13.7));
  const parts = unzipSync(new Uint8Array(await workbook({Songs: grid})));
  const damage = fc.tuple(
    fc.constantFrom(
      ...Object.keys(parts)
        .filter(name => name.startsWith('xl/'))
        .sort(),
    ),
    fc.nat(),
    fc.nat(9),
    fc.constantFrom('', '<', '"', '&', '\0', '-1', '1e999', '999999999'),
  );
  await fc.assert(
    fc.asyncProperty(damage, async ([name, place, length, text]) => {
      const xml = [...strFromU8(parts[name])];
      xml.splice(place % xml.length, length, text);
      const before = await contentOf(server.db, 'songs');
      const {status} = await songs(
        zipSync({...parts, [name]: strToU8(xml.join(''))}),
      ).catch(error => (error instanceof Refusal ? {} : Promise.reject(error)));
      if (status !== 'done') {
        expect(await contentOf(server.db, 'songs')).toEqual(before);
      }
    }),
    {seed: 5, numRuns: 100, unbiased: true, endOnFailure: true},
  );
});
