import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportSummary} from '../../../../core/imports/Import';
import useSay from '../../../Hooks/useSay';
import {SPACE} from '../../../styles/Theme';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import Section from '../../../UIElements/Section';
import Tag from '../../../UIElements/Tag';
import TagRow from '../../../UIElements/TagRow';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 50;

interface FaultListProps {
  summary: ImportSummary;
}

const FaultList = ({summary: {faults, faultCount}}: FaultListProps) => {
  const {t} = useTranslation();
  const say = useSay();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const shown = faults.slice(0, limit);

  return (
    <Section
      title={t('maintain.import.faults')}
      aside={t('maintain.import.shownOf', {
        shown: shown.length,
        total: faultCount,
      })}>
      <Card flush>
        {shown.map(({line, column, record, value, cause}, index) => (
          <View key={index} accessible testID="fault" style={styles.fault}>
            <TagRow>
              <Tag tone="danger" label={t('maintain.import.line', {line})} />
              {!!column && (
                <Tag
                  label={
                    value ? t('maintain.fact', {label: column, value}) : column
                  }
                />
              )}
            </TagRow>
            {!!record && <Label variant="chip">{record}</Label>}
            <Label variant="meta" muted>
              {say(cause)}
            </Label>
          </View>
        ))}
      </Card>
      {limit < faults.length && (
        <Button
          small
          look="plain"
          label={t('maintain.import.showMore')}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  fault: {
    gap: 4,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.between,
  },
});

export default FaultList;
