import type {ReactNode} from 'react';
import {View} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {themedStyles} from '../styles/ThemedStyles';
import Label from './Label';

export interface FieldFrameProps {
  label: string;
  /** A counter or unit at the right of the label. */
  aside?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label, hint and error round any input. */
const FieldFrame = ({label, aside, hint, error, children}: FieldFrameProps) => {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <View style={styles.dot} />
        <Label variant="chip" muted style={styles.label}>
          {label}
        </Label>
        {!!aside && (
          <Label variant="meta" color={theme.text3} style={styles.aside}>
            {aside}
          </Label>
        )}
      </View>
      {children}
      {error ? (
        <Label
          variant="meta"
          role="alert"
          aria-live="polite"
          color={theme.danger.text}>
          {error}
        </Label>
      ) : (
        !!hint && (
          <Label variant="meta" color={theme.text3}>
            {hint}
          </Label>
        )
      )}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  field: {gap: 8},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.accent.solid,
  },
  label: {flexGrow: 1},
  aside: {flexShrink: 0},
}));

export default FieldFrame;
