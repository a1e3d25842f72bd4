import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {saveScreenshot} from '../../features/screenshots/ScreenshotThunks';
import {useAppDispatch} from '../../redux/hooks';
import useBusy from '../Hooks/useBusy';
import {SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import RoundButton from './RoundButton';

/** The room that scrolling content leaves at its end to clear the button. */
export const SCREENSHOT_CLEARANCE = 48 + 2 * SPACE.between;

interface ScreenshotFrameProps {
  /** Pinned at the foot. The button floats above it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Floats the screenshot button beside what it captures, so it is never in the picture. */
const ScreenshotFrame = ({footer, children}: ScreenshotFrameProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {bottom} = useSafeAreaInsets();
  const subject = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const brightness = useSharedValue(0);
  const flash = useAnimatedStyle(() => ({opacity: brightness.get()}));

  const handleShutter = (): void =>
    brightness.set(
      withSequence(
        withTiming(0.7, {duration: 60}),
        withTiming(0, {duration: 280}),
      ),
    );
  const [saving, handlePress] = useBusy(
    () =>
      subject.current &&
      dispatch(saveScreenshot(subject.current, handleShutter)),
  );

  return (
    <View style={styles.frame}>
      <View ref={subject} collapsable={false} style={styles.subject}>
        <View style={styles.frame}>{children}</View>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </View>
      </View>
      <RoundButton
        large
        icon="camera-outline"
        label={t('scores.screenshot')}
        disabled={saving}
        onPress={handlePress}
        style={[
          styles.button,
          {bottom: (footerHeight || bottom) + SPACE.between},
        ]}
      />
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.flash, flash]}
      />
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  frame: {flex: 1},
  subject: {flex: 1, backgroundColor: theme.page},
  // A firm edge, since a portal's page may be any colour.
  button: {position: 'absolute', right: SPACE.gutter, borderColor: theme.text3},
  flash: {backgroundColor: theme.white, pointerEvents: 'none'},
}));

export default ScreenshotFrame;
