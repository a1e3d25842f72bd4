import {sql} from 'drizzle-orm';
import times from 'lodash/times';
import {seedCatalogue} from '../../dev/server/Seed';
import {charts} from '../../server/src/features/catalogue/CatalogueTables';
import {editCatalogue} from '../../server/src/features/catalogue/CatalogueWriter';
import {storedRecords} from '../support/FeedReader';
import {actAsMaintainer} from '../support/Maintainer';
import {aGame, aSong, aVenue} from '../support/Records';
import {startTestServer} from '../support/TestServer';

let server;
let send;
let attempt;
beforeAll(async () => {
  server = await startTestServer();
  ({send, attempt} = await actAsMaintainer(server));
  await seedCatalogue(server.db, {games: [aGame({id: 'game'})]});
});
afterAll(() => server.stop());

const statusOf = async (...call) => (await attempt(...call)).statusCode;
const venueNow = async ({id}) =>
  (await storedRecords(server, 'venues')).find(venue => venue.id === id);
const addVenue = fields => send('POST', '/venues', aVenue(fields));
const editVenue = (venue, fields) =>
  send('PUT', `/venues/${venue.id}`, {...venue, ...fields});

test('of two edits from one revision, one is refused', async () => {
  const venue = await addVenue();
  const url = `/venues/${venue.id}`;
  const statuses = await Promise.all(
    ['One', 'Other'].map(name => statusOf('PUT', url, {...venue, name})),
  );
  expect(statuses.sort()).toEqual([200, 409]);
  expect(await statusOf('DELETE', `${url}?revision=${venue.revision}`)).toBe(
    409,
  );
  expect(await statusOf('PUT', url, {name: 'No revision'})).toBe(422);
  expect(await statusOf('DELETE', url)).toBe(204);
  expect(await statusOf('PUT', url, venue)).toBe(404);
});

test('an edit keeps fields left out, and ignores read-only ones', async () => {
  const venue = await addVenue({aliases: ['GO'], machines: [{gameId: 'game'}]});
  const saved = await send('PUT', `/venues/${venue.id}`, {
    revision: venue.revision,
    name: 'Renamed',
    id: 'other',
    updatedAt: '2001-01-01T00:00:00.000Z',
    machines: [],
  });
  const {revision, updatedAt} = saved;
  expect(saved).toEqual({...venue, name: 'Renamed', revision, updatedAt});
  expect(updatedAt >= venue.updatedAt).toBe(true);
  expect(await venueNow(venue)).toEqual(saved);
});

test('a write repeated with its key is done once, and answered as at first', async () => {
  const key = {'idempotency-key': 'one form'};
  const twice = async (method, url, body) => {
    const [first, second] = await Promise.all(
      times(2, () => send(method, url, body, key)),
    );
    expect(second).toEqual(first);
    return first;
  };
  const input = aVenue({name: 'Once'});
  const venue = await twice('POST', '/venues', input);
  const machine = await twice('POST', `/venues/${venue.id}/machines`, {
    gameId: 'game',
    count: 1,
  });
  const edited = await twice('PUT', `/machines/${machine.id}`, {
    ...machine,
    count: 2,
  });
  expect(await send('POST', '/venues', aVenue(), key)).toEqual(venue);
  expect(await venueNow(venue)).toMatchObject({
    name: 'Once',
    machines: [edited],
  });

  const other = await actAsMaintainer(server, 'other@example.test');
  expect((await other.send('POST', '/venues', input, key)).id).not.toBe(
    venue.id,
  );
});

test('a refusal names each faulty field', async () => {
  const song = aSong({title: '', charts: [{}, {notes: -1}]});
  expect((await attempt('POST', '/songs', song)).json().fields).toEqual({
    title: 'Fill this in.',
    'charts[1].notes': 'Enter 0 or more.',
  });
  const orphan = await attempt('POST', '/songs', aSong({gameId: 'gone'}));
  expect(orphan.statusCode).toBe(422);
  expect(orphan.json().fields).toEqual({gameId: 'This game no longer exists.'});
});

test('machines are edited apart, and each edit dates their venue', async () => {
  const seeded = aVenue({
    updatedAt: '2001-01-01T00:00:00.000Z',
    machines: [{gameId: 'game'}, {gameId: 'game'}],
  });
  await seedCatalogue(server.db, {venues: [seeded]});
  const [first, second] = (await venueNow(seeded)).machines;

  await send('PUT', `/machines/${first.id}`, {...first, count: 4});
  expect((await venueNow(seeded)).updatedAt > seeded.updatedAt).toBe(true);
  expect(await statusOf('PUT', `/machines/${first.id}`, first)).toBe(409);
  await send('DELETE', `/machines/${first.id}`);
  const edited = await send('PUT', `/machines/${second.id}`, {
    ...second,
    count: 2,
  });
  const added = await send('POST', `/venues/${seeded.id}/machines`, first);
  expect(added.id).not.toBe(first.id);
  expect((await venueNow(seeded)).machines).toEqual([edited, added]);

  await send('PUT', `/favourites/${seeded.id}`);
  await send('DELETE', `/venues/${seeded.id}`);
  expect(await statusOf('DELETE', `/machines/${added.id}`)).toBe(404);
  expect(await send('GET', '/favourites')).toEqual({items: []});
});

