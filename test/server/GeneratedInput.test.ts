import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import {FEED_KINDS} from '../../core/catalogue/Feed';
import {seedCatalogue} from '../../dev/server/Seed';
import {createFeedReader, storedRecords} from '../support/FeedReader';
import {actAsMaintainer} from '../support/Maintainer';
import {aGame, aSong, aVenue} from '../support/Records';
import {listRoutes} from '../support/RouteList';
import {startTestServer} from '../support/TestServer';

const CALLS_PER_ROUTE = 50;

// prettier-ignore
const oddText = fc.oneof(
  fc.constantFrom(
    '', ' ', '\0', 'a\0b', '\ud800', '%', '{{x}}', '$t(errors)', "'; --", '\\', '..',
    '-1', '0', '1.5', '1e99', '99999999999', 'NaN', 'Infinity', 'null', '24:60',
    '0000-00-00', '9999-99-99', 'constructor', '__proto__', 'toString', '語'.repeat(3000),
  ),
  fc.string({unit: 'binary'}),
);
// prettier-ignore
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(
    null, undefined, true, -1, 0.5, 2 ** 31, 1e308, 5e-324, [], [null], [[]], {},
    {toString: 1}, {constructor: 1}, {length: 1e9}, Array(20_000).fill(0),
    JSON.parse('['.repeat(500) + ']'.repeat(500)),
  ),
);

const pathsIn = (value, path = []) =>
  Object.entries(value ?? {}).flatMap(([key, inner]) => [
    [...path, key],
    ...(typeof inner === 'object' ? pathsIn(inner, [...path, key]) : []),
  ]);

/** A valid body with one value spoilt, so that it gets past the first checks. */
const spoilt = body =>
  fc
    .tuple(fc.constantFrom(...pathsIn(body), ['toString']), oddValue)
    .map(([path, value]) => set(cloneDeep(body), path, value));

const asForm = body => {
  const form = new FormData();
  Object.entries(body ?? {})
    .slice(0, 20)
    .forEach(([name, value]) =>
      form.append(
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ),
    );
  if (form.has('file')) {
    form.set('file', new Blob([form.get('file')]), 'games.csv');
  }
  return form;
};

const encode = text => encodeURIComponent(text.toWellFormed());

const game = aGame({
  id: 'game',
  extraPortals: [{label: 'Japan', url: 'https://portal.example'}],
});
const venue = aVenue({
  aliases: ['Orbit'],
  hours: {5: [{open: '10:00', close: '01:00'}]},
  machines: [{gameId: 'game'}],
});
const song = aSong();
const report = {category: 'venue', targetId: venue.id, body: 'It has closed.'};

let server;
let routes;
beforeAll(async () => {
  server = await startTestServer();
  routes = await listRoutes(server.app);
});
afterAll(() => server.stop());

/** Puts back what a route acts on, and gives a valid name and body for it. */
const prepare = async ({send}, url) => {
  await seedCatalogue(server.db, {
    games: [game],
    venues: [venue],
    songs: [song],
  });
  const stored = async (kind, {id}) =>
    (await storedRecords(server, kind)).find(record => record.id === id);
  const subject = url.includes('machines') ? 'machines' : url.split('/')[1];
  const body = await {
    games: async () => ({...(await stored('games', game)), name: url}),
    venues: () => stored('venues', venue),
    songs: () => stored('songs', song),
    machines: async () => (await stored('venues', venue)).machines[0],
    regions: () => ({id: 'Tokyo', name: 'Tokyo', aliases: ['東京']}),
    favourites: () => ({id: venue.id}),
    history: async () => ({id: (await send('GET', '/history')).items[0].id}),
    auth: () => ({email: 'player@example.test', code: '00000000'}),
    me: () => ({displayName: 'Keeper'}),
    imports: () => ({
      id: 'games',
      dryRun: 'true',
      encoding: 'utf-8',
      file: 'x',
    }),
    reports: async () => ({
      ...report,
      id:
        url.includes(':') &&
        (await send('POST', '/reports', asForm(report))).id,
      status: 'in_review',
    }),
  }[subject]?.();
  return {name: body?.id || 'unknown', body: body ?? {}};
};

