import type {Song} from '../../core/songs/Song';
import type {ChartTest} from '../../core/songs/SongFilter';
import type {ApiError} from '../../features/api/ApiError';
import {
  selectChartTest,
  selectFilteredSongs,
  selectHasSongs,
} from '../../features/songs/SongSelectors';
import {useAppSelector} from '../../redux/hooks';
import useFeed from './useFeed';
import useToday from './useToday';

interface FilteredSongs {
  songs: readonly Song[];
  /** Tells the charts that the filters keep; undefined where they keep all. */
  keepsChart: ChartTest | undefined;
  /** No song is here yet, and some may still come. */
  loading: boolean;
  /** Why no song at all could be had. */
  error: ApiError | null;
}

/** The songs that pass the Songs tab's filters, in its order. */
const useFilteredSongs = (): FilteredSongs => {
  const {items, phase, whole, error} = useFeed('songs');
  const today = useToday();
  const none = !useAppSelector(selectHasSongs);
  return {
    songs: useAppSelector(state => selectFilteredSongs(state, today)),
    keepsChart: useAppSelector(selectChartTest),
    loading: none && (items.length > 0 || (!whole && phase !== 'settled')),
    error: none && !whole ? error : null,
  };
};

export default useFilteredSongs;
