import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {toastLeft, type Toast} from '../../features/toast/ToastSlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import useSay from '../Hooks/useSay';
import {SPACE} from '../styles/Theme';
import Banner from './Banner';

const STAY_MS = 2500;
// A failure says what to do next, which takes longer to read.
const FAILURE_STAY_MS = 4500;
const LEAVE_MS = 200;
const ABOVE_SCREEN = -180;

const DroppingToast = ({tone, text}: Toast) => {
  const dispatch = useAppDispatch();
  const words = useSay()(text);
  const {top} = useSafeAreaInsets();
  const offset = useSharedValue(ABOVE_SCREEN);
  const motion = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(words);
    offset.set(withSpring(0, {duration: 400, dampingRatio: 0.7}));
    const stay = tone === 'danger' ? FAILURE_STAY_MS : STAY_MS;
    const timers = [
      setTimeout(
        () => offset.set(withTiming(ABOVE_SCREEN, {duration: LEAVE_MS})),
        stay,
      ),
      setTimeout(() => dispatch(toastLeft()), stay + LEAVE_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [dispatch, offset, tone, words]);

  return (
    <Animated.View style={[styles.toast, {top: top + SPACE.between}, motion]}>
      <Banner tone={tone} text={words} />
    </Animated.View>
  );
};

const ToastHost = () => {
  const {latest, count} = useAppSelector(state => state.toast);
  return latest && <DroppingToast key={count} {...latest} />;
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    pointerEvents: 'none',
  },
});

export default ToastHost;
