import {useRef, useState, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 110,
} as const;

const DRAG_POINTS = 32;

interface TappableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: a button that sinks under the thumb. */
const Tappable = ({onPress, style, disabled, ...rest}: TappableProps) => {
  const [pressed, setPressed] = useState(false);
  const moving = !useReducedMotion();
  const downAt = useRef(NaN);

  // A control in a sheet travels with the thumb that drags it, and so is
  // still under it at the end.
  const handlePress = (event?: GestureResponderEvent): void => {
    const dragged =
      event && Math.abs(event.nativeEvent.pageY - downAt.current) > DRAG_POINTS;
    downAt.current = NaN;
    if (!dragged) {
      onPress();
    }
  };

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={({nativeEvent}) => {
        downAt.current = nativeEvent.pageY;
        setPressed(true);
      }}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        moving && TRANSITION,
        pressed && styles.dimmed,
        pressed && moving && styles.sunk,
        disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: {opacity: 0.85},
  sunk: {transform: [{scale: 0.97}]},
  disabled: {opacity: 0.5},
});

export default Tappable;
