import clamp from 'lodash/clamp';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {readWholeNumber} from '../../../../core/text/TypedNumber';
import {MAX_COUNT} from '../../../../core/venues/VenueSchema';
import type {FieldBinding} from '../../../Hooks/useSchemaForm';
import {TYPE} from '../../../styles/Theme';
import RoundButton from '../../../UIElements/RoundButton';
import EditorField from './EditorField';

/** A machine count, typed or stepped. */
const CountField = (field: FieldBinding) => {
  const {t} = useTranslation();
  const count = Math.round(readWholeNumber(field.value) ?? 0);
  const step = (by: number): void =>
    field.onChangeText(String(clamp(count + by, 1, MAX_COUNT)));

  return (
    <EditorField
      label={t('maintain.fields.count')}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.figure}
      trailing={
        <View style={styles.steps}>
          <RoundButton
            look="soft"
            icon="minus"
            label={t('maintain.editor.fewer')}
            disabled={count <= 1}
            onPress={() => step(-1)}
          />
          <RoundButton
            look="soft"
            icon="plus"
            label={t('maintain.editor.more')}
            disabled={count >= MAX_COUNT}
            onPress={() => step(1)}
          />
        </View>
      }
      {...field}
    />
  );
};

const styles = StyleSheet.create({
  figure: {fontSize: TYPE.figure.fontSize, fontWeight: TYPE.figure.fontWeight},
  steps: {flexDirection: 'row', gap: 8, padding: 8},
});

export default CountField;
