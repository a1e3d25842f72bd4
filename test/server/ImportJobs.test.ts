import {MAX_UPLOAD_BYTES} from '../../core/imports/Import';
import {startServerProcess} from '../../dev/server/ServerProcess';
import {meddleWith} from '../support/DatabaseFaults';
import {
  bringIn,
  contentOf,
  emptyCatalogue,
  endOfJob,
  GAMES_CSV,
  importForm,
} from '../support/Imports';
import {actAsMaintainer} from '../support/Maintainer';
import {startTestServer} from '../support/TestServer';

const SONGS = 'game,title,difficulty,level\nCHUNITHM,Aleph,MASTER,14\n';

let server;
let keeper;
beforeAll(async () => {
  server = await startTestServer();
  keeper = await actAsMaintainer(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  await emptyCatalogue(server.db);
  await bringIn(server.db, 'games', GAMES_CSV);
});

const upload = async (content, fields) =>
  endOfJob(
    keeper,
    await keeper.send('POST', '/imports/songs', importForm(content, fields)),
  );

test('a dry run reports a bounded list of faults, and the real one writes', async () => {
  const file = SONGS + 'Nope\0,Lost,MASTER,1\n'.repeat(300);
  const dry = await upload(file, {dryRun: 'true'});
  expect(dry).toMatchObject({
    status: 'refused',
    dryRun: true,
    fileName: '一覧.csv',
    summary: {records: {added: 1, skipped: 1}, faultCount: 300},
  });
  expect(dry.summary.faults).toHaveLength(200);
  expect(dry.summary.faults[0]).toMatchObject({
    line: 3,
    column: 'game',
    record: 'Lost',
    cause: {key: 'imports.faults.unknownGame'},
  });
  expect(await contentOf(server.db, 'songs')).toEqual([]);

  expect(
    await upload(file, {skipInvalid: 'true', dryRun: 'false'}),
  ).toMatchObject({status: 'done', percent: 100});
  expect((await keeper.send('GET', '/songs')).items).toMatchObject([
    {title: 'Aleph'},
  ]);
  expect((await keeper.send('GET', '/history')).items[0]).toMatchObject({
    action: 'import',
    label: '一覧.csv',
  });
});

test('a file that cannot be read fails its job with the cause', async () => {
  expect(await upload(Buffer.from([0x8b, 0xc8, 0x96, 0xbc]))).toMatchObject({
    status: 'failed',
    failure: {key: 'imports.file.encoding'},
  });
});

test('a bad upload is refused before any job starts', async () => {
  const statusOf = async (form, kind = 'songs') =>
    (await keeper.attempt('POST', `/imports/${kind}`, form)).statusCode;
  expect(await statusOf(importForm(Buffer.alloc(MAX_UPLOAD_BYTES + 1)))).toBe(
    413,
  );
  expect(await statusOf(importForm(SONGS, {datum: 'tokyo'}))).toBe(422);
  expect(await statusOf(importForm(SONGS, {dry: 'true'}))).toBe(422);
  expect(await statusOf({file: SONGS})).toBe(422);
  expect(await statusOf(importForm(SONGS), 'users')).toBe(404);
  expect((await keeper.attempt('GET', '/imports/none')).statusCode).toBe(404);
});

test.each([
  ['is killed', copy => copy.stop('SIGKILL')],
  ['is told to stop', async copy => expect(await copy.stop('SIGTERM')).toBe(0)],
  ['loses its connections', (_copy, database) => database.cutConnections()],
])(
  'a job whose server %s in mid-write fails with nothing written',
  async (_, interrupt) => {
    const copy = await startServerProcess(server.url);
    const database = await meddleWith(server.url);
    try {
      // By then the song and its chart are written, but not committed.
      await database.hold('history_entries');
      const started = await fetch(`${copy.url}/imports/songs`, {
        method: 'POST',
        headers: {authorization: `Bearer ${keeper.token}`},
        body: importForm(SONGS),
      });
      expect(started.status).toBe(202);
      const job = await started.json();
      await database.untilSomeoneWaits();
      expect(await keeper.send('GET', `/imports/${job.id}`)).toMatchObject({
        status: 'running',
      });
      expect((await (await fetch(`${copy.url}/songs`)).json()).items).toEqual(
        [],
      );

      await interrupt(copy, database);
      await database.release();
      while ((await server.call('GET', '/health')).statusCode !== 200) {}

      expect(await endOfJob(keeper, job)).toMatchObject({
        status: 'failed',
        failure: {key: 'imports.interrupted'},
      });
      expect((await bringIn(server.db, 'songs', SONGS)).records.added).toBe(1);
    } finally {
      await database.end();
      await copy.stop('SIGKILL');
    }
  },
);