const callsTo = ({method, url}, {name, body}) =>
  fc
    .record({
      param: fc.oneof({arbitrary: fc.constant(name), weight: 4}, oddText),
      query: fc.dictionary(
        fc.constantFrom(
          ...'cursor q revision size status updatedSince'.split(' '),
        ),
        oddText,
        {maxKeys: 2},
      ),
      headerValue: fc.constantFrom(
        'ja',
        '*',
        ';q=,',
        'constructor',
        'zh-'.repeat(99),
      ),
      header: fc.constantFrom(
        'accept-language',
        'idempotency-key',
        'constructor',
      ),
      input: fc.oneof({arbitrary: spoilt(body), weight: 5}, oddValue),
      shape: fc.constantFrom(...Array(8).fill('usual'), 'other', 'cut short'),
    })
    .map(({param, query, header, headerValue, input, shape}) => {
      const isForm =
        /^\/(reports|imports\/:kind)$/.test(url) === (shape !== 'other');
      const json = JSON.stringify(input)?.slice(
        0,
        shape === 'cut short' ? -1 : Infinity,
      );
      const hasBody = method.startsWith('P');
      return {
        method,
        url: `${url.replace(/:\w+/, () => encode(param))}?${new URLSearchParams(query)}`,
        headers: {
          [header]: headerValue,
          ...(hasBody && !isForm && {'content-type': 'application/json'}),
        },
        ...(hasBody && {body: isForm ? asForm(input) : json}),
      };
    });

// prettier-ignore
const TABLES = [
  'games', 'venues', 'machines', 'songs', 'charts', 'deletions', 'history_entries',
  'history_records', 'users', 'favourites', 'reports', 'report_replies', 'report_images',
];
const digest = async () => {
  const sums = TABLES.map(
    table => `(select sum(hashtext(t::text)) from ${table} t) as ${table}`,
  );
  return (await server.db.$client.query(`select ${sums}`)).rows[0];
};

test('no generated call fails the server, and a refused one writes nothing', async () => {
  const readers = FEED_KINDS.map(createFeedReader);
  const failures = [];
  const statuses = new Set();

  for (const [seed, route] of routes.entries()) {
    const keeper = await actAsMaintainer(server, `keeper${seed}@example.test`);
    let valid = await prepare(keeper, route.url);
    let before = await digest();
    for (let turn = 0; turn < CALLS_PER_ROUTE; turn++) {
      const [call] = fc.sample(callsTo(route, valid), {
        seed: seed * CALLS_PER_ROUTE + turn,
        numRuns: 1,
        unbiased: true,
      });
      call.headers.authorization = `Bearer ${keeper.token}`;
      const answer = await server.app.inject(call);
      const status = answer.statusCode;
      statuses.add(status);
      if (status >= 500 || (status >= 400 && !answer.json().code)) {
        failures.push(
          [status, call.method, call.url, String(call.body)]
            .join(' ')
            .slice(0, 900),
        );
      }
      if (route.method === 'GET') {
        continue;
      }
      if (status >= 400) {
        expect(await digest()).toEqual(before);
      } else {
        if (route.method === 'PUT') {
          valid = await prepare(keeper, route.url);
        }
        before = await digest();
      }
    }
    await Promise.all(readers.map(reader => reader.sync(server)));
  }

  expect(failures).toEqual([]);
  expect([...statuses]).toEqual(
    expect.arrayContaining([200, 201, 204, 404, 409, 413, 422]),
  );
  for (const [index, kind] of FEED_KINDS.entries()) {
    expect(readers[index].records()).toEqual(await storedRecords(server, kind));
  }
});

test('any cursor gives a page from which a sync ends', async () => {
  await seedCatalogue(server.db, {venues: [aVenue()]});
  const pageAfter = async cursor =>
    (await server.call('GET', `/venues?updatedSince=${encode(cursor)}`)).json();
  const {cursor: tag} = await pageAfter('');
  const count = fc.oneof(fc.nat(9), fc.maxSafeInteger(), oddText);
  const cursors = fc
    .tuple(
      fc.constantFrom(tag, '0', 'x'),
      count,
      count,
      fc.oneof(fc.constant('a'), oddText),
    )
    .map(parts => parts.join('.'));
  await fc.assert(
    fc.asyncProperty(fc.oneof(cursors, oddText), async cursor => {
      expect(await pageAfter(cursor)).toMatchObject({cursor: tag, more: false});
    }),
    {seed: 1, numRuns: 300},
  );
});
