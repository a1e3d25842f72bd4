import memoize from 'lodash/memoize';
import {StyleSheet} from 'react-native';
import useTheme from '../Hooks/useTheme';
import type {Theme} from './Theme';

/** Makes the hook that gives a component its StyleSheet for the live theme. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): (() => Styles) => {
  const sheetFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
};
