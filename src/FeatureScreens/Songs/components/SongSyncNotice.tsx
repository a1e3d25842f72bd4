import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {syncFeed} from '../../../../features/catalogue/CatalogueThunks';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import useFeed from '../../../Hooks/useFeed';
import {themedStyles} from '../../../styles/ThemedStyles';
import Banner from '../../../UIElements/Banner';
import Label from '../../../UIElements/Label';
import OfflineBanner from '../../../UIElements/OfflineBanner';
import RoundButton from '../../../UIElements/RoundButton';
import useSongWords from '../useSongWords';

const GROWTH = {transitionProperty: 'width', transitionDuration: 300} as const;

/** Says why the list may be short or old: a first sync, a cut one, or no network. */
const SongSyncNotice = () => {
  const {t, percent} = useSongWords();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const moving = !useReducedMotion();
  const {items, whole, progress, error} = useFeed('songs');
  const online = useAppSelector(state => state.device.reach === 'online');

  if (progress !== null && online) {
    const hundredths = Math.round(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('songs.downloading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={hundredths}
        style={styles.notice}>
        <View style={styles.words}>
          <Label variant="meta" muted>
            {t('songs.downloading')}
          </Label>
          <Label variant="meta">{percent(hundredths / 100)}</Label>
        </View>
        <View style={styles.track}>
          <Animated.View
            style={[styles.fill, {width: `${hundredths}%`}, moving && GROWTH]}
          />
        </View>
      </View>
    );
  }
  if (!items.length) {
    return null;
  }
  return error && online && !whole ? (
    <Banner tone="warning" text={t('songs.partial')} style={styles.notice}>
      <RoundButton
        look="bare"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => dispatch(syncFeed('songs'))}
      />
    </Banner>
  ) : (
    <OfflineBanner style={styles.notice} />
  );
};

const useStyles = themedStyles(theme => ({
  notice: {marginBottom: 10},
  words: {flexDirection: 'row', justifyContent: 'space-between', gap: 8},
  track: {marginTop: 6, borderRadius: 2, backgroundColor: theme.accent.border},
  fill: {height: 4, borderRadius: 2, backgroundColor: theme.accent.solid},
}));

export default memo(SongSyncNotice);
