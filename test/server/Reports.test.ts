import countBy from 'lodash/countBy';
import times from 'lodash/times';
import {seedCatalogue} from '../../dev/server/Seed';
import {countRows} from '../support/DatabaseDump';
import {aGame, aSong, aVenue} from '../support/Records';
import {aPicture, postReport} from '../support/Reports';
import {signIn} from '../support/SignIn';
import {startTestServer} from '../support/TestServer';

const game = aGame();
const venue = aVenue({name: 'Game Orbit', machines: [{gameId: game.id}]});
const song = aSong({gameId: game.id, title: 'ヒバナ'});

let server, mika, keeper;
const sql = (...query) => server.db.$client.query(...query);
const post = fields => postReport(server, mika, fields);
const file = async fields => (await post(fields)).json();
const get = async (url, caller = mika) =>
  (await server.call('GET', url, caller)).json();
const move = async (id, status) =>
  (await server.call('PATCH', `/reports/${id}`, {...keeper, body: {status}}))
    .statusCode;
const reply = async (id, caller, body, headers) =>
  (
    await server.call('POST', `/reports/${id}/replies`, {
      ...caller,
      body: {body},
      headers,
    })
  ).statusCode;
/** Reports with the ids `open1`, `open2` and so on, filed in that order. */
const backlog = (status, count) =>
  sql(
    `insert into reports (id, user_id, category, body, status)
     select $1::text || n, $2, 'other', 'Filed long ago', $1 from generate_series(1, $3) n`,
    [status, mika.user.id, count],
  );

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await sql('delete from users; delete from hourly_limits');
  await seedCatalogue(server.db, {
    games: [game],
    venues: [venue],
    songs: [song],
  });
  mika = await signIn(server, 'mika@example.test');
  keeper = await signIn(server, 'keeper@example.test', 'maintainer');
});
afterAll(() => server.stop());

test('a report names its record, and outlives it', async () => {
  await file({category: 'venue', targetId: venue.id});
  await file({category: 'machine', targetId: venue.machines[0].id});
  await file({category: 'machine', targetId: venue.id});
  await file({category: 'song', targetId: song.id});
  await file({category: 'venue', targetId: ''});
  await server.call('DELETE', `/venues/${venue.id}`, keeper);

  for (const targetId of [venue.id, song.id]) {
    expect((await file({category: 'venue', targetId})).fields).toEqual({
      targetId: expect.stringContaining('does not exist'),
    });
  }
  expect((await get('/reports')).items.map(item => item.targetName)).toEqual([
    null,
    'ヒバナ',
    'Game Orbit',
    'CHUNITHM · Game Orbit',
    'Game Orbit',
  ]);
  expect((await get('/reports', keeper)).items).toEqual([]);
});

test('text is counted in code points after trimming, a line break as one', async () => {
  const emoji = '🎵'.repeat(2000);
  const lines = `${'a\n'.repeat(999)}bc`;
  expect((await file({body: ` ${emoji}\n`})).body).toBe(emoji);
  expect((await file({body: lines.replaceAll('\n', '\r\n')})).body).toBe(lines);
  expect((await file({body: "'); -- <b>"})).body).toBe("'); -- <b>");

  for (const [body, fault] of [
    [`${emoji}a`, 'at most 2000'],
    ['a'.repeat(100_000), 'at most 2000'],
    [`\u3000${'🎵'.repeat(9)}  `, 'at least 10'],
    ['Broken \0 cabinet', 'cannot be stored'],
  ]) {
    expect((await file({body})).fields.body).toContain(fault);
  }
});

test('one key stores one report, for its sender alone', async () => {
  const fields = {key: 'once', images: [await aPicture().jpeg().toBuffer()]};
  const [first, ...repeats] = await Promise.all(times(6, () => file(fields)));
  expect([...repeats, await file(fields)]).toEqual(times(6, () => first));
  expect(await countRows(server.db, 'reports')).toBe(1);
  expect(await countRows(server.db, 'report_images')).toBe(1);

  const others = (await postReport(server, keeper, fields)).json();
  expect(others.userId).toBe(keeper.user.id);
});

test('30 reports an hour, deleted ones included; a repeat still gets its answer', async () => {
  const first = await file({key: 'first'});
  const {id} = await file();
  await server.call('DELETE', `/reports/${id}`, mika);
  const answers = await Promise.all(times(32, () => post()));
  expect(countBy(answers, 'statusCode')).toEqual({201: 28, 429: 4});
  expect((await file()).code).toBe('too_many_this_hour');
  expect(await file({key: 'first'})).toEqual(first);
});

test('100 open reports at most', async () => {
  await backlog('open', 98);
  const answers = await Promise.all(times(5, () => post()));
  expect(countBy(answers, 'statusCode')).toEqual({201: 2, 429: 3});
  expect((await file()).code).toBe('too_many_open');
  await move('open1', 'in_review');
  expect((await post()).statusCode).toBe(201);
});

test('a status moves one step at a time, and the last is final', async () => {
  const {id, updatedAt} = await file();
  expect([await move(id, 'fixed'), await move(id, 'done')]).toEqual([422, 422]);
  expect(await move(id, 'in_review')).toBe(200);
  expect((await get(`/reports/${id}`)).updatedAt > updatedAt).toBe(true);
  expect((await server.call('DELETE', `/reports/${id}`, mika)).statusCode).toBe(
    409,
  );

  const race = await Promise.all([move(id, 'fixed'), move(id, 'rejected')]);
  expect(race.sort()).toEqual([200, 409]);
  expect([await move(id, 'in_review'), await move(id, 'open')]).toEqual([
    409, 422,
  ]);
});

test('the author replies until it is settled, a maintainer at any time', async () => {
  const {id} = await file();
  const key = {'idempotency-key': 'once'};
  await reply(id, keeper, 'Which floor?', key);
  await reply(id, mika, ' 3F ', key);
  expect(await reply(id, mika, ' ')).toBe(422);
  await move(id, 'in_review');
  await move(id, 'fixed');
  expect(await reply(id, mika, ' 3F ', key)).toBe(201);
  expect(await reply(id, mika, 'Thanks')).toBe(409);
  await reply(id, keeper, 'Done');

  const thread = await get(`/reports/${id}`);
  expect(thread).toMatchObject({
    replyCount: 3,
    updatedAt: thread.replies[2].createdAt,
    replies: [
      {body: 'Which floor?', authorName: keeper.user.displayName},
      {body: '3F', authorRole: 'player'},
      {body: 'Done', authorRole: 'maintainer'},
    ],
  });
  expect(JSON.stringify(thread)).not.toContain('@');
});

test('the queue pages waiting reports oldest first, and counts each status', async () => {
  await backlog('in_review', 101);
  await backlog('fixed', 2);
  const idsOf = page => page.items.map(item => item.id);

  const first = await get('/report-queue?status=in_review', keeper);
  const second = await get(
    `/report-queue?status=in_review&cursor=${first.cursor}`,
    keeper,
  );
  expect(first.counts).toEqual({
    open: 0,
    in_review: 101,
    fixed: 2,
    rejected: 0,
  });
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...idsOf(first), ...idsOf(second)]).toEqual(
    times(101, at => `in_review${at + 1}`),
  );
  expect(idsOf(await get('/report-queue?status=fixed', keeper))).toEqual([
    'fixed2',
    'fixed1',
  ]);

  const {cursor} = await get('/reports');
  expect(idsOf(await get(`/reports?cursor=${cursor}`))).toEqual([
    'in_review3',
    'in_review2',
    'in_review1',
  ]);
});
