import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {CaptureService} from '../CaptureService';

export const captureAdapter: CaptureService = {
  capture: view => captureRef(view, {format: 'png', result: 'tmpfile'}),
  // iOS gives a bare path and releases only that, so it is never rewritten.
  release: releaseCapture,
};