test("a song's charts keep their ids and order, and go with it", async () => {
  const song = await send(
    'POST',
    '/songs',
    aSong({charts: [{}, {level: '14'}]}),
  );
  const other = await send('POST', '/songs', aSong({title: song.title}));
  const kept = song.charts[1];
  const saved = await send('PUT', `/songs/${song.id}`, {
    ...song,
    charts: [other.charts[0], kept, kept],
  });
  expect(saved.charts[1]).toEqual(kept);
  const withoutIds = saved.charts.map(chart => ({...chart, id: undefined}));
  expect(
    await send('PUT', `/songs/${song.id}`, {...saved, charts: withoutIds}),
  ).toEqual(saved);
  const stored = await storedRecords(server, 'songs');
  expect(stored).toEqual(expect.arrayContaining([saved, other]));

  const before = await server.db.$count(charts);
  await send('DELETE', `/songs/${song.id}`);
  expect(await server.db.$count(charts)).toBe(before - 3);
});

test('a game has a name of its own, and stays while it is in use', async () => {
  const game = await send('POST', '/games', {name: 'WACCA', color: '#880E4F'});
  const twin = await attempt('POST', '/games', {...game, name: 'Wacca'});
  expect(twin.json().fields.name).toMatch(/already a game/);

  const uses = {gameId: game.id};
  const venue = await addVenue({machines: [uses, uses]});
  const song = await send('POST', '/songs', aSong(uses));
  const refused = await attempt('DELETE', `/games/${game.id}`);
  expect(refused.statusCode).toBe(409);
  expect(refused.json().message).toMatch(/Machines: 2\. Songs: 1\./);

  await send('DELETE', `/venues/${venue.id}`);
  await send('DELETE', `/songs/${song.id}`);
  expect(await statusOf('DELETE', `/games/${game.id}`)).toBe(204);
});

test('a time zone follows the point until one is chosen', async () => {
  let venue = await addVenue({timeZone: null});
  expect(venue.timeZone).toBe('Asia/Tokyo');
  venue = await editVenue(venue, {lat: 51.5, lon: -0.1});
  expect(venue.timeZone).toBe('Europe/London');
  venue = await editVenue(venue, {timeZone: 'Europe/Paris'});
  venue = await editVenue(venue, {lat: 51.6});
  expect(venue.timeZone).toBe('Europe/Paris');
});

test('a region is named for all its venues, and for those that join it', async () => {
  const [one, two] = [
    await addVenue({region: '大阪/南'}),
    await addVenue({region: '大阪/南'}),
  ];
  const osaka = {region: '大阪府', regionAliases: ['Osaka']};
  const url = `/regions/${encodeURIComponent('大阪/南')}`;
  const input = {name: '大阪府', aliases: ['Osaka']};
  expect(await send('PUT', url, input)).toEqual({
    ...input,
    id: input.name,
    revision: two.revision + 1,
    venues: 2,
  });
  expect([await venueNow(one), await venueNow(two)]).toMatchObject([
    osaka,
    osaka,
  ]);
  expect(await statusOf('PUT', url, input)).toBe(404);

  const newcomer = await addVenue({region: '大阪府'});
  expect(newcomer).toMatchObject(osaka);
  const moved = await editVenue(newcomer, {region: 'Osakka'});
  expect(moved.regionAliases).toEqual([]);

  await send('PUT', '/regions/Osakka', {name: '大阪府', aliases: ['오사카']});
  const joined = {region: '大阪府', regionAliases: ['Osaka', '오사카']};
  expect([await venueNow(one), await venueNow(moved)]).toMatchObject([
    joined,
    joined,
  ]);
});

test('of two edits of a region from one revision, the later is refused', async () => {
  await addVenue({region: 'Kansai'});
  const venue = await addVenue({region: 'Kansai'});
  const {revision} = venue;
  const url = '/regions/Kansai';
  const saved = await send('PUT', url, {revision, aliases: ['関西']});
  expect(await statusOf('PUT', url, {revision, aliases: ['近畿']})).toBe(409);

  const rename = () =>
    send('PUT', url, {...saved, name: 'Kinki'}, {'idempotency-key': 'once'});
  expect(await rename()).toEqual(await rename());
  expect(await venueNow(venue)).toMatchObject({
    region: 'Kinki',
    regionAliases: ['関西'],
  });
});

test('a venue can be made a favourite while an import is changing it', async () => {
  const venue = await addVenue();
  await editCatalogue(server.db, async ({write}) => {
    await write({
      kind: 'venues',
      action: 'import',
      label: '',
      authorId: null,
      save: [{...venue, name: 'Imported'}],
    });
    expect(await statusOf('PUT', `/favourites/${venue.id}`)).toBe(204);
  });
});

test('a large write into a small table does not scan it for each row', async () => {
  await server.db.execute(sql`analyze`);
  const {rows} = await editCatalogue(server.db, async ({tx, write}) => {
    for (const count of [10, 1000]) {
      const save = times(count, () => aSong());
      await write({
        kind: 'songs',
        action: 'import',
        label: '',
        authorId: null,
        save,
      });
    }
    return tx.execute(
      sql`select seq_tup_read::int from pg_stat_xact_user_tables where relname = 'songs'`,
    );
  });
  expect(rows[0].seq_tup_read).toBeLessThan(10_000);
});
