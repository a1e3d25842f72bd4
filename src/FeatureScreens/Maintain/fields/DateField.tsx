import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {FieldBinding} from '../../../Hooks/useSchemaForm';
import useToday from '../../../Hooks/useToday';
import Button from '../../../UIElements/Button';
import EditorField from './EditorField';

interface DateFieldProps extends FieldBinding {
  hint: string;
}

const DateField = (field: DateFieldProps) => {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <EditorField
      label={t('maintain.fields.addedAt')}
      placeholder={t('maintain.hints.date')}
      keyboardType="numbers-and-punctuation"
      trailing={
        <Button
          small
          look="soft"
          style={styles.today}
          label={t('common.today')}
          onPress={() => field.onChangeText(today)}
        />
      }
      {...field}
    />
  );
};

const styles = StyleSheet.create({today: {margin: 3}});

export default DateField;
