import {once} from 'node:events';
import times from 'lodash/times';
import {createScratchDatabase} from '../../dev/server/Databases';
import {openDeadPort, startServerProcess} from '../../dev/server/ServerProcess';
import journal from '../../server/migrations/meta/_journal.json';
import {openDatabase} from '../../server/src/database/Database';
import {readSettings} from '../../server/src/Settings';
import {countRows} from '../support/DatabaseDump';
import {meddleWith} from '../support/DatabaseFaults';
import {storedRecords} from '../support/FeedReader';
import {aVenue} from '../support/Records';
import {signIn} from '../support/SignIn';
import {startTestServer} from '../support/TestServer';

const cleanUps = [];
afterEach(async () => {
  while (cleanUps.length) {
    await cleanUps.pop()();
  }
});

const start = async url => {
  const copy = await startServerProcess(url);
  cleanUps.push(() => copy.stop('SIGKILL'));
  return copy;
};

test('names every setting that is missing or unfit, and repeats none', () => {
  const read = () =>
    readSettings({CODE_SECRET: 'hunter2', TRUST_PROXY: 'true'});
  expect(read).toThrow(
    /DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing.*CODE_SECRET is not valid.*TRUST_PROXY is not valid/s,
  );
  expect(read).not.toThrow(/hunter2|PORT/);
});

test('says so and exits when PostgreSQL does not answer', async () => {
  const url = `postgresql://someone@127.0.0.1:${await openDeadPort()}/beatroam`;
  await expect(start(url)).rejects.toThrow(
    'exited with 1: PostgreSQL does not answer',
  );
});

test('four copies start at once on an empty database', async () => {
  const scratch = await createScratchDatabase();
  const meddler = await meddleWith(scratch.url);
  const db = openDatabase(scratch.url);
  cleanUps.push(scratch.drop, meddler.end, () => db.$client.end());
  // However long each takes to load, all four go into the migrations together.
  await meddler.holdMigrations();
  const starts = times(4, () => start(scratch.url));
  await Promise.allSettled([
    ...starts,
    meddler.untilSomeoneWaits(4).then(meddler.release),
  ]);
  for (const {url} of await Promise.all(starts)) {
    const page = await (await fetch(`${url}/venues`)).json();
    expect(page).toMatchObject({items: [], more: false});
  }
  expect(await countRows(db, 'drizzle.__drizzle_migrations')).toBe(
    journal.entries.length,
  );
});

test('SIGTERM lets a call finish, and takes no new one', async () => {
  const server = await startTestServer();
  const meddler = await meddleWith(server.url);
  cleanUps.push(server.stop, meddler.end);
  const {token} = await signIn(server, 'keeper@example.test', 'maintainer');
  const copy = await start(server.url);

  await meddler.hold('venues');
  const call = fetch(`${copy.url}/venues`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(aVenue()),
  });
  await meddler.untilSomeoneWaits();
  const exit = copy.stop('SIGTERM');
  expect(String(await once(copy.child.stdout, 'data'))).toContain('stopping');
  const takesCalls = () =>
    fetch(`${copy.url}/health`).then(Boolean, () => false);
  while (await takesCalls()) {}
  await meddler.release();

  const venue = await (await call).json();
  expect(await storedRecords(server, 'venues')).toEqual([venue]);
  expect(await exit).toBe(0);
});
