import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EDITORS, type ScreenProps} from '../../Navigators/Routes';
import {SPACE} from '../../styles/Theme';
import EmptyState from '../../UIElements/EmptyState';
import FeedWaitView from '../../UIElements/FeedWaitView';
import Page from '../../UIElements/Page';
import PushedHeader from '../../UIElements/PushedHeader';
import RoundButton from '../../UIElements/RoundButton';
import SearchBox from '../../UIElements/SearchBox';
import GameRecords from './lists/GameRecords';
import RegionRecords from './lists/RegionRecords';
import SongRecords from './lists/SongRecords';
import VenueRecords from './lists/VenueRecords';
import {KIND_ICONS} from './RecordKinds';

const LISTS = {
  games: GameRecords,
  venues: VenueRecords,
  songs: SongRecords,
  regions: RegionRecords,
};

/** A searchable list of one kind of record, each opening its editor. */
const RecordsScreen = ({route, navigation}: ScreenProps<'Records'>) => {
  const {kind} = route.params;
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const searching = query !== '';
  const feed = kind === 'regions' ? 'venues' : kind;
  const List = LISTS[kind];

  const add = useMemo(
    () => ({
      icon: 'plus' as const,
      label: t(`maintain.add.${feed}`),
      onPress: () => navigation.navigate(EDITORS[feed], {}),
    }),
    [feed, navigation, t],
  );
  const whenEmpty = useMemo(
    () => (
      <FeedWaitView kind={feed}>
        <EmptyState
          icon={searching ? 'magnify' : KIND_ICONS[kind]}
          title={t(`maintain.list.${searching ? 'noMatch' : 'empty'}`)}
          line={t(
            searching ? 'maintain.list.noMatchLine' : `maintain.start.${feed}`,
          )}
          action={add}
        />
      </FeedWaitView>
    ),
    [add, feed, kind, searching, t],
  );

  return (
    <Page>
      <PushedHeader title={t(`maintain.kinds.${kind}`)}>
        {kind === feed && <RoundButton look="solid" {...add} />}
      </PushedHeader>
      <View style={styles.search}>
        <SearchBox
          label={t(`maintain.list.search.${kind}`)}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <List query={query} whenEmpty={whenEmpty} />
    </Page>
  );
};

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACE.gutter, paddingBottom: 6},
});

export default RecordsScreen;
