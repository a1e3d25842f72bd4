import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {createMemoryStorage} from '../support/MemoryServices';
import {press, renderApp, restartApp, settle} from '../support/RenderApp';

test('the chosen theme is there after a restart', async () => {
  const services = await renderApp();
  await press('Me', 'tab');
  await press('Dark', 'radio');

  await restartApp(services);
  await press('Me', 'tab');
  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('a setting that could not be saved is told, and saved with the next', async () => {
  const {storage} = await renderApp();
  await press('Me', 'tab');
  storage.full = true;
  await press('Dark', 'radio');
  expect(screen.getByText(/Free some storage space/)).toBeOnTheScreen();

  storage.full = false;
  await press('Light', 'radio');
  expect(JSON.parse(storage.entries.get('appearance'))).toEqual({
    format: 1,
    state: {theme: 'light'},
  });
});

test('storage that cannot be read offers a restart and overwrites nothing', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('locked'));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {splash} = await renderApp({storage});
  logged.mockRestore();
  expect(splash.hide).toHaveBeenCalled();
  expect(storage.setMany).not.toHaveBeenCalled();

  await press('Restart');
  expect(screen.getByRole('tab', {name: 'Me'})).toBeOnTheScreen();
});

test('a sheet stands aside for a linked screen, and comes back', async () => {
  let openLink;
  await renderApp({
    links: {
      initial: async () => null,
      subscribe: listener => {
        openLink = listener;
      },
    },
  });
  const sheetShown = () => screen.UNSAFE_getByType(Modal).props.visible;
  await press('Me', 'tab');
  await press('Privacy');
  await act(async () => openLink('beatroam://song/gone'));
  expect(sheetShown()).toBe(false);
  await press('Back');
  expect(sheetShown()).toBe(true);
});

test('a reconnect syncs, although an answer still came in after the cut', async () => {
  const {backend, connectivity} = await renderApp();
  const [tell] = connectivity.subscribe.mock.lastCall;
  backend.delayMs = 500;
  await press('Songs', 'tab');
  act(() => tell(false));
  await settle(500);

  backend.requests.length = 0;
  act(() => tell(true));
  await settle(600);
  expect(backend.requests.map(({path}) => path)).toContain('/venues');
});
