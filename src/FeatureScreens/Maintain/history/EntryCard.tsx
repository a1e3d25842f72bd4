import {useNavigation} from '@react-navigation/native';
import uniq from 'lodash/uniq';
import {memo} from 'react';
import {changesBetween} from '../../../../core/editing/Facts';
import type {HistoryEntry} from '../../../../core/history/History';
import ListCard from '../../../UIElements/ListCard';
import Tag from '../../../UIElements/Tag';
import {KIND_ICONS} from '../RecordKinds';
import useFacts from '../useFacts';
import useEntryWords from './useEntryWords';

interface EntryCardProps {
  entry: HistoryEntry;
}

const EntryCard = ({entry}: EntryCardProps) => {
  const {navigate} = useNavigation();
  const {record} = useFacts();
  const {action, title, author, when, counts} = useEntryWords(entry);
  const {before, after} = entry.change ?? {};
  const edits =
    before && after ? changesBetween(record(before), record(after)) : [];

  return (
    <ListCard
      testID="entry"
      badge={<Tag {...action} />}
      value={when}
      icon={KIND_ICONS[entry.kind]}
      title={title}
      meta={counts || uniq(edits.map(edit => edit.label)).join(' · ')}
      onPress={() => navigate('HistoryEntry', {entry})}>
      <Tag icon="account-outline" label={author} />
    </ListCard>
  );
};

export default memo(EntryCard);
