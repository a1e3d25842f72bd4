import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Platform} from 'react-native';
import {createPlaceSearch} from '../../core/venues/Places';
import NearestSheet from '../../src/FeatureScreens/Venues/components/NearestSheet';
import {RAISED} from '../../src/FeatureScreens/Venues/useMapLayout';
import {createMemoryBackend, feedPage, refusal} from '../support/MemoryBackend';
import {createMemoryServices} from '../support/MemoryServices';
import {aGame, aVenue} from '../support/Records';
import {press, renderApp, restartApp, settle} from '../support/RenderApp';

const PROMPT = 'Search a place to see nearby venues';
const OFFLINE = 'Offline – showing saved data';
const HERE = {lat: 35.6984, lon: 139.7731};
const ALWAYS = Array(7).fill([{open: '00:00', close: '00:00'}]);

const games = [
  aGame({id: 'chunithm'}),
  aGame({id: 'jubeat', name: 'jubeat'}),
  aGame({id: 'wacca', name: 'WACCA'}),
];
const akiba = aVenue({
  name: 'Akiba',
  address: '千代田区秋葉原1',
  machines: [{gameId: 'chunithm', count: 4}],
});
const namba = aVenue({
  name: 'Namba',
  region: 'Osaka',
  lat: 34.67,
  lon: 135.5,
  hours: ALWAYS,
  machines: [{gameId: 'jubeat', count: 2}],
});

const backendOf = (venues = [akiba, namba]) =>
  createMemoryBackend({
    games,
    venues,
    routes: {
      'GET /places': async ({params}) => ({
        status: 200,
        data: {items: (await createPlaceSearch(venues))(params.q)},
      }),
    },
  });
const answering = (result, afterMs = 0) => ({
  locate: jest.fn(
    () => new Promise(resolve => setTimeout(() => resolve(result), afterMs)),
  ),
});
const open = overrides => renderApp({backend: backendOf(), ...overrides});

const map = () => screen.getByTestId('map');
const listed = () =>
  screen.queryAllByTestId('venue-name').map(name => name.props.children);
const markers = () =>
  map()
    .props.shape.features.map(feature => feature.properties)
    .filter(pin => pin.badge);
const onMap = async (event, ...values) => {
  fireEvent(map(), event, ...values);
  await settle();
};
const type = async text => {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await settle(200);
  await settle();
};
const pickOsaka = async () => {
  await type('osaka');
  await press(/^Osaka/);
};
const returnToApp = async () => {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('active')),
  );
  await settle();
};

beforeEach(() => AppState.addEventListener.mockClear());

