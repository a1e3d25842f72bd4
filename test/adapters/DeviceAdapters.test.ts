/** React Native as it starts on `os`, with these native modules under it. */
const start = (os, modules = {}) => {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, modules);
  return reactNative;
};

test.each([
  ['ios', {}],
  ['android', {isInternetReachable: false}],
])(
  'connectivity on %s follows the link, and probes no outside host',
  async (os, extra) => {
    const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
    const {DeviceEventEmitter} = start(os, {
      RNCNetInfo: {
        configure: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        getCurrentState: async () => ({type: 'unknown', isConnected: null}),
      },
    });
    const {
      connectivityAdapter,
    } = require('../../services/adapters/ConnectivityAdapter');
    const change = isConnected =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        isConnected,
        ...extra,
      });
    const listener = jest.fn();

    const unsubscribe = connectivityAdapter.subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(listener).toHaveBeenLastCalledWith(true);
    change(false);
    expect(listener).toHaveBeenLastCalledWith(false);
    change(true);
    unsubscribe();
    change(false);
    expect(listener).toHaveBeenLastCalledWith(true);
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('languages are read afresh each time, with their scripts', () => {
  const getLocales = jest
    .fn()
    .mockReturnValueOnce([{languageTag: 'zh-Hant-HK'}, {languageTag: 'en-HK'}])
    .mockReturnValueOnce([{languageTag: 'zh-TW'}]);
  start('android', {RNLocalize: {getLocales}});
  const {languageAdapter} = require('../../services/adapters/LanguageAdapter');
  expect(languageAdapter.preferredTags()).toEqual(['zh-Hant-HK', 'en-HK']);
  expect(languageAdapter.preferredTags()).toEqual(['zh-TW']);
});

test('links arrive cold and warm, and one that nothing opens rejects', async () => {
  const {Linking} = start('android');
  const {linkAdapter} = require('../../services/adapters/LinkAdapter');
  Linking.getInitialURL.mockResolvedValue('beatroam://venue/a');
  expect(await linkAdapter.initial()).toBe('beatroam://venue/a');

  const [listener, remove] = [jest.fn(), jest.fn()];
  Linking.addEventListener.mockImplementation((_event, tell) => {
    tell({url: 'beatroam://song/b'});
    return {remove};
  });
  linkAdapter.subscribe(listener)();
  expect(listener.mock.calls).toEqual([['beatroam://song/b']]);
  expect(remove).toHaveBeenCalled();

  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(linkAdapter.open('geo:0,0')).rejects.toThrow('No Activity');
});

describe('the alarm is three pulses', () => {
  const sound = os => {
    jest.dontMock('react-native/Libraries/Vibration/Vibration');
    const motor = {vibrate: jest.fn(), vibrateByPattern: jest.fn()};
    start(os, {Vibration: motor});
    require('../../services/adapters/VibrationAdapter').vibrationAdapter.alarm();
    jest.advanceTimersByTime(60_000);
    return motor;
  };

  test('on iOS', () => {
    expect(sound('ios').vibrate).toHaveBeenCalledTimes(3);
  });

  test('on Android', () => {
    const once = -1;
    expect(sound('android').vibrateByPattern.mock.calls).toEqual([
      [[0, 600, 300, 600, 300, 600], once],
    ]);
  });
});

test('the splash fades out', () => {
  const hide = jest.fn(async () => {});
  start('ios', {RNBootSplash: {hide}});
  require('../../services/adapters/SplashAdapter').splashAdapter.hide();
  expect(hide.mock.calls).toEqual([[true]]);
});
