import {useTranslation} from 'react-i18next';
import {selectSongsById} from '../../../features/catalogue/CatalogueSelectors';
import {refreshAll} from '../../../features/device/DeviceThunks';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFeed from '../../Hooks/useFeed';
import type {ScreenProps} from '../../Navigators/Routes';
import EmptyState from '../../UIElements/EmptyState';
import FailureView from '../../UIElements/FailureView';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import PushedHeader from '../../UIElements/PushedHeader';
import Skeleton from '../../UIElements/Skeleton';
import SongView from './components/SongView';

const SongDetailScreen = ({route, navigation}: ScreenProps<'SongDetail'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {phase, error} = useFeed('songs');
  const song = useAppSelector(selectSongsById).get(route.params.songId);

  if (song) {
    return <SongView song={song} />;
  }
  const whyMissing = error ? (
    <FailureView error={error} onRetry={() => dispatch(refreshAll())} />
  ) : (
    <EmptyState
      icon="music-note-off-outline"
      title={t('songs.goneTitle')}
      line={t('songs.goneLine')}
      action={{
        label: t('songs.browse'),
        onPress: () => navigation.popTo('Tabs', {screen: 'Songs'}),
      }}
    />
  );
  return (
    <Page>
      <PushedHeader title={t('songs.song')} />
      <PageScroll>{phase === 'settled' ? whyMissing : <Skeleton />}</PageScroll>
    </Page>
  );
};

export default SongDetailScreen;
