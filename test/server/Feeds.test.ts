import {randomBytes} from 'node:crypto';
import {gunzipSync} from 'node:zlib';
import times from 'lodash/times';
import {nearestVenues} from '../../core/venues/Nearest';
import {sampleCatalogue} from '../../dev/samples/SampleCatalogue';
import {seedCatalogue} from '../../dev/server/Seed';
import {createFeedReader, storedRecords} from '../support/FeedReader';
import {actAsMaintainer} from '../support/Maintainer';
import {aGame, aSong, aVenue} from '../support/Records';
import {startTestServer} from '../support/TestServer';

const games = [aGame({id: 'game'})];

let server;
let keeper;
beforeEach(async () => {
  server = await startTestServer();
  keeper = await actAsMaintainer(server);
});
afterEach(() => server.stop());

const get = async url => (await server.call('GET', url)).json();

test('a feed starts empty, then sends each change once', async () => {
  const reader = createFeedReader('songs');
  const nothing = {items: [], deletedIds: [], more: false, reset: false};
  expect(await reader.pull(server)).toMatchObject({...nothing, total: 0});

  const song = aSong({
    title: '\u3000',
    aliases: ['NULL', '{"a\\b",}'],
    addedAt: '2026-08-07',
    bpm: 222.22,
    charts: times(12, notes => ({
      notes,
      constant: 13.7,
      addedAt: '2026-01-01',
    })),
  });
  await seedCatalogue(server.db, {games, songs: [song]});
  expect((await reader.pull(server)).items).toEqual([{...song, revision: 2}]);

  await seedCatalogue(server.db, {songs: [song], venues: [aVenue()]});
  expect(await reader.pull(server)).toMatchObject({...nothing, total: 1});

  await keeper.send('DELETE', `/songs/${song.id}`);
  expect((await reader.pull(server)).deletedIds).toEqual([song.id]);
  expect(await get('/songs')).toMatchObject(nothing);
});

test('pages stay under 300 KB, and a copy made across edits ends whole', async () => {
  const venues = times(1000, () =>
    aVenue({hoursNote: randomBytes(700).toString('base64')}),
  );
  await seedCatalogue(server.db, {venues});

  const packed = await server.call('GET', '/venues', {
    headers: {'accept-encoding': 'br, gzip'},
  });
  expect(packed.headers['content-encoding']).toBe('gzip');
  expect(packed.rawPayload.length).toBeLessThanOrEqual(300_000);

  const reader = createFeedReader('venues');
  const first = await reader.pull(server);
  expect(first).toEqual(JSON.parse(gunzipSync(packed.rawPayload)));
  expect(first).toMatchObject({more: true, total: 1000});

  const [gone, edited] = first.items;
  await keeper.send('DELETE', `/venues/${gone.id}`);
  await keeper.send('PUT', `/venues/${edited.id}`, {...edited, name: 'New'});
  const rest = await reader.sync(server);
  expect([first, ...rest].flatMap(page => page.items)).toHaveLength(1001);
  expect(reader.records()).toEqual(await storedRecords(server, 'venues'));
});

test('deletions are paged like records', async () => {
  await seedCatalogue(server.db, {games, songs: times(2600, () => aSong())});
  const reader = createFeedReader('songs');
  expect(await reader.sync(server)).toHaveLength(2);
  expect(reader.records()).toHaveLength(2600);

  const {items} = await keeper.send('GET', '/history');
  await keeper.send('POST', `/history/${items[0].id}/restore`);
  expect(await reader.sync(server)).toHaveLength(2);
  expect(reader.records()).toEqual([]);
});

test('a cursor that the feed never gave starts a new copy', async () => {
  await seedCatalogue(server.db, {games, venues: [aVenue()]});
  const whole = await get('/venues');
  for (const cursor of ['2026-01-01T00:00:00Z', (await get('/games')).cursor]) {
    expect(await get(`/venues?updatedSince=${cursor}`)).toEqual({
      ...whole,
      reset: true,
    });
  }
});

test('/places follows each edit', async () => {
  const labels = async q =>
    (await get(`/places?q=${encodeURIComponent(q)}`)).items.map(
      place => `${place.kind} ${place.label}`,
    );
  expect(await labels('tokyo')).toEqual([]);

  const venue = await keeper.send(
    'POST',
    '/venues',
    aVenue({
      name: 'Orbit',
      address: '秋葉原1-1',
      region: '東京都',
      regionAliases: ['Tokyo'],
    }),
  );
  expect((await labels('ＴＯＫＹＯ'))[0]).toBe('region 東京都');
  expect(await labels('秋葉原')).toEqual(['venue Orbit']);
  expect(await labels('')).toEqual([]);

  await keeper.send('PUT', `/venues/${venue.id}`, {...venue, name: 'Comet'});
  expect(await labels('秋葉原')).toEqual(['venue Comet']);
  await keeper.send('DELETE', `/venues/${venue.id}`);
  expect(await labels('秋葉原')).toEqual([]);
});

test('the sample catalogue fills the map, and each record saves unchanged', async () => {
  await seedCatalogue(server.db, sampleCatalogue());
  const akihabara = {lat: 35.6984, lon: 139.7731};
  const nearest = nearestVenues((await get('/venues')).items, akihabara, []);
  expect(nearest[9].km).toBeLessThan(2);

  for (const kind of ['games', 'venues', 'songs']) {
    for (const record of (await get(`/${kind}`)).items) {
      const url = `/${kind}/${record.id}`;
      expect(await keeper.send('PUT', url, record)).toEqual(record);
    }
  }
});
