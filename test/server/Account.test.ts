import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {seedCatalogue} from '../../dev/server/Seed';
import {countRows, dumpDatabase} from '../support/DatabaseDump';
import {aVenue} from '../support/Records';
import {aPicture, postReport} from '../support/Reports';
import {signIn} from '../support/SignIn';
import {startTestServer} from '../support/TestServer';

let server, mika, keeper;
const [orbit, tempo] = [aVenue(), aVenue()];
const get = async (url, caller) =>
  (await server.call('GET', url, caller)).json();

beforeEach(async () => {
  server = await startTestServer();
  await seedCatalogue(server.db, {venues: [orbit, tempo]});
  mika = await signIn(server, 'mika@example.test');
  keeper = await signIn(server, 'keeper@example.test', 'maintainer');
});
afterEach(() => server.stop());

test('PATCH /me changes the name and nothing else', async () => {
  const patch = body => server.call('PATCH', '/me', {...mika, body});
  await patch({
    displayName: ' ミカ ',
    role: 'maintainer',
    authId: 'x@example.test',
  });
  for (const displayName of [' ', 'x'.repeat(41), 'a\0b']) {
    expect((await patch({displayName})).statusCode).toBe(422);
  }
  expect(await get('/me', mika)).toEqual({...mika.user, displayName: 'ミカ'});
});

test('favourites are one account’s, safe to repeat, and go with their venue', async () => {
  const set = async (method, id) =>
    (await server.call(method, `/favourites/${id}`, mika)).statusCode;
  const listed = async caller =>
    (await get('/favourites', caller)).items.map(item => item.venueId);

  for (const id of [orbit.id, tempo.id, orbit.id]) {
    expect(await set('PUT', id)).toBe(204);
  }
  expect(await set('PUT', 'nowhere')).toBe(404);
  await seedCatalogue(server.db, {venues: [{...orbit, name: 'Renamed'}]});
  await server.call('DELETE', `/favourites/${orbit.id}`, keeper);
  const secondDevice = await signIn(server, mika.user.authId);
  expect(await listed(secondDevice)).toEqual([tempo.id, orbit.id]);
  expect(await listed(keeper)).toEqual([]);

  await server.call('DELETE', `/venues/${tempo.id}`, keeper);
  expect(await listed(mika)).toEqual([orbit.id]);
  expect([
    await set('DELETE', orbit.id),
    await set('DELETE', orbit.id),
  ]).toEqual([204, 204]);
  expect(await listed(mika)).toEqual([]);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call without a body may say that it is %s',
  async type => {
    const {token} = await signIn(server, 'typed@example.test');
    const headers = {'content-type': type, 'content-length': '0'};
    const answer = await server.call('DELETE', '/me', {token, headers});
    expect(answer.statusCode).toBe(204);
  },
);

test('a deleted account leaves nothing in any table', async () => {
  const images = [await aPicture().jpeg().toBuffer()];
  const {id} = (await postReport(server, mika, {images})).json();
  await server.call('POST', `/reports/${id}/replies`, {
    ...keeper,
    body: {body: 'Thanks'},
  });
  await server.call('PUT', `/favourites/${orbit.id}`, mika);
  await server.call('POST', '/auth/code', {body: {email: mika.user.authId}});
  const counts = () =>
    Promise.all(
      [
        'reports',
        'report_images',
        'report_replies',
        'favourites',
        'sign_in_codes',
        'tokens',
      ].map(table => countRows(server.db, table)),
    );
  expect(await counts()).toEqual([1, 1, 1, 1, 1, 2]);

  expect((await server.call('DELETE', '/me', mika)).statusCode).toBe(204);
  expect(await counts()).toEqual([0, 0, 0, 0, 0, 1]);
  const dump = await dumpDatabase(server.db);
  expect(dump).toContain(keeper.user.authId);
  expect(dump).not.toMatch(new RegExp(`${mika.user.authId}|${mika.user.id}`));
});

test('a former maintainer’s replies and edits stay, without a name', async () => {
  await server.call('PATCH', '/me', {
    ...keeper,
    body: {displayName: 'Old Keeper'},
  });
  const {id} = (await postReport(server, mika)).json();
  await server.call('POST', `/reports/${id}/replies`, {
    ...keeper,
    body: {body: 'Thanks'},
  });
  await server.call('DELETE', `/venues/${tempo.id}`, keeper);
  await server.call('DELETE', '/me', keeper);

  expect((await get(`/reports/${id}`, mika)).replies).toMatchObject([
    {
      body: 'Thanks',
      authorId: null,
      authorName: null,
      authorRole: 'maintainer',
    },
  ]);
  const heir = await signIn(server, 'heir@example.test', 'maintainer');
  expect((await get('/history', heir)).items[0].label).toBe(tempo.name);
  expect(await dumpDatabase(server.db)).not.toMatch(
    new RegExp(`Old Keeper|${keeper.user.id}`),
  );
});

test('admin grant and revoke hold from the next call', async () => {
  const admin = (...words) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/admin.ts', ...words],
      {
        env: {...process.env, DATABASE_URL: server.url},
      },
    );
  await Promise.all([
    admin('grant', 'New@Example.test'),
    admin('revoke', keeper.user.authId),
    expect(admin('revoke', 'typo@example.test')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('has no account'),
    }),
  ]);
  expect((await server.call('GET', '/report-queue', keeper)).statusCode).toBe(
    403,
  );

  const email = 'new@example.test';
  await server.call('POST', '/auth/code', {body: {email}});
  const body = {email, code: server.mailbox.codeFor(email)};
  const session = await server.call('POST', '/auth/session', {body});
  expect(session.json().user.role).toBe('maintainer');
});
