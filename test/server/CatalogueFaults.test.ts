import fc from 'fast-check';
import times from 'lodash/times';
import {createScratchDatabase} from '../../dev/server/Databases';
import {createDevServer} from '../../dev/server/DevServer';
import {seedCatalogue} from '../../dev/server/Seed';
import {meddleWith} from '../support/DatabaseFaults';
import {createFeedReader, storedRecords} from '../support/FeedReader';
import {actAsMaintainer} from '../support/Maintainer';
import {aGame, aVenue} from '../support/Records';
import {startTestServer} from '../support/TestServer';

let server;
let keeper;
let cleanUp;
beforeEach(async () => {
  server = await startTestServer();
  keeper = await actAsMaintainer(server);
  await seedCatalogue(server.db, {games: [aGame({id: 'game'})]});
  cleanUp = () => {};
});
afterEach(async () => {
  await cleanUp();
  await server.stop();
});

const equipped = fields => aVenue({machines: [{gameId: 'game'}], ...fields});
const placesOn = async ({app}, q) =>
  (await app.inject(`/places?q=${q}`)).json().items;

test('two copies, eight writers and four readers: all end equal to the database', async () => {
  const copies = [server, await createDevServer(server.url)];
  cleanUp = copies[1].close;
  await seedCatalogue(server.db, {venues: [aVenue({id: 'shared'})]});
  await Promise.all(copies.map(copy => placesOn(copy, 'edit')));
  const plans = fc.sample(
    fc.array(fc.constantFrom('add', 'edit', 'edit', 'delete', 'machine'), {
      minLength: 25,
      maxLength: 25,
    }),
    {seed: 8, numRuns: 8, unbiased: true},
  );

  const write = async (plan, index) => {
    const {send} = await actAsMaintainer(
      copies[index % 2],
      `w${index}@example.test`,
    );
    const own = [];
    for (const [turn, step] of plan.entries()) {
      if (step === 'machine') {
        await send('POST', '/venues/shared/machines', {
          gameId: 'game',
          count: 1,
        });
      } else if (step === 'add' || !own.length) {
        own.push(await send('POST', '/venues', equipped()));
      } else if (step === 'edit') {
        const venue = {...own.shift(), name: `Edit ${index} ${turn}`};
        own.push(await send('PUT', `/venues/${venue.id}`, venue));
      } else {
        await send('DELETE', `/venues/${own.shift().id}`);
      }
    }
    return own;
  };

  let writing = true;
  const read = async turn => {
    const reader = createFeedReader('venues');
    while (writing) {
      await reader.pull(copies[turn++ % 2]);
    }
    await reader.sync(copies[turn % 2]);
    return reader.records();
  };

  const [written, ...seen] = await Promise.all([
    Promise.all(plans.map(write)).finally(() => (writing = false)),
    ...times(4, read),
  ]);
  const stored = await storedRecords(server, 'venues');
  const shared = stored.find(venue => venue.id === 'shared');
  expect(new Set(stored)).toEqual(new Set([shared, ...written.flat()]));
  expect(shared.machines).toHaveLength(
    plans.flat().filter(step => step === 'machine').length,
  );
  expect(seen).toEqual(times(4, () => stored));
  const places = await placesOn(copies[0], 'edit');
  expect(places).not.toEqual([]);
  expect(await placesOn(copies[1], 'edit')).toEqual(places);
});

test('a connection cut in mid-write gives 503, writes nothing, and heals', async () => {
  const meddler = await meddleWith(server.url);
  cleanUp = meddler.end;
  await meddler.hold('history_entries');
  const cut = keeper
    .attempt('POST', '/venues', equipped())
    .then(answer => answer);
  await meddler.untilSomeoneWaits();
  await meddler.cutConnections();
  expect((await cut).statusCode).toBe(503);
  await meddler.release();

  const venue = await keeper.send('POST', '/venues', equipped());
  expect(await storedRecords(server, 'venues')).toEqual([venue]);
});

test('connections that die as they are taken do not drain the pool', async () => {
  const pool = server.db.$client;
  const cut = client => client.connection.stream.destroy();
  pool.on('acquire', cut);
  for (const url of ['/health', '/venues', '/places?q=a']) {
    expect((await server.call('GET', url)).statusCode).toBe(503);
  }
  for (let turn = 0; turn < pool.options.max; turn++) {
    await expect(seedCatalogue(server.db, {})).rejects.toThrow('begin');
  }
  pool.off('acquire', cut);
  expect((await server.call('GET', '/venues')).statusCode).toBe(200);
});

test('a backup restored and then overtaken by new edits: readers end equal to it', async () => {
  const backup = await createScratchDatabase();
  cleanUp = backup.drop;
  const pool = server.db.$client;
  const disconnect = async () => {
    while (pool.totalCount) {
      (await pool.connect()).release(true);
    }
  };
  const rename = (venue, name) =>
    keeper.send('PUT', `/venues/${venue.id}`, {...venue, name});
  await seedCatalogue(server.db, {venues: times(2600, () => aVenue())});
  const venues = await storedRecords(server, 'venues');
  const [behind, ahead, midway] = times(3, () => createFeedReader('venues'));
  await behind.sync(server);
  await disconnect();
  await backup.replaceWith(server.url);

  await rename(venues[0], 'Lost');
  await keeper.send('DELETE', `/venues/${venues[1].id}`);
  await keeper.send('POST', '/venues', equipped({name: 'Lost too'}));
  await ahead.sync(server);
  expect((await midway.pull(server)).more).toBe(true);
  expect(await placesOn(server, 'lost')).toHaveLength(2);

  await disconnect();
  await server.scratch.replaceWith(backup.url);
  for (const venue of venues.slice(10, 15)) {
    await rename(venue, 'Newer');
  }

  const stored = await storedRecords(server, 'venues');
  for (const reader of [behind, ahead, midway]) {
    const [first] = await reader.sync(server);
    expect(first.reset).toBe(reader !== behind);
    expect(reader.records()).toEqual(stored);
  }
  expect(await placesOn(server, 'lost')).toEqual([]);
});
