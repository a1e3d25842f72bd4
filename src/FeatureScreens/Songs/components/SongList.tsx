import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import type {Song} from '../../../../core/songs/Song';
import {newTest, type ChartTest} from '../../../../core/songs/SongFilter';
import {refreshAll} from '../../../../features/device/DeviceThunks';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import usePullToRefresh from '../../../Hooks/usePullToRefresh';
import {SPACE} from '../../../styles/Theme';
import Entering from '../../../UIElements/Entering';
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
// A row that outlives a new search must not hold the list away from its top.
const UNANCHORED = {disabled: true};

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
  const refreshControl = usePullToRefresh(() => dispatch(refreshAll()));
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter, sort, query]);

  const byDay = filter.onlyNew && sort === 'newest' && !query;
  const rows = useMemo(() => (byDay ? withDays(songs) : songs), [byDay, songs]);
  const isNew = useMemo(() => newTest(today), [today]);

  const handleOpen = useCallback(
    (song: Song) => navigation.navigate('SongDetail', {songId: song.id}),
    [navigation],
  );

  const renderRow = useCallback<ListRenderItem<Row>>(
    ({item, index}) => (
      <Entering index={index} style={styles.row}>
        {typeof item === 'string' ? (
          <DayDivider day={item} today={today} />
        ) : (
          <SongCard
            song={item}
            keepsChart={keepsChart}
            isNew={isNew(item)}
            onPress={handleOpen}
          />
        )}
      </Entering>
    ),
    [handleOpen, isNew, keepsChart, today],
  );

  return (
    <FlashList
      ref={list}
      testID="songs"
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={NOTICE}
      ListEmptyComponent={whenEmpty}
      contentContainerStyle={styles.rows}
    />
  );
};

const styles = StyleSheet.create({
  rows: {flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingTop: 4},
  row: {paddingBottom: 10},
});

export default memo(SongList);
