import {syncFeed} from '../../features/catalogue/CatalogueThunks';
import {createStore} from '../../redux/store';
import {feedPage} from '../support/MemoryBackend';
import {createMemoryServices} from '../support/MemoryServices';
import {aSong} from '../support/Records';

const songs = (count, fields) =>
  Array.from({length: count}, () => aSong(fields));

let services;
let pages;

/** `pages` maps a cursor to its answer; any other cursor finds the network cut. */
beforeEach(() => {
  services = createMemoryServices();
  pages = {};
  services.backend.routes['GET /songs'] = ({params}) => {
    const data = pages[params.updatedSince ?? 'start'];
    if (!data) {
      throw new Error('Network Error');
    }
    return {status: 200, data};
  };
});

const sync = async store => {
  store.dispatch(syncFeed('songs'));
  await jest.advanceTimersByTimeAsync(20_000);
  return store.getState().catalogue.songs;
};
const launch = () => sync(createStore(services));

test('a sync that was cut resumes from its last page after a restart', async () => {
  const [first, second] = [songs(3), songs(2)];
  pages = {start: feedPage(first, {cursor: 'a', more: true, total: 5})};
  expect(await launch()).toMatchObject({
    items: first,
    whole: false,
    error: {kind: 'offline'},
  });

  pages = {a: feedPage(second)};
  expect(await launch()).toMatchObject({
    items: [...first, ...second],
    whole: true,
    error: null,
  });
});

test.each([1, 2, 3, 4, 5, 6])(
  'an app killed before write %i of a sync ends with each song once',
  async fatal => {
    const [kept, edited, deleted, ...added] = songs(5);
    const renamed = {...edited, title: 'Renamed'};
    pages = {start: feedPage([kept, edited, deleted], {cursor: 'a'})};
    await launch();
    pages = {
      a: feedPage([added[0]], {
        cursor: 'b',
        more: true,
        deletedIds: [deleted.id],
      }),
      b: feedPage([renamed], {cursor: 'c', more: true}),
      c: feedPage([added[1]]),
      end: feedPage([]),
    };
    let writes = 0;
    const untilKilled = write => what =>
      ++writes < fatal ? write(what) : new Promise(() => {});
    const cache = {
      ...services.cache,
      setMany: untilKilled(services.cache.setMany),
      removeMany: untilKilled(services.cache.removeMany),
    };
    await sync(createStore({...services, cache}));
    expect(writes).toBe(fatal);

    expect(await launch()).toMatchObject({
      items: [kept, added[0], renamed, added[1]],
      error: null,
    });
  },
);

test('20 MB are stored in small chunks, load offline, and one edit rewrites one chunk', async () => {
  const all = songs(7000, {title: '桜'.repeat(1000)});
  pages = {start: feedPage(all, {cursor: 'a'})};
  await launch();
  const sizes = [...services.cache.entries.values()].map(text =>
    Buffer.byteLength(text),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(20e6);
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect((await launch()).items).toHaveLength(7000);

  pages = {a: feedPage([{...all[500], title: 'Edited'}])};
  services.cache.setMany.mockClear();
  await launch();
  expect(
    services.cache.setMany.mock.calls.map(
      ([entries]) => Object.keys(entries).length,
    ),
  ).toEqual([2]);
  expect(services.cache.entries.size).toBe(sizes.length);
});

test('a record deleted while the phone was offline is gone after the next sync', async () => {
  const [kept, deleted] = songs(2);
  pages = {start: feedPage([kept, deleted], {cursor: 'a'})};
  await launch();
  pages = {a: feedPage([], {deletedIds: [deleted.id]})};
  expect((await launch()).items).toEqual([kept]);
  expect((await launch()).items).toEqual([kept]);
});

test('after a reset the old copy shows until the new one is whole', async () => {
  const [old, first, second] = [songs(2), songs(1), songs(1)];
  pages = {start: feedPage(old, {cursor: 'a'})};
  await launch();
  pages = {a: feedPage(first, {cursor: 'b', more: true, reset: true})};
  expect((await launch()).items).toEqual(old);
  pages = {b: feedPage(second)};
  expect((await launch()).items).toEqual([...first, ...second]);
  expect(services.cache.entries.size).toBe(2);
});

describe.each([
  ['chunk', /^songs\//],
  ['list of chunks', /^songs$/],
])('a %s', (_name, keys) => {
  test.each(['[{"id":', '[]', '{"format":1}', 'null', undefined])(
    'damaged to %j is fetched again, and saved anew',
    async damage => {
      const all = songs(3);
      pages = {start: feedPage(all)};
      await launch();
      const {entries} = services.cache;
      const damaged = [...entries.keys()].filter(key => keys.test(key));
      expect(damaged).toHaveLength(1);
      entries.set(damaged[0], damage);
      expect(await launch()).toMatchObject({items: all, error: null});
      pages = {};
      expect((await launch()).items).toEqual(all);
    },
  );
});

test('with storage full the songs still show, and are saved once there is room', async () => {
  const all = songs(3);
  pages = {start: feedPage(all), end: feedPage([])};
  services.cache.full = true;
  const store = createStore(services);
  expect((await sync(store)).items).toEqual(all);
  expect(store.getState().toast.latest.text.key).toBe('device.storageFull');

  services.cache.full = false;
  await sync(store);
  pages = {};
  expect((await launch()).items).toEqual(all);
});

test.each([
  [
    'a Wi-Fi sign-in page',
    {status: 200, data: '<html>Sign in</html>'},
    'offline',
  ],
  ['a silent server', 'silent', 'timeout'],
])('%s leaves the saved songs as they are', async (_name, failure, reach) => {
  const all = songs(3);
  pages = {start: feedPage(all)};
  await launch();
  const saved = new Map(services.cache.entries);
  services.backend.failure = failure;
  const store = createStore(services);
  expect((await sync(store)).items).toEqual(all);
  expect(store.getState().device.reach).toBe(reach);
  expect(services.cache.entries).toEqual(saved);
});
