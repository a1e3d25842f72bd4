import type {ViewStyle} from 'react-native';
import {RADIUS, type Theme} from './Theme';

/** The inset box of every field, whether it is typed in or opens a sheet. */
export const inputBox = (
  theme: Theme,
): Record<'box' | 'invalid', ViewStyle> => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.inset,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
  },
  invalid: {borderColor: theme.danger.solid},
});
