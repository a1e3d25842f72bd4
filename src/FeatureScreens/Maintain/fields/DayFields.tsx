import {getIn} from 'formik';
import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {readTime} from '../../../../core/venues/HoursText';
import {hasHours} from '../../../../core/venues/OpeningHours';
import type {Period, Weekday} from '../../../../core/venues/Venue';
import {MAX_PERIODS} from '../../../../core/venues/VenueSchema';
import {
  weekOf,
  type VenueValues,
  type Week,
} from '../../../../features/maintain/forms/VenueForm';
import useFormats from '../../../Hooks/useFormats';
import useHoursWords from '../../../Hooks/useHoursWords';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import {SPACE} from '../../../styles/Theme';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import FieldRow from '../../../UIElements/FieldRow';
import FilterChip from '../../../UIElements/FilterChip';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';
import TagRow from '../../../UIElements/TagRow';
import Tappable from '../../../UIElements/Tappable';
import {FaultSpot} from '../editor/FaultScroll';
import EditorField from './EditorField';

const ALL_DAY: Period[] = [{open: '00:00', close: '00:00'}];
const EXAMPLE: Period = {open: '10:00', close: '24:00'};
const ENDS = ['open', 'close'] as const;

interface DayFieldsProps {
  form: SchemaForm<VenueValues>;
  day: Weekday;
  open: boolean;
  onToggle: () => void;
}

/** One weekday's row, which opens onto its periods. */
const DayFields = ({form, day, open, onToggle}: DayFieldsProps) => {
  const {t} = useTranslation();
  const formats = useFormats();
  const words = useHoursWords();
  const {hours} = form.values;
  const periods = hours[day];
  const path = `hours.${day}`;
  const allDay = isEqual(periods, ALL_DAY);
  const error = form.errorAt(path);
  const expanded = open || (form.submitCount > 0 && !!getIn(form.errors, path));

  const setWeek = (week: Week): void => {
    form.setValues(values => ({...values, hours: week, unreadHours: ''}));
  };
  const setPeriods = (next: Period[]): void => setWeek({...hours, [day]: next});

  const wordPeriod = (typed: Period): string => {
    const [from, to] = ENDS.map(end => readTime(typed[end]));
    return from && to ? words.period({open: from, close: to}) : '…';
  };

  const renderPeriod = (_period: Period, at: number) => (
    <FieldRow
      key={at}
      button={
        <RoundButton
          look="bare"
          icon="trash-can-outline"
          label={t('maintain.hours.removePeriod')}
          onPress={() => setPeriods(periods.filter((_, other) => other !== at))}
        />
      }>
      {ENDS.map(end => (
        <EditorField
          key={end}
          label={t(`maintain.hours.${end}`)}
          placeholder={EXAMPLE[end]}
          keyboardType="numbers-and-punctuation"
          // A day that an error opened must not close as the error is mended.
          onFocus={open ? undefined : onToggle}
          {...form.bind(`${path}[${at}].${end}`)}
        />
      ))}
    </FieldRow>
  );

  return (
    <FaultSpot faulty={!!error}>
      <Tappable aria-expanded={expanded} onPress={onToggle} style={styles.row}>
        <Label variant="chip" style={styles.day}>
          {formats.weekday(day)}
        </Label>
        <Label variant="meta" muted={!periods.length} style={styles.periods}>
          {periods.map(wordPeriod).join('\n') ||
            t(hasHours(hours) ? 'venues.hours.dayOff' : 'common.unknown')}
        </Label>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {expanded && (
        <View style={styles.fields}>
          {!!error && <Banner tone="danger" text={error} />}
          {!allDay && periods.map(renderPeriod)}
          <TagRow>
            {!allDay && periods.length < MAX_PERIODS && (
              <FilterChip
                role="button"
                icon="plus"
                label={t('maintain.hours.addPeriod')}
                active={false}
                onPress={() => setPeriods([...periods, {open: '', close: ''}])}
              />
            )}
            <FilterChip
              label={t('venues.hours.allDay')}
              active={allDay}
              onPress={() => setPeriods(allDay ? [] : ALL_DAY)}
            />
          </TagRow>
          <Button
            small
            look="soft"
            icon="content-copy"
            label={t('maintain.hours.copy')}
            onPress={() => setWeek(weekOf(() => periods))}
          />
        </View>
      )}
    </FaultSpot>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SPACE.card,
    paddingRight: SPACE.between,
    paddingVertical: 8,
  },
  day: {flexShrink: 0},
  periods: {flex: 1, textAlign: 'right', fontVariant: ['tabular-nums']},
  fields: {gap: SPACE.between, padding: SPACE.card, paddingTop: 4},
});

export default DayFields;
