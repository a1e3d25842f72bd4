import Geolocation from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';
import type {PositionResult, PositionService} from '../PositionService';

const NETWORK_FIX = {enableHighAccuracy: false, timeout: 4000};
const SATELLITE_FIX = {enableHighAccuracy: true, timeout: 8000};
const MAXIMUM_AGE_MS = 60_000;

const DENIED = 1;
const TIMED_OUT = 3;

Geolocation.setRNConfiguration({
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // On Android the library would ask again for a precise position at every
  // call after the player chose an approximate one.
  skipPermissionRequests: Platform.OS === 'android',
});

const askOnAndroid = async (): Promise<boolean> => {
  const {ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine} =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(coarse)) {
    return true;
  }
  const answers = await PermissionsAndroid.requestMultiple([fine, coarse]);
  return answers[coarse] === PermissionsAndroid.RESULTS.GRANTED;
};

const getFix = (options: typeof NETWORK_FIX): Promise<PositionResult> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords: {latitude: lat, longitude: lon}}) =>
        resolve({status: 'found', point: {lat, lon}}),
      ({code}) =>
        resolve(
          // On iOS the time limit also runs while the player reads the prompt.
          code === TIMED_OUT && AppState.currentState === 'inactive'
            ? getFix(options)
            : {status: code === DENIED ? 'denied' : 'unavailable'},
        ),
      {...options, maximumAge: MAXIMUM_AGE_MS},
    ),
  );

const locate = async (): Promise<PositionResult> => {
  if (Platform.OS === 'android' && !(await askOnAndroid())) {
    return {status: 'denied'};
  }
  // The network answers indoors, and satellites answer with no data plan.
  const result = await getFix(NETWORK_FIX);
  return result.status === 'unavailable' ? getFix(SATELLITE_FIX) : result;
};

export const positionAdapter: PositionService = {
  locate: () => locate().catch(() => ({status: 'unavailable'})),
};
