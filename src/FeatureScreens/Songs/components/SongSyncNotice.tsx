import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {syncFeed} from '../../../../features/catalogue/CatalogueThunks';
import {selectOnline} from '../../../../features/device/DeviceSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import useFeed from '../../../Hooks/useFeed';
import Banner from '../../../UIElements/Banner';
import OfflineBanner from '../../../UIElements/OfflineBanner';
import ProgressLine from '../../../UIElements/ProgressLine';
import RoundButton from '../../../UIElements/RoundButton';

/** Says why the list may be short or old: a first sync, a cut one, or no network. */
const SongSyncNotice = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {items, whole, progress, error} = useFeed('songs');
  const online = useAppSelector(selectOnline);

  if (progress !== null && online) {
    return (
      <ProgressLine
        label={t('songs.downloading')}
        fraction={progress}
        style={styles.notice}
      />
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

const styles = StyleSheet.create({notice: {marginBottom: 10}});

export default memo(SongSyncNotice);
