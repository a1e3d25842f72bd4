import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {
  selectHasSongs,
  selectSongTest,
} from '../../../features/songs/SongSelectors';
import {useAppSelector} from '../../../redux/hooks';
import useFilteredSongs from '../../Hooks/useFilteredSongs';
import useSongSearch from '../../Hooks/useSongSearch';
import useToday from '../../Hooks/useToday';
import {SPACE} from '../../styles/Theme';
import Page from '../../UIElements/Page';
import SearchBox from '../../UIElements/SearchBox';
import NoSongsView from '../../UIElements/songs/NoSongsView';
import SongFilterBar from '../../UIElements/songs/SongFilterBar';
import SongList from './components/SongList';
import SongsHeader from './components/SongsHeader';

// Under this height, as above a small phone's keyboard, the title gives way to rows.
const ROOM_FOR_TITLE = 440;
const NONE = [] as const;

const SongsScreen = () => {
  const {t} = useTranslation();
  const today = useToday();
  const [cramped, setCramped] = useState(false);
  const [typed, setTyped] = useState('');
  // The box shows each letter at once, and the rows follow.
  const query = useDeferredValue(typed.trim());

  const hasSongs = useAppSelector(selectHasSongs);
  const keepsSong = useAppSelector(state => selectSongTest(state, today));
  const filtered = useFilteredSongs();
  const found = useSongSearch(query, keepsSong);
  const songs = query ? found : filtered.songs;

  const [indexing, filtering] = [!songs, !!keepsSong];
  const whenEmpty = useMemo(
    () => <NoSongsView indexing={indexing} filtering={filtering} />,
    [filtering, indexing],
  );

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent): void =>
    setCramped(layout.height > 0 && layout.height < ROOM_FOR_TITLE);

  return (
    <Page>
      <View style={styles.page} onLayout={handleLayout}>
        <SongsHeader
          hidden={cramped}
          count={hasSongs ? songs?.length : undefined}
          sortable={hasSongs && !query}
        />
        <View style={styles.search}>
          <SearchBox
            label={t('songs.search')}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        {hasSongs && <SongFilterBar />}
        <SongList
          songs={songs ?? NONE}
          query={query}
          keepsChart={filtered.keepsChart}
          today={today}
          whenEmpty={whenEmpty}
        />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  search: {paddingHorizontal: SPACE.gutter, paddingBottom: 4},
});

export default SongsScreen;
