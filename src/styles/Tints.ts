import memoize from 'lodash/memoize';
import {StyleSheet} from 'react-native';

// Each is registered once, so that a long list's rows share their styles.

export const inkOf = memoize(
  (color: string) => StyleSheet.create({ink: {color}}).ink,
);

export const tintOf = memoize(
  (backgroundColor: string, borderColor: string) =>
    StyleSheet.create({tint: {backgroundColor, borderColor}}).tint,
  (fill, border) => fill + border,
);
