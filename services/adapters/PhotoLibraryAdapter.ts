import {
  CameraRoll,
  iosReadGalleryPermission,
  iosRequestReadWriteGalleryPermission,
  type CameraRollAuthorizationStatus,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import type {PhotoLibraryService} from '../PhotoLibraryService';

// From Android 10, adding a picture needs no permission.
const SCOPED_STORAGE_API = 29;

const allows = (status: CameraRollAuthorizationStatus): boolean =>
  status === 'granted' || status === 'limited';

export const photoLibraryAdapter: PhotoLibraryService = {
  // Android's picker needs no permission, so it has no refused state.
  isDenied: async () => {
    if (Platform.OS !== 'ios') {
      return false;
    }
    const status = await iosReadGalleryPermission('readWrite');
    return status !== 'not-determined' && !allows(status);
  },
  requestAccess: async () => {
    if (Platform.OS === 'android') {
      return (
        Platform.Version >= SCOPED_STORAGE_API ||
        (await PermissionsAndroid.request(
          PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
        )) === PermissionsAndroid.RESULTS.GRANTED
      );
    }
    // The library reads a saved picture back, and add-only access fails that.
    return allows(await iosRequestReadWriteGalleryPermission());
  },
  save: async uri => {
    await CameraRoll.saveAsset(uri, {type: 'photo'});
  },
};
