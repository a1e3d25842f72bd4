import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {changesBetween} from '../../../../core/editing/Facts';
import type {RecordChange} from '../../../../core/history/History';
import {SPACE} from '../../../styles/Theme';
import {songTitle} from '../../../Translations/SongTitle';
import Card from '../../../UIElements/Card';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import Tag from '../../../UIElements/Tag';
import TagRow from '../../../UIElements/TagRow';
import ChangeCard from '../components/ChangeCard';
import useFacts from '../useFacts';

const TONES = {added: 'success', updated: 'accent', deleted: 'danger'} as const;

interface RecordChangeViewProps {
  change: RecordChange;
  /** One of several: it is named, and folded until tapped. */
  folded: boolean;
}

/** What an entry did to one record. */
const RecordChangeView = ({
  change: {recordId, before, after, editedSince},
  folded,
}: RecordChangeViewProps) => {
  const {t} = useTranslation();
  const facts = useFacts();
  const [open, setOpen] = useRecyclingState(!folded, [recordId]);
  const record = after ?? before;
  const outcome = before ? (after ? 'updated' : 'deleted') : 'added';

  return (
    <View style={styles.change}>
      {folded && record && (
        <Card onPress={() => setOpen(!open)} style={styles.heading}>
          <View style={styles.name}>
            <Label variant="chip">
              {'title' in record ? songTitle(record, t) : record.name}
            </Label>
            <TagRow>
              <Tag
                tone={TONES[outcome]}
                label={t(`maintain.counts.${outcome}`)}
              />
              {editedSince && <Tag label={t('maintain.history.editedSince')} />}
            </TagRow>
          </View>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Card>
      )}
      {open && (
        <ChangeCard
          oneSided={outcome !== 'updated'}
          changes={changesBetween(
            before ? facts.record(before) : [],
            after ? facts.record(after) : [],
          )}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  change: {gap: 4},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.between,
  },
  name: {flex: 1, gap: 6},
});

export default RecordChangeView;
