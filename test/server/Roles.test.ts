import {PassThrough} from 'node:stream';
import fastify from 'fastify';
import {enforceAccess} from '../../server/src/features/accounts/AccessHook';
import {aPicture, postReport} from '../support/Reports';
import {listRoutes} from '../support/RouteList';
import {signIn} from '../support/SignIn';
import {startTestServer} from '../support/TestServer';

// What a guest, a report's author, another player and a maintainer get. The
// calls hold and name no catalogue record, so being let in can end in
// 422 or 404; reports and images are real, and there 404 means "not yours".
const anyone = status => [status, status, status, status];
const members = status => [401, status, status, status];
const maintainers = status => [401, 403, 403, status];

const TABLE = {
  'GET /health': anyone(200),
  'GET /games': anyone(200),
  'GET /venues': anyone(200),
  'GET /songs': anyone(200),
  'GET /places': anyone(200),
  'POST /auth/code': anyone(422),
  'POST /auth/session': anyone(422),

  'DELETE /auth/session': members(204),
  'GET /me': members(200),
  'PATCH /me': members(422),
  'DELETE /me': members(204),
  'GET /favourites': members(200),
  'PUT /favourites/:venueId': members(404),
  'DELETE /favourites/:venueId': members(204),
  'POST /reports': members(422),
  'GET /reports': members(200),

  'GET /reports/:id': [401, 200, 404, 200],
  'POST /reports/:id/replies': [401, 201, 404, 201],
  'GET /images/:key': [401, 200, 404, 200],
  'DELETE /reports/:id': [401, 204, 404, 404],

  'GET /report-queue': maintainers(200),
  'PATCH /reports/:id': maintainers(200),
  'POST /games': maintainers(422),
  'PUT /games/:id': maintainers(404),
  'DELETE /games/:id': maintainers(404),
  'POST /venues': maintainers(422),
  'PUT /venues/:id': maintainers(404),
  'DELETE /venues/:id': maintainers(404),
  'POST /venues/:id/machines': maintainers(404),
  'PUT /machines/:id': maintainers(404),
  'DELETE /machines/:id': maintainers(404),
  'POST /songs': maintainers(422),
  'PUT /songs/:id': maintainers(404),
  'DELETE /songs/:id': maintainers(404),
  'PUT /regions/:name': maintainers(404),
  'POST /imports/:kind': maintainers(404),
  'GET /imports/:id': maintainers(404),
  'GET /history': maintainers(200),
  'GET /history/:id/changes': maintainers(404),
  'POST /history/:id/restore': maintainers(404),
};

let server, routes, images;
beforeAll(async () => {
  server = await startTestServer();
  routes = await listRoutes(server.app);
  images = [await aPicture().jpeg().toBuffer()];
});
afterAll(() => server.stop());

test('the table lists every route', () => {
  expect(Object.keys(TABLE).sort()).toEqual(
    routes.map(({method, url}) => `${method} ${url}`).sort(),
  );
});

test.each(Object.entries(TABLE))('%s answers %j', async (route, expected) => {
  await server.db.$client.query('delete from hourly_limits');
  const author = await signIn(server, 'author@example.test');
  const other = await signIn(server, 'other@example.test');
  const keeper = await signIn(server, 'keeper@example.test', 'maintainer');
  const report = (await postReport(server, author, {images})).json();
  const [method, pattern] = route.split(' ');
  const url = pattern
    .replace('/reports/:id', `/reports/${report.id}`)
    .replace(':key', report.imageKeys[0]);
  const body = /POST|PUT|PATCH/.test(method)
    ? {body: 'Thanks', status: 'in_review'}
    : undefined;
  const callAs = caller => server.call(method, url, {...caller, body});

  // The author goes last, since they can delete what the others ask for.
  const [asGuest, asOther, asKeeper] = [
    await callAs({}),
    await callAs(other),
    await callAs(keeper),
  ];
  const answers = [asGuest, await callAs(author), asOther, asKeeper];
  expect(answers.map(answer => answer.statusCode)).toEqual(expected);
  expect((await callAs({token: 'lapsed'})).statusCode).toBe(expected[0]);
  if (expected[0] === 401) {
    expect(answers.map(answer => answer.headers['cache-control'])).toEqual(
      anyone('no-store'),
    );
  }
});

test('a refusal does not wait for the body', async () => {
  const player = await signIn(server, 'other@example.test');
  const send = (url, caller) =>
    server.call('POST', url, {
      ...caller,
      body: new PassThrough(),
      headers: {'content-type': 'application/json'},
    });
  expect((await send('/reports')).statusCode).toBe(401);
  expect((await send('/venues', player)).statusCode).toBe(403);
});

test('a public route does not look a token up', async () => {
  const player = await signIn(server, 'other@example.test');
  const query = jest.spyOn(server.db.$client, 'query');
  await server.call('GET', '/health', player);
  expect(query.mock.calls.map(([{text}]) => text)).toEqual(['select 1']);
  query.mockRestore();
});

test('a route that declares no access cannot be added', () => {
  const app = fastify();
  enforceAccess(app, server.db);
  expect(() => app.get('/forgotten', async () => ({}))).toThrow(
    'GET /forgotten declares no access',
  );
});
