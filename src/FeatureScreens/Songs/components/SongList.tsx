import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useMemo, useState, type ReactElement} from 'react';
import type {Song} from '../../../../core/songs/Song';
import {newTest, type ChartTest} from '../../../../core/songs/SongFilter';
import {refreshAll} from '../../../../features/device/DeviceThunks';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import CardList from '../../../UIElements/CardList';
import SongCard from '../../../UIElements/songs/SongCard';
import DayDivider from './DayDivider';
import SongSyncNotice from './SongSyncNotice';

/** A song, or the day that those below it were added. */
type Row = Song | string;

interface SongListProps {
  songs: readonly Song[];
  /** The search that found them. */
  query: string;
  keepsChart: ChartTest | undefined;
  today: string;
  whenEmpty: ReactElement;
}

const NOTICE = <SongSyncNotice />;
// The list works out a place for every row it is given, however few it draws.
const FIRST_ROWS = 400;

const keyOf = (row: Row): string => (typeof row === 'string' ? row : row.id);
const typeOf = (row: Row): string => typeof row;

const withDays = (songs: readonly Song[]): Row[] =>
  songs.flatMap((song, at) =>
    song.addedAt && song.addedAt !== songs[at - 1]?.addedAt
      ? [song.addedAt, song]
      : [song],
  );

const SongList = ({
  songs,
  query,
  keepsChart,
  today,
  whenEmpty,
}: SongListProps) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {filter, sort} = useAppSelector(state => state.songFilter);

  const byDay = filter.onlyNew && sort === 'newest' && !query;
  const view = JSON.stringify([filter, sort, query]);
  const [reached, setReached] = useState({view, count: FIRST_ROWS});
  const count = reached.view === view ? reached.count : FIRST_ROWS;
  const rows = useMemo(() => {
    const first = songs.slice(0, count);
    return byDay ? withDays(first) : first;
  }, [byDay, count, songs]);
  const isNew = useMemo(() => newTest(today), [today]);

  const handleOpen = useCallback(
    (song: Song) => navigation.navigate('SongDetail', {songId: song.id}),
    [navigation],
  );

  const handleEndReached = (): void => {
    if (count < songs.length) {
      setReached({view, count: 2 * count});
    }
  };

  const renderRow = useCallback(
    (row: Row) =>
      typeof row === 'string' ? (
        <DayDivider day={row} today={today} />
      ) : (
        <SongCard
          song={row}
          keepsChart={keepsChart}
          isNew={isNew(row)}
          onPress={handleOpen}
        />
      ),
    [handleOpen, isNew, keepsChart, today],
  );

  return (
    <CardList
      testID="songs"
      items={rows}
      keyOf={keyOf}
      typeOf={typeOf}
      renderCard={renderRow}
      notice={NOTICE}
      whenEmpty={whenEmpty}
      resetKey={view}
      onEndReached={handleEndReached}
      onRefresh={() => dispatch(refreshAll())}
    />
  );
};

export default memo(SongList);
