import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {refreshAll} from '../../../features/device/DeviceThunks';
import {songFilterCleared} from '../../../features/songs/SongFilterSlice';
import {selectHasSongs} from '../../../features/songs/SongSelectors';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFilteredSongs from '../../Hooks/useFilteredSongs';
import type {Action} from '../Button';
import EmptyState from '../EmptyState';
import FailureView from '../FailureView';
import Skeleton from '../Skeleton';

interface NoSongsViewProps {
  /** The search cannot answer yet. */
  indexing: boolean;
  filtering: boolean;
}

/** Why the list is empty, and what to do about it. */
const NoSongsView = ({indexing, filtering}: NoSongsViewProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {loading, error} = useFilteredSongs();
  const hasSongs = useAppSelector(selectHasSongs);

  if (error) {
    return <FailureView error={error} onRetry={() => dispatch(refreshAll())} />;
  }
  if (loading || indexing) {
    return <Skeleton />;
  }
  const report: Action = {
    label: t('songs.reportMissing'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('ReportForm', {category: 'song'}),
  };
  const clear: Action = {
    label: t('common.clearFilters'),
    icon: 'filter-remove-outline',
    onPress: () => dispatch(songFilterCleared()),
  };
  return hasSongs ? (
    <EmptyState
      icon="magnify"
      title={t('songs.noMatchTitle')}
      line={t(filtering ? 'songs.noMatchFiltered' : 'songs.noMatchLine')}
      action={filtering ? clear : report}
    />
  ) : (
    <EmptyState
      icon="music-note-outline"
      title={t('songs.emptyTitle')}
      line={t('songs.emptyLine')}
      action={report}
    />
  );
};

export default NoSongsView;
