import {
  CameraRoll,
  iosReadGalleryPermission,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {captureAdapter} from '../../services/adapters/CaptureAdapter';
import {photoLibraryAdapter} from '../../services/adapters/PhotoLibraryAdapter';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
  iosReadGalleryPermission: jest.fn(),
  iosRequestReadWriteGalleryPermission: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ['not-determined', 'granted', false, true],
  ['not-determined', 'denied', false, false],
  ['granted', 'granted', false, true],
  ['limited', 'limited', false, true],
  ['denied', 'denied', true, false],
  ['blocked', 'blocked', true, false],
  ['unavailable', 'unavailable', true, false],
])('iOS at %s, answering %s', async (status, answer, denied, allowed) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  iosReadGalleryPermission.mockResolvedValue(status);
  iosRequestReadWriteGalleryPermission.mockResolvedValue(answer);

  expect(await photoLibraryAdapter.isDenied()).toBe(denied);
  expect(iosRequestReadWriteGalleryPermission).not.toHaveBeenCalled();
  expect(await photoLibraryAdapter.requestAccess()).toBe(allowed);
});

test.each([
  [28, 'granted', true],
  [28, 'denied', false],
  [24, 'never_ask_again', false],
  [29, null, true],
])('Android API %i, answering %s', async (api, answer, allowed) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(api);
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue(answer);

  expect(await photoLibraryAdapter.isDenied()).toBe(false);
  expect(await photoLibraryAdapter.requestAccess()).toBe(allowed);
  expect(request.mock.calls).toEqual(
    answer ? [['android.permission.WRITE_EXTERNAL_STORAGE']] : [],
  );
  // It throws on Android.
  expect(iosReadGalleryPermission).not.toHaveBeenCalled();
});

test.each(['/tmp/ReactNative/a.png', 'file:///cache/a.png'])(
  'the capture %s is saved to no album, and released under the same name',
  async file => {
    captureRef.mockResolvedValue(file);
    const uri = await captureAdapter.capture({});
    await photoLibraryAdapter.save(uri);
    captureAdapter.release(uri);
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(file, {type: 'photo'});
    expect(releaseCapture).toHaveBeenCalledWith(file);
  },
);
