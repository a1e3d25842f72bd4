import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {createMemoryBackend} from '../support/MemoryBackend';
import {aGame} from '../support/Records';
import {press, renderApp, settle} from '../support/RenderApp';

const HOME = 'https://chunithm.example/';
const JAPAN = 'https://jp.chunithm.example/';
const GAMES = [
  aGame({portalUrl: HOME, extraPortals: [{label: 'Japan', url: JAPAN}]}),
  aGame({name: 'WACCA'}),
];

const webView = () => screen.queryByTestId('web-view');
const follow = async url => {
  fireEvent(webView(), 'follow', url);
  await settle();
};

const openScores = async () => {
  const services = await renderApp({
    backend: createMemoryBackend({games: GAMES}),
  });
  await press('Scores', 'tab');
  return services;
};

afterEach(() => jest.restoreAllMocks());

test('site data is erased at start, before opening and after closing, and never between', async () => {
  const {eraseSiteData} = (await openScores()).webView;
  expect(eraseSiteData).toHaveBeenCalledTimes(1);

  eraseSiteData.mockRejectedValueOnce(new Error('No WebView'));
  await press(/Main site/);
  expect(webView()).toBeNull();
  await press('Try again');
  expect(webView()).toHaveTextContent(HOME);

  await press('Tools', 'tab');
  await press('Scores', 'tab');
  await press(/^Switch portal/);
  await press('CHUNITHM · Japan', 'radio');
  expect(webView()).toHaveTextContent(JAPAN);
  expect(eraseSiteData).toHaveBeenCalledTimes(3);

  await press('Close and sign out');
  expect(eraseSiteData).toHaveBeenCalledTimes(4);
});

test('a start erases only when the app ended with the browser open', async () => {
  const services = await openScores();
  const {eraseSiteData} = services.webView;
  const erasesAtRestart = async () => {
    // A killed app does not get to erase.
    eraseSiteData.mockReturnValue(new Promise(() => {}));
    screen.unmount();
    eraseSiteData.mockReset().mockResolvedValue();
    await renderApp(services);
    return eraseSiteData.mock.calls.length > 0;
  };

  await press(/Main site/);
  expect(await erasesAtRestart()).toBe(true);
  await press('Scores', 'tab');
  await press(/Main site/);
  await press('Close and sign out');
  expect(await erasesAtRestart()).toBe(false);
});

test('only https loads, and the back button retraces it before closing', async () => {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  const pressBack = () =>
    act(async () => [...handlers].reverse().some(handler => handler()));
  jest.replaceProperty(Platform, 'OS', 'android');
  const {links} = await openScores();
  await press(/Main site/);

  await follow('http://news.example/today');
  await follow('https://chunithm.example@evil.example/');
  expect(screen.getByText(/Only secure/)).toBeOnTheScreen();
  expect(screen.getByText('news.example')).toBeOnTheScreen();
  await press('Open in your browser');
  expect(links.open).toHaveBeenCalledWith('https://news.example/today');

  await press('Tools', 'tab');
  await pressBack();
  await press('Scores', 'tab');
  await pressBack();
  expect(webView()).toHaveTextContent(HOME);
  await pressBack();
  expect(webView()).toBeNull();
});

test('a screenshot that is denied captures nothing, and one that fails leaves no file', async () => {
  const {photoLibrary, capture, links} = await openScores();
  await press(/Main site/);

  jest.spyOn(photoLibrary, 'requestAccess').mockResolvedValueOnce(false);
  await press('Save a screenshot');
  expect(
    screen.getByText('Allow photo access in Settings to save screenshots'),
  ).toBeOnTheScreen();
  expect(capture.capture).not.toHaveBeenCalled();
  expect(links.openSettings).not.toHaveBeenCalled();

  photoLibrary.save.mockRejectedValueOnce(new Error('No space'));
  await press('Save a screenshot');
  expect(screen.getByText(/Could not save the screenshot/)).toBeOnTheScreen();
  expect(capture.release).toHaveBeenCalledWith('file:///capture.png');
});
