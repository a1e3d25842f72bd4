import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import {SMTPServer} from 'smtp-server';
import {createDevServer} from '../../dev/server/DevServer';
import {openDeadPort} from '../../dev/server/ServerProcess';
import {deleteExpired} from '../../server/src/features/accounts/Expiry';
import {createSmtpMailer} from '../../server/src/mail/SmtpMailer';
import {countRows, dumpDatabase} from '../support/DatabaseDump';
import {signIn} from '../support/SignIn';
import {startTestServer} from '../support/TestServer';

const EMAIL = 'mika@example.test';

let server;
const sql = statement => server.db.$client.query(statement);
const anotherCopy = overrides =>
  createDevServer(server.url, {
    codeSecret: server.context.codeSecret,
    ...overrides,
  });

const ask = (email = EMAIL, {app = server.app, from = '192.0.2.1'} = {}) =>
  app.inject({
    method: 'POST',
    url: '/auth/code',
    body: {email},
    headers: {'x-forwarded-for': from},
  });
const askForCode = async () => {
  await ask();
  return server.mailbox.codeFor(EMAIL);
};
const redeem = (code, email = EMAIL) =>
  server.call('POST', '/auth/session', {body: {email, code}});
const otherThan = (code, by = 1) =>
  String((Number(code) + by) % 1e8).padStart(8, '0');
const statuses = async calls => countBy(await Promise.all(calls), 'statusCode');
const statusOfMe = async ({token}) =>
  (await server.call('GET', '/me', {token})).statusCode;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() =>
  sql(
    'delete from users; delete from sign_in_codes; delete from hourly_limits',
  ),
);
afterAll(() => server.stop());

test('the first sign-in makes the account, however address and code are typed', async () => {
  const unknown = await ask(' \u202aＭｉｋａ＠Example。TEST\u202c ');
  const typed = server.mailbox
    .codeFor(EMAIL)
    .replace(/\d{4}/, ' \u200b$&ー\u3000')
    .replace(/\d/g, digit => '０１２３４５６７８９'[digit]);
  const answer = await redeem(typed, 'MIKA@example.test');
  const first = answer.json();
  expect(answer.headers['cache-control']).toBe('no-store');
  expect(first.user).toEqual({
    id: expect.any(String),
    authId: EMAIL,
    displayName: expect.stringMatching(/^Player \d+$/),
    role: 'player',
    createdAt: expect.any(String),
  });

  const known = await ask();
  expect([unknown.statusCode, known.statusCode]).toEqual([204, 204]);
  const second = (await redeem(server.mailbox.codeFor(EMAIL))).json();
  expect(second.user).toEqual(first.user);

  await server.call('DELETE', '/auth/session', first);
  expect([await statusOfMe(first), await statusOfMe(second)]).toEqual([
    401, 200,
  ]);
});

test.each([
  '',
  'mika@example',
  'a@example.test, b@example.test',
  'a@example.test\r\nBcc: b@example.test',
  `${'a'.repeat(300)}@example.test`,
])('no mail goes to a bad address (%#)', async email => {
  const sent = server.mailbox.mails.length;
  expect((await ask(email)).json().fields).toEqual({email: expect.any(String)});
  expect(server.mailbox.mails).toHaveLength(sent);
});

test('a code is good only for its address, until the next, for ten minutes', async () => {
  const replaced = await askForCode();
  const code = await askForCode();
  expect((await redeem(replaced)).json().code).toBe('wrong_code');
  expect((await redeem(code, 'ren@example.test')).statusCode).toBe(422);

  await sql(
    "update sign_in_codes set expires_at = expires_at - interval '10 min'",
  );
  expect((await redeem(code)).json().code).toBe('lapsed_code');
});

test('the fifth try counts, and a mistyped length is not a try', async () => {
  const code = await askForCode();
  await statuses(times(4, () => redeem(otherThan(code))));
  expect((await redeem(code.slice(1))).json().fields.code).toMatch(/8 digits/);
  expect((await redeem(code)).statusCode).toBe(200);
});

test('50 parallel wrong codes spend 5 tries, which ends the code', async () => {
  const code = await askForCode();
  expect(
    await statuses(times(50, at => redeem(otherThan(code, at + 1)))),
  ).toEqual({422: 50});
  expect((await sql('select tries from sign_in_codes')).rows).toEqual([
    {tries: 5},
  ]);
  expect((await redeem(code)).json().code).toBe('lapsed_code');
});

test('20 parallel right codes make one token', async () => {
  const code = await askForCode();
  expect(await statuses(times(20, () => redeem(code)))).toEqual({
    200: 1,
    422: 19,
  });
  expect(await countRows(server.db, 'tokens')).toBe(1);
});

