import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform, Text} from 'react-native';
import {WebView} from 'react-native-webview';
import NativeSiteData from '../../services/adapters/specs/NativeSiteData';
import {webViewAdapter} from '../../services/adapters/WebViewAdapter';

jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    reload = jest.fn();
    goBack = jest.fn();
    render = () => null;
  },
}));
jest.mock('../../services/adapters/specs/NativeSiteData', () => ({
  erase: jest.fn(),
}));

const HOME = 'https://portal.example/';
const RECORDS = 'https://portal.example/records';

const engine = () => screen.UNSAFE_getByType(WebView);

/** Sends an event as the library does. */
const emit = (name, nativeEvent = {}) => {
  const event = {nativeEvent, preventDefault: jest.fn()};
  act(() => {
    engine().props[name](event);
    if (name === 'onLoadStart') {
      engine().props.onNavigationStateChange(nativeEvent);
    }
  });
  return event;
};

const open = os => {
  jest.replaceProperty(Platform, 'OS', os);
  const props = {
    ref: createRef(),
    onRequest: jest.fn(() => false),
    onPageChange: jest.fn(),
  };
  render(
    <webViewAdapter.View
      {...props}
      startUrl={HOME}
      renderFailure={cause => <Text>{cause}</Text>}
    />,
  );
  return props;
};

afterEach(() => {
  jest.restoreAllMocks();
  NativeSiteData.erase.mockReset();
});

describe.each(['ios', 'android'])('on %s', os => {
  test('the view is private, and is given no script, header or shared jar', () => {
    open(os);
    expect(engine().props).toMatchObject({
      incognito: true,
      originWhitelist: ['*'],
      setSupportMultipleWindows: false,
    });
    expect(engine().props.source).toEqual({uri: HOME});
    expect(Object.keys(engine().props).join()).not.toMatch(
      /inject|onMessage|sharedCookies|profile|userAgent|onOpenWindow/i,
    );
  });

  test('home loads again in the same view, however often it is asked for', () => {
    const {ref} = open(os);
    const {instance} = engine();
    for (let visit = 0; visit < 3; visit++) {
      const {source} = engine().props;
      emit('onLoadStart', {url: RECORDS});
      act(() => ref.current.load(HOME));
      expect(engine().props.source).not.toEqual(source);
      expect(engine().props.source.uri).toBe(HOME);
    }
    expect(engine().instance).toBe(instance);
  });
});

test('Android waits for its cookies and storage to go, and tells a failure', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const erased = jest.fn();
  NativeSiteData.erase.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 50)),
  );
  webViewAdapter.eraseSiteData().then(erased);
  await jest.advanceTimersByTimeAsync(49);
  expect(erased).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(erased).toHaveBeenCalled();

  NativeSiteData.erase.mockRejectedValueOnce(new Error('No WebView'));
  await expect(webViewAdapter.eraseSiteData()).rejects.toThrow('No WebView');
});

test('iOS, whose private view writes nothing, has nothing to erase', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await webViewAdapter.eraseSiteData();
  expect(NativeSiteData.erase).not.toHaveBeenCalled();
});

test('a request counts as the whole page unless it is said to be a frame', () => {
  const {onRequest} = open('android');
  const ask = engine().props.onShouldStartLoadWithRequest;
  expect(ask({url: HOME})).toBe(false);
  ask({url: HOME, isTopFrame: false});
  expect(onRequest.mock.calls.map(([{topFrame}]) => topFrame)).toEqual([
    true,
    false,
  ]);
});

test('Android shows its own error page, and comes back from a lost renderer', () => {
  open('android');
  const {instance} = engine();
  emit('onLoadStart', {url: RECORDS});
  const error = emit('onError', {url: RECORDS, description: 'net::ERR'});
  expect(error.preventDefault).toHaveBeenCalled();
  expect(screen.queryByText('net::ERR')).toBeNull();

  emit('onRenderProcessGone');
  expect(engine().instance).not.toBe(instance);
  expect(engine().props.source).toEqual({uri: RECORDS});
});

test('Android, which stays blank on a bad certificate, is covered and can try again', () => {
  const {ref} = open('android');
  const description = 'SSL error: Hostname mismatch';
  const refuse = url => {
    act(() => engine().props.onNavigationStateChange({url}));
    emit('onError', {url, description});
    expect(screen.getByText(description)).toBeOnTheScreen();
  };
  const blank = engine().instance;
  refuse(HOME);
  act(() => ref.current.reload());
  const {instance} = engine();
  expect(instance).not.toBe(blank);
  emit('onLoadStart', {url: HOME});
  expect(screen.queryByText(description)).toBeNull();

  // A new view would sign the player out.
  refuse(RECORDS);
  act(() => ref.current.reload());
  expect(engine().props.source.uri).toBe(RECORDS);
  expect(engine().instance).toBe(instance);
});

test('iOS covers a failed load, and a reload tries that page and not the one before', () => {
  const {ref, onPageChange} = open('ios');
  emit('onLoadStart', {url: RECORDS});
  emit('onError', {url: HOME, canGoBack: false, description: 'Offline.'});
  expect(screen.getByText('Offline.')).toBeOnTheScreen();
  expect(onPageChange).toHaveBeenLastCalledWith({
    url: RECORDS,
    canGoBack: true,
    progress: 1,
  });

  act(() => ref.current.reload());
  expect(engine().props.source.uri).toBe(RECORDS);
  emit('onLoadStart', {url: RECORDS});
  expect(screen.queryByText('Offline.')).toBeNull();
});
