import debounce from 'lodash/debounce';
import minBy from 'lodash/minBy';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Camera} from '../../core/venues/Camera';
import {distanceKm, wrapLongitude} from '../../core/venues/Geography';
import type {Point} from '../../core/venues/Venue';
import {selectOnline} from '../../features/device/DeviceSlice';
import {useAppSelector} from '../../redux/hooks';
import type {MapInset, MapStatus} from '../../services/MapService';
import useTheme from '../Hooks/useTheme';
import {useServices} from '../Providers/ServicesProvider';
import {pinLayers, toShape, type MapPin} from '../styles/MapPins';
import {SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Button from './Button';
import Icon from './Icon';
import Label from './Label';

const FLIGHT_MS = 700;
const REST_MS = 80;
const LONGEST_SILENCE_MS = 300;
const UNCOVERED: MapInset = {top: 0, bottom: 0};

interface PinMapContainerProps {
  /** The map flies to each new object, so keep it in state. */
  camera: Camera;
  pins: readonly MapPin[];
  inset?: MapInset;
  /** When the map comes to rest, and a few times a second while it moves. */
  onMove?: (camera: Camera, byHand: boolean) => void;
  /** `pin` is the nearest venue or cluster under the thumb, if there is one. */
  onPress?: (point: Point, pin: MapPin | undefined) => void;
  style?: StyleProp<ViewStyle>;
}

const onEarth = <Spot extends Point>(spot: Spot): Spot => ({
  ...spot,
  lon: wrapLongitude(spot.lon),
});

/** The map with pins on it, or the reason why there is none. */
const PinMapContainer = ({
  camera,
  pins,
  inset = UNCOVERED,
  onMove,
  onPress,
  style,
}: PinMapContainerProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const {map} = useServices();
  const still = useReducedMotion();
  const [status, setStatus] = useState<MapStatus>('ready');
  const [attempt, setAttempt] = useState(0);
  const shape = useMemo(() => toShape(pins, theme), [pins, theme]);

  // A fling goes on after the finger lifts, so a move is the player's from
  // their touch until the next flight.
  const touched = useRef(false);
  const [soon] = useState(() =>
    debounce((tell: () => void) => tell(), REST_MS, {
      maxWait: LONGEST_SILENCE_MS,
    }),
  );
  useEffect(() => {
    touched.current = false;
    return soon.cancel;
  }, [camera, soon]);

  const handleMove = (moved: Camera, byHand: boolean): void => {
    touched.current ||= byHand;
    soon(() => onMove?.(onEarth(moved), touched.current));
  };

  const handlePress = (point: Point, ids: string[]): void => {
    const under = pins.filter(
      ({id, kind}) =>
        ids.includes(id) && (kind === 'venue' || kind === 'cluster'),
    );
    onPress?.(
      onEarth(point),
      minBy(under, pin => distanceKm(point, pin)),
    );
  };

  const handleRetry = (): void => {
    setStatus('ready');
    setAttempt(attempt + 1);
  };

  const online = useAppSelector(selectOnline);
  const handleOnline = useEffectEvent(
    () => status === 'failed' && handleRetry(),
  );
  useEffect(() => {
    if (online) {
      handleOnline();
    }
  }, [online]);

  return (
    <View style={[styles.ground, style]}>
      <map.View
        key={attempt}
        camera={camera}
        flightMs={still ? 0 : FLIGHT_MS}
        inset={inset}
        dark={theme.dark}
        shape={shape}
        layers={pinLayers(theme)}
        onMove={handleMove}
        onPress={handlePress}
        onStatus={setStatus}
      />
      {status !== 'ready' && (
        <View style={[styles.notice, inset]}>
          <Icon name="map-marker-off-outline" size={28} />
          <Label variant="chip" muted centered>
            {t(`venues.map.${status}`)}
          </Label>
          {status === 'failed' && (
            <Button
              small
              look="plain"
              label={t('venues.map.reload')}
              onPress={handleRetry}
            />
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  ground: {flexGrow: 1, overflow: 'hidden', backgroundColor: theme.inset},
  notice: {
    position: 'absolute',
    // Clear of a floating button.
    left: SPACE.section + SPACE.touch,
    right: SPACE.section + SPACE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
}));

export default PinMapContainer;
