import times from 'lodash/times';
import {seedCatalogue} from '../../dev/server/Seed';
import {editCatalogue} from '../../server/src/features/catalogue/CatalogueWriter';
import {createFeedReader, storedRecords} from '../support/FeedReader';
import {actAsMaintainer} from '../support/Maintainer';
import {aGame, aSong, aVenue} from '../support/Records';
import {startTestServer} from '../support/TestServer';

let server;
let send;
let attempt;
beforeEach(async () => {
  server = await startTestServer();
  ({send, attempt} = await actAsMaintainer(server));
  await seedCatalogue(server.db, {games: [aGame({id: 'game'})]});
});
afterEach(() => server.stop());

const entries = async () => (await send('GET', '/history')).items;
const restore = async ({id}) =>
  (await attempt('POST', `/history/${id}/restore`)).json();
const titles = async () =>
  (await storedRecords(server, 'songs')).map(song => song.title);
const allOf = async (url, cursor = '') => {
  const page = await send('GET', `${url}?cursor=${cursor}`);
  return [...page.items, ...(page.more ? await allOf(url, page.cursor) : [])];
};

test('tells who changed what, and forgets the name with the account', async () => {
  const author = await actAsMaintainer(server, 'author@example.test');
  const versions = [null, await author.send('POST', '/songs', aSong())];
  const url = `/songs/${versions[1].id}`;
  for (let bpm = 100; bpm < 130; bpm++) {
    versions.push(await author.send('PUT', url, {...versions.at(-1), bpm}));
  }
  await author.send('PUT', url, versions.at(-1));
  await author.send('DELETE', url);

  const [seeding, ...own] = (await allOf('/history')).reverse();
  expect(seeding).toMatchObject({byCommand: true, authorName: null});
  expect(own.map(entry => entry.action)).toEqual([
    'create',
    ...times(30, () => 'edit'),
    'delete',
  ]);
  expect(own.map(({change}) => [change.before, change.after])).toEqual(
    versions.map((version, index) => [version, versions[index + 1] ?? null]),
  );
  expect(own[0].authorName).toBe(author.user.displayName);

  await author.send('DELETE', '/me');
  expect((await entries())[0]).toEqual({...own.at(-1), authorName: null});
});

test('a deleted venue comes back with its machines, not its favourites', async () => {
  const venue = await send(
    'POST',
    '/venues',
    aVenue({machines: [{gameId: 'game'}]}),
  );
  await send('PUT', `/favourites/${venue.id}`);
  const phone = createFeedReader('venues');
  await phone.sync(server);
  await send('DELETE', `/venues/${venue.id}`);

  const [deletion] = await entries();
  expect(await restore(deletion)).toEqual({restored: 1, skipped: 0});
  const revision = venue.revision + 2;
  expect(await phone.pull(server)).toMatchObject({
    items: [{...venue, revision, machines: [{...venue.machines[0], revision}]}],
    deletedIds: [],
  });
  expect(await send('GET', '/favourites')).toEqual({items: []});
  expect((await restore(deletion)).code).toBe('nothing_to_restore');
});

test('an edit is restored past later ones, and a restore can be undone', async () => {
  let song = await send('POST', '/songs', aSong({title: 'First'}));
  for (const title of ['Second', 'Third']) {
    song = await send('PUT', `/songs/${song.id}`, {...song, title});
  }
  const [, toSecond, creation] = await entries();
  expect((await restore(creation)).code).toBe('nothing_to_restore');
  await restore(toSecond);
  expect(await titles()).toEqual(['First']);
  await restore((await entries())[0]);
  expect(await titles()).toEqual(['Third']);
});

test('an import is one small entry, undone for the records not edited since', async () => {
  const old = aSong({id: 'a', title: 'Old'});
  await seedCatalogue(server.db, {songs: [old]});
  await seedCatalogue(server.db, {
    songs: [{...old, title: 'Imported'}, ...times(600, () => aSong())],
  });
  const [entry] = await entries();
  expect(entry).toMatchObject({action: 'import', added: 600, updated: 1});
  expect(JSON.stringify(entry).length).toBeLessThan(500);

  const [, touched] = await storedRecords(server, 'songs');
  await send('PUT', `/songs/${touched.id}`, {...touched, title: 'Edited'});
  const changes = await allOf(`/history/${entry.id}/changes`);
  expect(changes).toHaveLength(601);
  expect(changes.filter(change => change.editedSince)).toEqual([
    {recordId: touched.id, before: null, after: touched, editedSince: true},
  ]);

  expect(await restore(entry)).toEqual({restored: 600, skipped: 1});
  expect(await titles()).toEqual(['Old', 'Edited']);
});

test('a slow undo says that it is running, and a repeat gets its counts', async () => {
  await seedCatalogue(server.db, {songs: times(3, () => aSong())});
  const [entry] = await entries();
  const [song] = await storedRecords(server, 'songs');
  await send('PUT', `/songs/${song.id}`, {...song, title: 'Edited'});
  const undo = () =>
    attempt(
      'POST',
      `/history/${entry.id}/restore`,
      {},
      {'idempotency-key': 'a'},
    );

  let answer = await editCatalogue(server.db, undo);
  expect([answer.statusCode, answer.json()]).toEqual([202, {running: true}]);
  while (answer.statusCode === 202) {
    answer = await undo();
  }
  expect(answer.json()).toEqual({restored: 2, skipped: 1});
  expect((await undo()).json()).toEqual(answer.json());
  expect(await titles()).toEqual(['Edited']);
});

test("undoing a region's new name brings back the old one with its aliases", async () => {
  const kanto = {region: 'Kanto', regionAliases: ['関東']};
  await seedCatalogue(server.db, {venues: [aVenue(kanto), aVenue(kanto)]});
  await send('PUT', '/regions/Kanto', {name: 'East'});
  await restore((await entries())[0]);
  expect(await storedRecords(server, 'venues')).toMatchObject([kanto, kanto]);
});

test('a song is restored only after its game', async () => {
  const song = await send('POST', '/songs', aSong({title: 'Link'}));
  await send('DELETE', `/songs/${song.id}`);
  await send('DELETE', '/games/game');
  const [gameGone, songGone] = await entries();
  expect((await restore(songGone)).code).toBe('unknown_game');
  await restore(gameGone);
  await restore(songGone);
  expect(await titles()).toEqual(['Link']);
});
