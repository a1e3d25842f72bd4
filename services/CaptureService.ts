import type {View} from 'react-native';

export interface CaptureService {
  /** Draws the view to a temporary file, which `release` removes. */
  capture(view: View): Promise<string>;
  release(uri: string): void;
}
