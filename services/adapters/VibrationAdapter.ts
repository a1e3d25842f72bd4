import {Platform, Vibration} from 'react-native';
import type {VibrationService} from '../VibrationService';

// Three pulses. Android takes waits and lengths in turn. An iOS pulse has a
// fixed length, so it takes only the wait before each.
const ANDROID_ALARM = [0, 600, 300, 600, 300, 600];
const IOS_ALARM = [0, 900, 900];

export const vibrationAdapter: VibrationService = {
  alarm: () =>
    Vibration.vibrate(Platform.OS === 'android' ? ANDROID_ALARM : IOS_ALARM),
};
