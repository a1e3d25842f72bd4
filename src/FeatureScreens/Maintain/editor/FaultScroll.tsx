import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SPACE} from '../../../styles/Theme';
import PageScroll from '../../../UIElements/PageScroll';

const FaultySpots = createContext(new Set<View>());

interface FaultSpotProps {
  faulty: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Marks a field, so that the FaultScroll round it can find it. */
export const FaultSpot = ({faulty, ...rest}: FaultSpotProps) => {
  const spots = useContext(FaultySpots);
  const spot = useRef<View>(null);

  useEffect(() => {
    const view = spot.current;
    if (faulty && view) {
      spots.add(view);
      return () => {
        spots.delete(view);
      };
    }
  }, [faulty, spots]);

  return <View ref={spot} collapsable={false} {...rest} />;
};

interface FaultScrollProps {
  submitCount: number;
  submitting: boolean;
  children: ReactNode;
}

/** A form's body, which brings its first error into view after each try to save. */
const FaultScroll = ({submitCount, submitting, children}: FaultScrollProps) => {
  const animated = !useReducedMotion();
  const [spots] = useState(() => new Set<View>());
  const scroll = useRef<ScrollView>(null);
  const body = useRef<View>(null);

  useEffect(() => {
    const frame = body.current;
    if (submitting || !frame) {
      return;
    }
    let first = Infinity;
    for (const spot of spots) {
      spot.measureLayout(frame, (_left, top) => {
        first = Math.min(first, top);
        scroll.current?.scrollTo({
          y: Math.max(0, first - SPACE.touch),
          animated,
        });
      });
    }
  }, [animated, spots, submitCount, submitting]);

  return (
    <PageScroll ref={scroll}>
      <View
        ref={body}
        collapsable={false}
        style={[styles.body, submitting && styles.held]}>
        <FaultySpots value={spots}>{children}</FaultySpots>
      </View>
    </PageScroll>
  );
};

const styles = StyleSheet.create({
  body: {gap: SPACE.section},
  held: {pointerEvents: 'none'},
});

export default FaultScroll;
