import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Size} from '../../../core/venues/Camera';
import type {MapInset} from '../../../services/MapService';

/** The sheet's stops. */
export const [LOWERED, RESTING, RAISED] = [0, 1, 2];

export const SHEET_HEADER = 60;
const RESTING_SHARE = 0.43;
const RESTING_ON_MESSAGE = SHEET_HEADER + 260;
const LIKELY_BAR = 114;
// Keeps a framed marker off the edges.
const MARGIN = 28;

export interface MapLayout {
  screen: Size;
  /** The screen measures nothing behind another, which the sheet cannot bear. */
  hidden: boolean;
  /** The part of the map into which venues are framed. */
  stage: Size;
  inset: MapInset;
  /** The sheet's height at each stop. */
  heights: number[];
  stop: number;
  /** How far down the screen the sheet starts, at every frame. */
  sheetTop: SharedValue<number>;
  handleStop: (stop: number) => void;
  handleScreenLayout: (event: LayoutChangeEvent) => void;
  handleBarLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Shares the screen between the search bar, the map and the sheet. A sheet with
 * a message in place of rows rests high enough to show the message's button.
 */
const useMapLayout = (showsMessage: boolean): MapLayout => {
  const navigation = useNavigation();
  const [screen, setScreen] = useState<Size>(useSafeAreaFrame());
  const [hidden, setHidden] = useState(false);
  const [top, setTop] = useState(LIKELY_BAR);
  const [stop, setStop] = useState(RESTING);
  const sheetTop = useSharedValue(0);

  const raised = Math.max(screen.height - top - 4, SHEET_HEADER + 2);
  const resting = Math.min(
    Math.round(
      Math.max(
        screen.height * RESTING_SHARE,
        showsMessage ? RESTING_ON_MESSAGE : 0,
      ),
    ),
    raised - 1,
  );
  const width = Math.max(screen.width - 2 * MARGIN, MARGIN);
  const height = Math.max(screen.height - top - resting - 2 * MARGIN, MARGIN);

  return {
    screen,
    hidden,
    stage: useMemo(() => ({width, height}), [width, height]),
    inset: {top, bottom: stop === LOWERED ? SHEET_HEADER : resting},
    heights: useMemo(() => [SHEET_HEADER, resting, raised], [resting, raised]),
    stop,
    sheetTop,
    handleStop: reached => navigation.isFocused() && setStop(reached),
    handleScreenLayout: ({nativeEvent: {layout}}) => {
      setHidden(layout.height === 0);
      if (layout.height > 0) {
        setScreen(layout);
      }
    },
    handleBarLayout: ({nativeEvent: {layout}}) =>
      layout.height > 0 && setTop(layout.height),
  };
};

export default useMapLayout;
