import without from 'lodash/without';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Game} from '../../../../core/games/Game';
import type {SongValues} from '../../../../features/maintain/forms/SongForm';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import useTheme from '../../../Hooks/useTheme';
import {difficultyColor} from '../../../styles/DifficultyColor';
import {SPACE} from '../../../styles/Theme';
import Button from '../../../UIElements/Button';
import FieldRow from '../../../UIElements/FieldRow';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import Tag from '../../../UIElements/Tag';
import Tappable from '../../../UIElements/Tappable';
import TextBox from '../../../UIElements/TextBox';
import {FaultSpot} from '../editor/FaultScroll';
import DateField from './DateField';
import EditorField from './EditorField';

const FOLDED_FIELDS = ['difficulty', 'constant', 'notes', 'addedAt'];

interface ChartFieldsProps {
  form: SchemaForm<SongValues>;
  index: number;
  game: Game | undefined;
}

/** A chart's row: its level at hand, and the rest behind its name. */
const ChartFields = ({form, index, game}: ChartFieldsProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const {charts} = form.values;
  const chart = charts[index];
  const bind = (field: string) => form.bind(`charts[${index}].${field}`);
  const {error, ...level} = bind('level');
  const name = chart.difficulty.trim() || t('maintain.fields.chart');
  const [open, setOpen] = useState(!chart.difficulty);
  if (!open && FOLDED_FIELDS.some(field => bind(field).error)) {
    setOpen(true);
  }

  return (
    <FaultSpot faulty={!!error} style={styles.chart}>
      <View style={styles.row}>
        <Tappable
          aria-expanded={open}
          aria-label={t('maintain.charts.details', {name})}
          onPress={() => setOpen(!open)}
          style={[styles.row, styles.name]}>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
          <View style={styles.tag}>
            <Tag
              label={name}
              tone={theme.trioOf(difficultyColor(name, game))}
            />
          </View>
        </Tappable>
        <View style={styles.level}>
          <TextBox
            aria-label={t('maintain.charts.level', {name})}
            accessibilityHint={error}
            placeholder={t('songs.level')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            invalid={!!error}
            style={styles.centred}
            {...level}
          />
        </View>
      </View>
      {!!error && (
        <Label
          variant="meta"
          role="alert"
          color={theme.danger.text}
          style={styles.error}>
          {error}
        </Label>
      )}
      {open && (
        <View style={styles.details}>
          <EditorField
            label={t('songs.difficulty')}
            autoCapitalize="characters"
            {...bind('difficulty')}
          />
          <FieldRow>
            <EditorField
              label={t('maintain.fields.constant')}
              inputMode="decimal"
              {...bind('constant')}
            />
            <EditorField
              label={t('maintain.fields.notes')}
              inputMode="numeric"
              {...bind('notes')}
            />
          </FieldRow>
          <DateField
            hint={t('maintain.charts.dateHint')}
            {...bind('addedAt')}
          />
          <Button
            small
            look="danger"
            icon="trash-can-outline"
            label={t('maintain.charts.remove')}
            onPress={() => form.setFieldValue('charts', without(charts, chart))}
          />
        </View>
      )}
    </FaultSpot>
  );
};

const styles = StyleSheet.create({
  chart: {gap: 6, paddingHorizontal: SPACE.between, paddingVertical: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  name: {flex: 1, minHeight: SPACE.touch},
  tag: {flexShrink: 1},
  level: {width: 96},
  centred: {textAlign: 'center', paddingHorizontal: 4},
  error: {textAlign: 'right'},
  details: {gap: SPACE.between, paddingVertical: 6},
});

export default ChartFields;
