import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TAP_ZOOM = 2.5;
const MAX_ZOOM = 6;

/** Keeps a zoomed picture's edges from being dragged into its frame. */
const within = (shift: number, length: number, zoom: number): number => {
  'worklet';
  const slack = (length * (1 - 1 / zoom)) / 2;
  return clamp(shift, -slack, slack);
};

interface ZoomableImageProps {
  uri: string;
  label: string;
}

/** Pinch or double-tap to read the small print on a photographed notice. */
const ZoomableImage = ({uri, label}: ZoomableImageProps) => {
  const frame = useSharedValue({width: 0, height: 0});
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({changeX, changeY}) => {
      const {width, height} = frame.get();
      x.set(within(x.get() + changeX / zoom.get(), width, zoom.get()));
      y.set(within(y.get() + changeY / zoom.get(), height, zoom.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      zoom.set(withTiming(zoom.get() > 1 ? 1 : TAP_ZOOM));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const motion = useAnimatedStyle(() => ({
    transform: [
      {scale: zoom.get()},
      {translateX: within(x.get(), frame.get().width, zoom.get())},
      {translateY: within(y.get(), frame.get().height, zoom.get())},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          frame.set({width: layout.width, height: layout.height})
        }
        style={styles.frame}>
        <Animated.View style={[styles.fill, motion]}>
          <Image
            source={{uri}}
            accessible
            accessibilityLabel={label}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});

export default ZoomableImage;