describe('location', () => {
  test('denied on a first run: a wide view, the prompt, and distances that follow a pan', async () => {
    await open({position: answering({status: 'denied'})});
    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
    const {camera} = map().props;
    expect(camera.zoom).toBeLessThan(4);
    expect(listed()).toEqual(['Namba', 'Akiba']);

    await onMap('move', {...HERE, zoom: 9}, true);
    expect(listed()).toEqual(['Akiba', 'Namba']);
    expect(map().props.camera).toBe(camera);
  });

  test('denied, a place searched, then a restart: the map opens on that place', async () => {
    const services = await open({position: answering({status: 'denied'})});
    await pickOsaka();
    expect(screen.queryByText(PROMPT)).toBeNull();

    await restartApp(services);
    expect(map().props.camera).toMatchObject({lat: 34.67, lon: 135.5});
    expect(screen.getByText('Near Osaka')).toBeOnTheScreen();
  });

  test('a denial is asked about again only after a visit to Settings', async () => {
    const {position, links} = await open({
      position: answering({status: 'denied'}),
    });
    await returnToApp();
    expect(position.locate).toHaveBeenCalledTimes(1);

    await press('My location');
    await press('Open Settings');
    expect(links.openSettings).toHaveBeenCalled();
    position.locate.mockResolvedValue({status: 'found', point: HERE});
    await returnToApp();
    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });

  test('allowed, but no fix comes: the prompt follows the wait', async () => {
    await open({position: answering({status: 'unavailable'}, 10_000)});
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await settle(10_000);
    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('the last position lists venues before any fix, and a late fix leaves a searched place alone', async () => {
    const services = await open();
    await restartApp({
      ...services,
      position: answering({status: 'found', point: HERE}, 5000),
    });
    expect(listed()).toEqual(['Akiba', 'Namba']);
    expect(screen.queryByText('Near you')).toBeNull();
    await pickOsaka();
    await settle(5000);
    expect(listed()).toEqual(['Namba', 'Akiba']);
  });

  test('a search and then My location move both map and list, and only the text is sent', async () => {
    const {backend} = await open();
    await pickOsaka();
    expect(map().props.camera.lon).toBe(135.5);
    expect(listed()).toEqual(['Namba', 'Akiba']);
    await press('Only Osaka', 'checkbox');
    expect(listed()).toEqual(['Namba']);

    await press('My location');
    expect(map().props.camera).toMatchObject(HERE);
    expect(listed()).toEqual(['Akiba', 'Namba']);
    expect(backend.requests).toContainEqual(
      expect.objectContaining({path: '/places', params: {q: 'osaka'}}),
    );
    expect(JSON.stringify(backend.requests)).not.toMatch(/35\.|139\./);
  });

  test('a pan away from the player moves the list only when asked', async () => {
    await open();
    // The app's own flight, on its way.
    await onMap('move', {lat: 35, lon: 137, zoom: 10}, false);
    expect(screen.queryByText('Search this area')).toBeNull();

    await onMap('move', {lat: 34.7, lon: 135.5, zoom: 10}, true);
    expect(listed()).toEqual(['Akiba', 'Namba']);
    await press('Search this area');
    expect(listed()).toEqual(['Namba', 'Akiba']);
  });
});

describe('filters', () => {
  test('Open now narrows markers and list, and filters that match nothing can be cleared', async () => {
    await open();
    await press('Open now', 'checkbox');
    expect(listed()).toEqual(['Namba']);
    expect(markers().map(pin => pin.id)).toEqual([namba.id]);
    await press('WACCA', 'checkbox');
    await press('Clear filters');
    expect(listed()).toEqual(['Akiba', 'Namba']);
  });

  test('a venue and a chosen game that were deleted meanwhile are gone after a sync', async () => {
    const services = await open();
    await press('WACCA', 'checkbox');
    const deleting = id => () => ({
      status: 200,
      data: feedPage([], {deletedIds: [id]}),
    });
    services.backend.routes['GET /games'] = deleting('wacca');
    services.backend.routes['GET /venues'] = deleting(akiba.id);
    await restartApp(services);
    expect(listed()).toEqual(['Namba']);
  });
});

describe('when something is missing', () => {
  test.each(['offline', 'silent'])(
    'places come from the saved venues while the server is %s',
    async failure => {
      const {backend} = await open();
      backend.failure = failure;
      await type('秋葉原');
      fireEvent(screen.getByRole('searchbox'), 'submitEditing');
      await settle(1500);
      await settle();
      expect(screen.getByText('Near Akiba')).toBeOnTheScreen();
    },
  );

  test('a silent server keeps the first letters waiting, and no later one', async () => {
    const {backend} = await open();
    backend.failure = 'silent';
    await type('秋');
    await settle(1500);
    await type('osa');
    expect(screen.getByRole('button', {name: /^Osaka/})).toBeOnTheScreen();
  });

  test('a silent server shows a skeleton for 15 s, then a retry', async () => {
    const backend = Object.assign(backendOf(), {failure: 'silent'});
    await open({backend});
    await settle(14_000);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await settle(1000);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();

    backend.failure = null;
    await press('Try again');
    expect(listed()).toEqual(['Akiba', 'Namba']);
  });

  test.each([
    ['unreachable', 'offline'],
    ['behind a gateway that answers for it', {status: 502, data: '<html>'}],
    ['without its database', refusal(503, 'The database is down.')],
  ])(
    'after the server was %s, the app catches up by itself',
    async (_name, failure) => {
      const services = await open();
      const {backend} = services;
      backend.failure = failure;
      await restartApp(services);
      backend.requests.length = 0;
      await settle(40_000);
      expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
      expect(backend.requests.length).toBeLessThan(5);

      backend.failure = null;
      backend.routes['GET /venues'] = () => ({
        status: 200,
        data: feedPage([], {deletedIds: [akiba.id]}),
      });
      await settle(31_000);
      expect(screen.queryByText(OFFLINE)).toBeNull();
      expect(listed()).toEqual(['Namba']);

      backend.requests.length = 0;
      await settle(11_000);
      expect(backend.requests).toEqual([]);
    },
  );

  test('an empty catalogue offers to report a venue', async () => {
    await open({backend: backendOf([])});
    expect(screen.getByText('No venues yet')).toBeOnTheScreen();
    expect(screen.getByText('Report a missing venue')).toBeOnTheScreen();
  });

  test.each([
    ['absent', /has no map/],
    ['failed', /map did not load/],
  ])('the list works when the map is %s', async (status, notice) => {
    await open();
    await onMap('status', status);
    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(listed()).toEqual(['Akiba', 'Namba']);
  });

  test('a map that failed offline is loaded again on reconnect', async () => {
    const {connectivity} = await open();
    const [[connected]] = connectivity.subscribe.mock.calls;
    act(() => connected(false));
    await onMap('status', 'failed');
    act(() => connected(true));
    await settle();
    expect(screen.queryByText(/map did not load/)).toBeNull();
  });

  test('a lapsed token loads the venues with no sign-in prompt', async () => {
    const services = createMemoryServices({backend: backendOf()});
    services.backend.routes['GET /me'] = () => refusal(401, 'Sign in again.');
    await services.token.write('lapsed');
    await renderApp(services);
    expect(listed()).toEqual(['Akiba', 'Namba']);
    expect(screen.queryByText(/sign in/i)).toBeNull();
  });
});

test('of twelve venues at one point, ten are listed by name and the last opens from the map', async () => {
  const names = [...'ABCDEFGHIJKL'].map(letter => `Floor ${letter}`);
  await open({backend: backendOf(names.map(name => aVenue({name})).reverse())});
  expect(listed()).toEqual(names.slice(0, 10));

  await onMap('press', HERE, [markers()[0].id]);
  expect(screen.getByText('12 venues here')).toBeOnTheScreen();
  await press(/Floor L/);
  expect(screen.getByRole('heading', {name: 'Floor L'})).toBeOnTheScreen();
});

test("Android's Back does not leave the app from a raised list", async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const backIsTaken = () => listen.mock.calls.some(([, handle]) => handle());
  await open();
  expect(backIsTaken()).toBe(false);
  // With no layout in Jest, the sheet cannot be dragged.
  act(() =>
    screen.UNSAFE_getByType(NearestSheet).props.layout.handleStop(RAISED),
  );
  expect(backIsTaken()).toBe(true);
  system.restore();
});

test('Venue Detail hands directions to the system, and says when the venue has gone', async () => {
  const {backend, links} = await open();
  await press(/Akiba/);
  links.open.mockRejectedValueOnce(new Error('No activity found'));
  await press('Directions');
  expect(links.open).toHaveBeenCalledWith(
    'https://maps.apple.com/?daddr=35.700000,139.770000',
  );
  expect(screen.getByText(/No maps app/)).toBeOnTheScreen();

  backend.routes['GET /venues'] = () => ({
    status: 200,
    data: feedPage([], {deletedIds: [akiba.id]}),
  });
  await returnToApp();
  await settle();
  expect(screen.getByText('This venue is no longer listed')).toBeOnTheScreen();
  await press('Open the map');
  expect(listed()).toEqual(['Namba']);
});
