import isEqual from 'lodash/isEqual';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {readHours} from '../../../../core/venues/HoursText';
import {MONDAY_FIRST, type Weekday} from '../../../../core/venues/Venue';
import {
  lineOf,
  weekOf,
  type VenueValues,
  type Week,
} from '../../../../features/maintain/forms/VenueForm';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import Card from '../../../UIElements/Card';
import {sameFields} from '../editor/SameFields';
import DayFields from './DayFields';
import EditorField from './EditorField';
import FieldGroup from './FieldGroup';

/** The latest line that could be read, and what it gave. */
interface ReadLine {
  text: string;
  hours: Week;
  note: string;
}

interface HoursFieldsProps {
  form: SchemaForm<VenueValues>;
}

/** The week as one line and day by day; each follows the other. */
const HoursFields = ({form}: HoursFieldsProps) => {
  const {t} = useTranslation();
  const [line, setLine] = useState<ReadLine>();
  const [openDay, setOpenDay] = useState<Weekday>();
  const {hours, unreadHours, hoursNote} = form.values;

  const handleLine = (text: string): void => {
    const reading = readHours(text);
    if (text.trim() && !reading.understood) {
      form.setFieldValue('unreadHours', text);
      return;
    }
    const read = {
      text,
      hours: weekOf(day => reading.hours[day]),
      note: reading.note ?? '',
    };
    const ownNote = hoursNote !== line?.note && hoursNote;
    setLine(read);
    form.setValues(values => ({
      ...values,
      hours: read.hours,
      unreadHours: '',
      hoursNote: ownNote || read.note,
    }));
  };

  return (
    <FieldGroup icon="clock-outline" title={t('maintain.fields.hours')}>
      <EditorField
        multiline
        submitBehavior="blurAndSubmit"
        label={t('maintain.hours.line')}
        placeholder={t('maintain.hours.example')}
        hint={t('maintain.hours.lineHint')}
        value={
          unreadHours ||
          (line && isEqual(line.hours, hours) ? line.text : lineOf(hours))
        }
        error={form.errorAt('unreadHours')}
        onChangeText={handleLine}
        style={styles.twoLines}
      />
      <Card flush>
        {MONDAY_FIRST.map(day => (
          <DayFields
            key={day}
            form={form}
            day={day}
            open={day === openDay}
            onToggle={() => setOpenDay(day === openDay ? undefined : day)}
          />
        ))}
      </Card>
      <EditorField
        multiline
        autoCorrect
        label={t('maintain.fields.hoursNote')}
        placeholder={t('maintain.hints.hoursNote')}
        style={styles.twoLines}
        {...form.bind('hoursNote')}
      />
      <EditorField
        label={t('maintain.fields.timeZone')}
        hint={t('maintain.hints.timeZone')}
        {...form.bind('timeZone')}
      />
    </FieldGroup>
  );
};

const styles = StyleSheet.create({twoLines: {minHeight: 68}});

export default memo(
  HoursFields,
  sameFields('hours', 'unreadHours', 'hoursNote', 'timeZone'),
);
