jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FIX = {coords: {latitude: 35.7, longitude: 139.8}};
const FOUND = {status: 'found', point: {lat: 35.7, lon: 139.8}};
const [DENIED, UNAVAILABLE, TIMED_OUT] = [{code: 1}, {code: 2}, {code: 3}];

/** Starts the adapter on a phone whose library gives these answers in turn. */
const start = (os, ...answers) => {
  jest.resetModules();
  const {AppState, PermissionsAndroid, Platform} = require('react-native');
  const library = require('@react-native-community/geolocation');
  Platform.OS = os;
  library.getCurrentPosition.mockImplementation((succeed, fail) => {
    const {appState = 'active', ...answer} = answers.shift();
    AppState.currentState = appState;
    (answer.coords ? succeed : fail)(answer);
  });
  return {
    ...require('../../services/adapters/PositionAdapter').positionAdapter,
    configuration: library.setRNConfiguration.mock.calls[0][0],
    tries: () => library.getCurrentPosition.mock.calls.map(call => call[2]),
    check: jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true),
    request: jest.spyOn(PermissionsAndroid, 'requestMultiple'),
  };
};

describe.each(['ios', 'android'])('on %s', os => {
  test('satellites are tried only when the network gives no fix', async () => {
    const phone = start(os, FIX, TIMED_OUT, FIX);
    expect(await phone.locate()).toEqual(FOUND);
    expect(await phone.locate()).toEqual(FOUND);
    expect(phone.tries().map(options => options.enableHighAccuracy)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('it gives up in 12 seconds, and takes no stale fix', async () => {
    const phone = start(os, UNAVAILABLE, TIMED_OUT);
    expect(await phone.locate()).toEqual({status: 'unavailable'});
    expect(phone.tries()).toMatchObject([
      {timeout: 4000, maximumAge: 60000},
      {timeout: 8000, maximumAge: 60000},
    ]);
  });
});

test('iOS asks for use in the app only, and waits for a slow reader of the prompt', async () => {
  const reading = {...TIMED_OUT, appState: 'inactive'};
  const phone = start('ios', reading, reading, reading, FIX, DENIED);
  expect(phone.configuration).toMatchObject({
    authorizationLevel: 'whenInUse',
    skipPermissionRequests: false,
  });
  expect(await phone.locate()).toEqual(FOUND);
  expect(await phone.locate()).toEqual({status: 'denied'});
});

test('Android accepts an approximate position, and does not ask again', async () => {
  const phone = start('android', FIX, FIX);
  phone.check.mockResolvedValueOnce(false);
  phone.request.mockResolvedValue({[FINE]: 'denied', [COARSE]: 'granted'});
  expect(await phone.locate()).toEqual(FOUND);
  expect(await phone.locate()).toEqual(FOUND);
  expect(phone.request.mock.calls).toEqual([[[FINE, COARSE]]]);
  expect(phone.configuration.skipPermissionRequests).toBe(true);
});

test.each(['denied', 'never_ask_again'])(
  "Android's %s is a denial",
  async answer => {
    const phone = start('android');
    phone.check.mockResolvedValue(false);
    phone.request.mockResolvedValue({[FINE]: answer, [COARSE]: answer});
    expect(await phone.locate()).toEqual({status: 'denied'});
    expect(phone.tries()).toEqual([]);
  },
);

test('a prompt that Android cannot show does not reject', async () => {
  const phone = start('android');
  phone.check.mockResolvedValue(false);
  phone.request.mockRejectedValue({code: 'E_INVALID_ACTIVITY'});
  expect(await phone.locate()).toEqual({status: 'unavailable'});
});
