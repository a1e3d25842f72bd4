import {useState, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

const STAGGER_MS = 40;
const FIRST_ROWS = 8;

const RISE: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: {opacity: 0, transform: [{translateY: 14}]},
    to: {opacity: 1, transform: [{translateY: 0}]},
  }),
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
};

interface EnteringProps {
  /** The place in its list. Only the first rows move, one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const Entering = ({index = 0, style, children}: EnteringProps) => {
  // A recycled row gets another index, and must not enter again.
  const [place] = useState(index);
  const moving = !useReducedMotion() && place < FIRST_ROWS;
  return (
    <Animated.View
      style={[style, moving && {...RISE, animationDelay: place * STAGGER_MS}]}>
      {children}
    </Animated.View>
  );
};

export default Entering;
