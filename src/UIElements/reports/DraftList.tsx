import {useIsFocused, useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate';
import {useTranslation} from 'react-i18next';
import {linkOf} from '../../../features/reports/Draft';
import {selectDrafts} from '../../../features/reports/DraftsSlice';
import {useAppSelector} from '../../../redux/hooks';
import Card from '../Card';
import Section from '../Section';
import SettingRow from '../SettingRow';

const EXCERPT = {length: 60, omission: '…'};

/** The unsent reports. Draws nothing when there are none. */
const DraftList = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  // Under the form, it would otherwise be drawn again at each keystroke.
  const drafts = useAppSelector(selectDrafts, (a, b) =>
    focused ? a === b : a[0]?.id === b[0]?.id,
  );
  return (
    drafts.length > 0 && (
      <Section title={t('reports.list.drafts')}>
        <Card flush>
          {drafts.map(draft => (
            <SettingRow
              key={draft.id}
              icon="pencil-outline"
              tone="warning"
              title={
                linkOf(draft)?.name.trim() ||
                t(`reports.about.${draft.category}`)
              }
              line={truncate(draft.body.trim().replace(/\s+/g, ' '), EXCERPT)}
              onPress={() =>
                navigation.navigate('ReportForm', {draftId: draft.id})
              }
            />
          ))}
        </Card>
      </Section>
    )
  );
};

export default DraftList;
