import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEntryChangesInfiniteQuery} from '../../../features/maintain/HistoryApi';
import type {ScreenProps} from '../../Navigators/Routes';
import {SPACE} from '../../styles/Theme';
import Label from '../../UIElements/Label';
import Page from '../../UIElements/Page';
import PushedHeader from '../../UIElements/PushedHeader';
import Tag from '../../UIElements/Tag';
import TagRow from '../../UIElements/TagRow';
import PagedList from './components/PagedList';
import RecordChangeView from './history/RecordChangeView';
import RestoreBar from './history/RestoreBar';
import useEntryWords from './history/useEntryWords';

const HistoryEntryScreen = ({route}: ScreenProps<'HistoryEntry'>) => {
  const {entry} = route.params;
  const {t} = useTranslation();
  const {action, title, author, when, counts} = useEntryWords(entry);
  const changes = useEntryChangesInfiniteQuery(entry.id, {
    refetchOnMountOrArgChange: true,
  });
  // Whether the record was edited since is read afresh, not taken from the list.
  const first = changes.currentData?.pages[0]?.items[0];

  return (
    <Page>
      <PushedHeader title={t('maintain.history.title')} />
      <PagedList
        source={changes}
        keyOf={change => change.recordId}
        renderCard={change => (
          <RecordChangeView change={change} folded={!entry.change} />
        )}
        header={
          <View style={styles.heading}>
            <Label variant="pageTitle" role="heading">
              {title}
            </Label>
            <TagRow>
              <Tag {...action} />
              <Tag icon="account-outline" label={author} />
              <Tag icon="clock-outline" label={when} />
            </TagRow>
            {!!counts && <Label muted>{counts}</Label>}
          </View>
        }
      />
      {first && (
        <RestoreBar entry={{...entry, change: entry.change && first}} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  heading: {gap: 10, marginBottom: SPACE.gutter},
});

export default HistoryEntryScreen;
