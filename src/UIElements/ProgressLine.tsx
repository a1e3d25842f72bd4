import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import useFormats from '../Hooks/useFormats';
import {themedStyles} from '../styles/ThemedStyles';
import Label from './Label';

const GROWTH = {transitionProperty: 'width', transitionDuration: 300} as const;

interface ProgressLineProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

/** What is under way, its percentage, and a bar. */
const ProgressLine = ({label, fraction, style}: ProgressLineProps) => {
  const {percent} = useFormats();
  const styles = useStyles();
  const moving = !useReducedMotion();
  const hundredths = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={hundredths}
      style={style}>
      <View style={styles.words}>
        <Label variant="meta" muted>
          {label}
        </Label>
        <Label variant="meta">{percent(fraction)}</Label>
      </View>
      <View style={styles.track}>
        <Animated.View
          style={[styles.fill, {width: `${hundredths}%`}, moving && GROWTH]}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  words: {flexDirection: 'row', justifyContent: 'space-between', gap: 8},
  track: {marginTop: 6, borderRadius: 2, backgroundColor: theme.accent.border},
  fill: {height: 4, borderRadius: 2, backgroundColor: theme.accent.solid},
}));

export default ProgressLine;
