import {useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import type {Song} from '../../../../core/songs/Song';
import {selectLatestSongs} from '../../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import useSongSearch from '../../../Hooks/useSongSearch';
import Skeleton from '../../../UIElements/Skeleton';
import SongCard from '../../../UIElements/songs/SongCard';
import RecordList, {type SearchedProps} from './RecordList';

const SongRecords = ({query, whenEmpty}: SearchedProps) => {
  const navigation = useNavigation();
  const latest = useAppSelector(selectLatestSongs);
  const found = useSongSearch(query);
  const songs = query ? found : latest;

  const handleOpen = useCallback(
    (song: Song) => navigation.navigate('SongEditor', {songId: song.id}),
    [navigation],
  );

  return (
    <RecordList
      query={query}
      whenEmpty={songs ? whenEmpty : <Skeleton />}
      items={songs ?? []}
      renderCard={song => <SongCard song={song} onPress={handleOpen} />}
    />
  );
};

export default memo(SongRecords);
