import {readFileSync} from 'node:fs';
import path from 'node:path';
import {listRoutes} from '../support/RouteList';
import {startTestServer} from '../support/TestServer';

let server;
let routes;
beforeAll(async () => {
  server = await startTestServer({rateLimitPerMinute: 300});
  routes = await listRoutes(server.app);
});
afterAll(() => server.stop());

test('docs/api.md lists every route with who may call it, and no other', () => {
  const page = readFileSync(path.join(__dirname, '../../docs/api.md'), 'utf8');
  const rows = page.matchAll(/^\| `([A-Z]+ \/[^`?]*)[^`]*` +\| (\w+)/gm);
  expect(
    [...rows].map(([, route, access]) => `${route} ${access}`).sort(),
  ).toEqual(
    routes.map(({method, url, access}) => `${method} ${url} ${access}`).sort(),
  );
});

test('an unknown route answers in the error format', async () => {
  const answer = await server.call('GET', '/nowhere');
  expect(answer.statusCode).toBe(404);
  expect(answer.json()).toEqual({
    code: 'not_found',
    message: 'This no longer exists.',
  });
});

test.each(['/venues', '/history', '/nowhere'])(
  '%s carries the security headers',
  async url => {
    expect((await server.call('GET', url)).headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age='),
      'content-security-policy': expect.stringContaining('default-src'),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('a call is logged as one JSON line, without its search text or token', async () => {
  server.logs.length = 0;
  await server.call('GET', '/places?q=hometown', {token: 'private'});
  expect(server.logs.map(line => JSON.parse(line))).toMatchObject([
    {method: 'GET', route: '/places', status: 200, ms: expect.any(Number)},
  ]);
  expect(server.logs[0]).not.toMatch(/hometown|private/);
});

test('clients behind the local proxy each have their own rate limit', async () => {
  const callFrom = client =>
    server.call('GET', '/health', {headers: {'x-forwarded-for': client}});
  for (let turn = 0; turn < 300; turn++) {
    await callFrom('192.0.2.1');
  }
  const refused = await callFrom('192.0.2.1');
  expect([refused.statusCode, refused.json().code]).toEqual([429, 'too_often']);
  expect(refused.headers['retry-after']).toBeDefined();
  expect((await callFrom('192.0.2.2')).statusCode).toBe(200);
});
