import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {act, render, screen} from '@testing-library/react-native';
import {createMapAdapter} from '../../services/adapters/MapAdapter';
import {pinLayers, toShape} from '../../src/styles/MapPins';
import {DARK_THEME} from '../../src/styles/Theme';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  SymbolLayer: 'SymbolLayer',
  StyleURL: {Dark: 'dark', Light: 'light'},
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
}));

const propsOf = type => screen.UNSAFE_getAllByType(type)[0].props;

const show = async token => {
  const {View} = createMapAdapter(token);
  const setCamera = jest.fn();
  const props = {
    camera: {lat: 35, lon: 139, zoom: 14},
    flightMs: 700,
    inset: {top: 100, bottom: 300},
    dark: true,
    shape: toShape([{id: 'v', kind: 'venue', lat: 35, lon: 139}], DARK_THEME),
    layers: pinLayers(DARK_THEME),
    onMove: jest.fn(),
    onPress: jest.fn(),
    onStatus: jest.fn(),
  };
  render(<View {...props} />, {createNodeMock: () => ({setCamera})});
  await act(async () => {});
  const update = change => screen.rerender(<View {...props} {...change} />);
  return {...props, setCamera, update};
};

beforeEach(jest.clearAllMocks);

test('with no token, Mapbox is never touched', async () => {
  const {onStatus} = await show('');
  expect(onStatus).toHaveBeenCalledWith('absent');
  expect(screen.toJSON()).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('the map mounts only once the token is set and telemetry is off', async () => {
  let accept;
  setAccessToken.mockReturnValueOnce(new Promise(done => (accept = done)));
  await show('pk.token');
  expect(screen.toJSON()).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();

  await act(async () => accept());
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  const {logoPosition, attributionPosition} = propsOf('MapView');
  expect(logoPosition.bottom).toBeGreaterThan(300);
  expect(attributionPosition.bottom).toBeGreaterThan(300);
  expect(propsOf('CircleLayer').style.circleRadius).toEqual(['get', 'halo']);
});

test('only a new camera flies, with longitude first', async () => {
  const {setCamera, update} = await show('pk.token');
  setCamera.mockClear();
  update({inset: {top: 100, bottom: 60}});
  expect(setCamera).not.toHaveBeenCalled();

  update({camera: {lat: 34, lon: 135, zoom: 9}});
  expect(setCamera.mock.calls).toMatchObject([
    [
      {
        centerCoordinate: [135, 34],
        zoomLevel: 9,
        padding: {paddingBottom: 300},
      },
    ],
  ]);
});

test('moves and presses come back as latitude and longitude', async () => {
  const {onMove, onPress, shape} = await show('pk.token');
  propsOf('MapView').onCameraChanged({
    properties: {center: [135, 34], zoom: 9},
    gestures: {isGestureActive: true},
  });
  propsOf('MapView').onPress({geometry: {coordinates: [135, 34]}});
  propsOf('ShapeSource').onPress({
    coordinates: {latitude: 35, longitude: 139},
    features: shape.features,
  });
  expect(onMove).toHaveBeenCalledWith({lat: 34, lon: 135, zoom: 9}, true);
  expect(onPress.mock.calls).toEqual([
    [{lat: 34, lon: 135}, []],
    [{lat: 35, lon: 139}, ['v']],
  ]);
});

test('a double tap is a move by hand, and the next flight is not', async () => {
  const {onMove, update} = await show('pk.token');
  const move = () =>
    propsOf('MapView').onCameraChanged({
      properties: {center: [135, 34], zoom: 9},
      gestures: {isGestureActive: false},
    });
  propsOf('MapView').onTouchStart();
  move();
  update({camera: {lat: 34, lon: 135, zoom: 9}});
  move();
  expect(onMove.mock.calls.map(([, byHand]) => byHand)).toEqual([true, false]);
});

test('a loading error counts only until the map has loaded', async () => {
  const {onStatus} = await show('pk.token');
  propsOf('MapView').onMapLoadingError();
  propsOf('MapView').onDidFinishLoadingMap();
  propsOf('MapView').onMapLoadingError();
  expect(onStatus.mock.calls).toEqual([['failed'], ['ready']]);
});
