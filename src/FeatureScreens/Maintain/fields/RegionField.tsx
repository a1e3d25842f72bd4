import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findByName} from '../../../../core/text/FindByName';
import {selectRegions} from '../../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import type {FieldBinding} from '../../../Hooks/useSchemaForm';
import FilterChip from '../../../UIElements/FilterChip';
import TagRow from '../../../UIElements/TagRow';
import EditorField from './EditorField';

const SUGGESTED = 3;

/** Suggests the regions in use, so that `Tokyo` does not start a second 東京都. */
const RegionField = (field: FieldBinding) => {
  const {t} = useTranslation();
  const regions = useAppSelector(selectRegions);
  const typed = field.value.trim();
  const suggestions = useMemo(
    () =>
      !typed || regions.some(({name}) => name === typed)
        ? []
        : findByName(regions, typed).slice(0, SUGGESTED),
    [regions, typed],
  );

  return (
    <View style={styles.field}>
      <EditorField
        label={t('maintain.fields.region')}
        placeholder={t('maintain.hints.regionName')}
        {...field}
      />
      {suggestions.length > 0 && (
        <TagRow>
          {suggestions.map(({name}) => (
            <FilterChip
              key={name}
              role="button"
              icon="earth"
              label={name}
              active={false}
              onPress={() => field.onChangeText(name)}
            />
          ))}
        </TagRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: 4}});

export default RegionField;
