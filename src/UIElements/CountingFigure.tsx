import {useEffect, useState, type ComponentProps} from 'react';
import {
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useTheme from '../Hooks/useTheme';
import Label from './Label';

const COUNT_MS = 280;

interface CountingFigureProps extends ComponentProps<typeof Label> {
  /** A whole number. Give a decimal in its smallest unit, with a `format`. */
  value: number;
  format?: (value: number) => string;
}

/** A big accent figure that counts from each value to the next. */
const CountingFigure = ({
  value,
  format = String,
  ...rest
}: CountingFigureProps) => {
  const {accent} = useTheme();
  const moving = !useReducedMotion();
  const [passing, setPassing] = useState(value);
  const count = useSharedValue(value);

  useEffect(() => {
    count.set(withTiming(value, {duration: COUNT_MS}));
  }, [count, value]);

  useAnimatedReaction(
    () => Math.round(count.get()),
    (whole, before) => {
      if (before !== null && whole !== before) {
        scheduleOnRN(setPassing, whole);
      }
    },
  );

  return (
    <Label variant="heroFigure" color={accent.text} centered {...rest}>
      {format(moving ? passing : value)}
    </Label>
  );
};

export default CountingFigure;
