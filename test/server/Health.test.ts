import {startTestServer} from '../support/TestServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('/health answers when the database does', async () => {
  expect((await server.call('GET', '/health')).statusCode).toBe(200);
});

test('an unknown route answers in the error format', async () => {
  const answer = await server.call('GET', '/nowhere');
  expect(answer.statusCode).toBe(404);
  expect(answer.json()).toEqual({
    code: 'not_found',
    message: 'This no longer exists.',
  });
});