test('the hourly limits hold across two server copies', async () => {
  const copy = await anotherCopy();
  const burst = (count, email, from) =>
    statuses(
      times(count, at =>
        ask(email(at), {app: [server, copy][at % 2].app, from: from(at)}),
      ),
    );
  const mika = () => EMAIL;
  const fromOneNetwork = await burst(30, mika, at => `2001:db8::${at + 1}`);
  const fromMany = await burst(30, mika, at => `192.0.2.${at + 1}`);
  const forMany = await burst(
    70,
    at => `p${at}@example.test`,
    () => '192.0.2.99',
  );
  await copy.close();

  expect(fromOneNetwork).toEqual({204: 5, 429: 25});
  // The 25 refused calls took nothing from the address's 20.
  expect(fromMany).toEqual({204: 15, 429: 15});
  expect(forMany).toEqual({204: 60, 429: 10});
  expect((await ask()).json().message).toMatch(/Try again in \d+ minutes/);

  await sql('update hourly_limits set expire = expire - 3600000');
  expect((await ask()).statusCode).toBe(204);
});

test('while mail is down, no code is lost and no limit spent', async () => {
  const code = await askForCode();
  const send = jest
    .spyOn(server.mailbox, 'send')
    .mockRejectedValue(new Error(`550 ${EMAIL} refused`));
  for (let round = 0; round < 6; round++) {
    const answer = await ask();
    expect([answer.statusCode, answer.json().code]).toEqual([503, 'mail_down']);
  }
  send.mockRestore();

  expect((await redeem(code)).statusCode).toBe(200);
  expect(await statuses(times(5, () => ask()))).toEqual({204: 4, 429: 1});
  expect(server.logs.join()).toContain('mail failed');
  expect(server.logs.join()).not.toContain(EMAIL);
});

test('a mail server that hangs up gives 503, and the earlier code stays good', async () => {
  const code = await askForCode();
  const copy = await anotherCopy({
    mailer: createSmtpMailer(
      `smtp://127.0.0.1:${await openDeadPort()}`,
      'codes@example.test',
    ),
  });
  const answer = await ask(EMAIL, copy);
  await copy.close();
  expect([answer.statusCode, answer.json().code]).toEqual([503, 'mail_down']);
  expect((await redeem(code)).statusCode).toBe(200);
});

test('a code sent by SMTP signs in', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, done) =>
      done(null, {user: `${username} ${password}`}),
    onData: async (stream, {envelope, user}, done) => {
      const to = envelope.rcptTo.map(({address}) => address);
      received.push({user, to, raw: await text(stream)});
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const copy = await anotherCopy({
    mailer: createSmtpMailer(
      `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      'Beatroam <codes@example.test>',
    ),
  });
  const sent = await ask(EMAIL, copy);
  await new Promise(resolve => smtp.close(resolve));
  await copy.close();

  expect(sent.statusCode).toBe(204);
  expect(received).toEqual([
    {
      user: 'app p@ss',
      to: [EMAIL],
      raw: expect.stringContaining('From: Beatroam <codes@example.test>'),
    },
  ]);
  const [, code] = received[0].raw.match(/sign-in code is (\d{8})/);
  expect((await redeem(code)).statusCode).toBe(200);
});

test('a token lapses after 90 unused days, and what has expired is deleted', async () => {
  const used = await signIn(server, EMAIL);
  const unused = await signIn(server, EMAIL);
  const pass = days =>
    sql(`update tokens set used_at = used_at - interval '${days} days'`);
  await pass(89);
  expect(await statusOfMe(used)).toBe(200);
  await pass(2);
  expect([await statusOfMe(used), await statusOfMe(unused)]).toEqual([
    200, 401,
  ]);

  await ask('old@example.test', {from: '192.0.2.7'});
  await sql(
    'update sign_in_codes set expires_at = now(); update hourly_limits set expire = 1',
  );
  await ask();
  await deleteExpired(server.db);
  const left = ['tokens', 'sign_in_codes', 'hourly_limits'].map(table =>
    countRows(server.db, table),
  );
  expect(await Promise.all(left)).toEqual([1, 1, 3]);
});

test('no code, token or asking address is in the logs or the database', async () => {
  const spent = await askForCode();
  const {token} = (await redeem(spent)).json();
  await statusOfMe({token});
  await ask('stranger@example.test');
  const waiting = server.mailbox.codeFor('stranger@example.test');

  const dump = await dumpDatabase(server.db);
  const logs = server.logs.join();
  expect(dump).toContain(EMAIL);
  expect(logs).toContain('/auth/session');
  expect(logs).not.toContain(EMAIL);
  for (const secret of [spent, waiting, token, 'stranger', '192.0.2.1']) {
    expect(dump + logs).not.toContain(secret);
  }
});
