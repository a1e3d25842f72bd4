import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import useBusy from '../../../Hooks/useBusy';
import useToast from '../../../Hooks/useToast';
import {SPACE} from '../../../styles/Theme';
import Button from '../../../UIElements/Button';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';
import Entering from '../../../UIElements/Entering';
import RoundButton from '../../../UIElements/RoundButton';
import type {Location} from '../useLocation';
import {RESTING, type MapLayout} from '../useMapLayout';

const ABOVE_SHEET = 48 + SPACE.between;

interface MapButtonsProps {
  layout: MapLayout;
  location: Location;
  /** The map has been moved off the point that distances run from. */
  strayed: boolean;
  onSearchArea: () => void;
}

const MapButtons = ({
  layout: {screen, inset, heights, sheetTop},
  location,
  strayed,
  onSearchArea,
}: MapButtonsProps) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [explaining, setExplaining] = useState(false);
  const highest = screen.height - heights[RESTING];
  const riding = useAnimatedStyle(() => ({
    transform: [{translateY: Math.max(sheetTop.get(), highest) - ABOVE_SHEET}],
  }));

  const [locating, handleLocate] = useBusy(async () => {
    const outcome = await location.follow();
    if (outcome === 'denied') {
      setExplaining(true);
    } else if (outcome === 'unavailable') {
      toast.show('danger', t('venues.location.noFix'));
    }
  });

  return (
    <>
      {strayed && (
        <View style={[styles.area, {top: inset.top + 4}]}>
          <Entering>
            <Button
              small
              icon="magnify"
              label={t('venues.search.thisArea')}
              onPress={onSearchArea}
            />
          </Entering>
        </View>
      )}
      {highest - ABOVE_SHEET >= inset.top && (
        <Animated.View style={[styles.locate, riding]}>
          <RoundButton
            large
            icon={
              location.outcome === 'denied'
                ? 'crosshairs-off'
                : 'crosshairs-gps'
            }
            label={t('venues.location.mine')}
            disabled={locating}
            onPress={handleLocate}
          />
        </Animated.View>
      )}
      {explaining && (
        <ConfirmSheet
          look="solid"
          question={t('venues.location.deniedTitle')}
          consequence={t('venues.location.deniedLine')}
          confirmLabel={t('common.openSettings')}
          onConfirm={() =>
            location.openSettings().then(() => setExplaining(false))
          }
          onClose={() => setExplaining(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  area: {position: 'absolute', alignSelf: 'center'},
  locate: {position: 'absolute', top: 0, right: SPACE.card},
});

export default MapButtons;
