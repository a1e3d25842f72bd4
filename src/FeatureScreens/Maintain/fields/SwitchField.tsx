import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Label from '../../../UIElements/Label';
import Tappable from '../../../UIElements/Tappable';

const SLIDE = {
  transitionProperty: 'transform',
  transitionDuration: 160,
} as const;

interface SwitchFieldProps {
  label: string;
  hint: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, which the platform's own is too small to be. */
const SwitchField = ({label, hint, on, onChange}: SwitchFieldProps) => {
  const styles = useStyles();
  const moving = !useReducedMotion();
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!on)}
      style={styles.row}>
      <View style={styles.texts}>
        <Label variant="chip">{label}</Label>
        <Label variant="meta" muted>
          {hint}
        </Label>
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, on && styles.thumbOn, moving && SLIDE]}
        />
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(theme => ({
  row: {
    minHeight: SPACE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
  },
  texts: {flex: 1},
  track: {
    width: 50,
    padding: 4,
    borderRadius: 15,
    backgroundColor: theme.border,
  },
  trackOn: {backgroundColor: theme.accent.solid},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: theme.text3,
    transform: [{translateX: 0}],
  },
  thumbOn: {backgroundColor: theme.white, transform: [{translateX: 20}]},
}));

export default SwitchField;
