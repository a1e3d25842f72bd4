import {useMemo} from 'react';
import type {Song} from '../../core/songs/Song';
import type {SongTest} from '../../core/songs/SongFilter';
import {searchSongs} from '../../core/songs/SongSearch';
import {useAppSelector} from '../../redux/hooks';
import useFeed from './useFeed';

/**
 * The songs that a query names, best first: none for a blank query, and null
 * while the songs are still being read or indexed.
 */
const useSongSearch = (query: string, accepts?: SongTest): Song[] | null => {
  useFeed('songs');
  const search = useAppSelector(state => state.songLibrary.search);
  return useMemo(
    () =>
      query.trim() ? search && searchSongs(search.index, query, accepts) : [],
    [accepts, query, search],
  );
};

export default useSongSearch;
