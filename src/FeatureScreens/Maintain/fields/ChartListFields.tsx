import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Game} from '../../../../core/games/Game';
import {MAX_CHARTS} from '../../../../core/songs/SongSchema';
import {
  blankChart,
  type SongValues,
} from '../../../../features/maintain/forms/SongForm';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import {difficultyColor} from '../../../styles/DifficultyColor';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import OptionSheet from '../../../UIElements/OptionSheet';
import {FaultSpot} from '../editor/FaultScroll';
import {sameFields} from '../editor/SameFields';
import ChartFields from './ChartFields';
import FieldGroup from './FieldGroup';

interface ChartListFieldsProps {
  form: SchemaForm<SongValues>;
  game: Game | undefined;
}

const ChartListFields = ({form, game}: ChartListFieldsProps) => {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const {charts} = form.values;
  const error = form.errorAt('charts');
  const difficulties = (game?.difficultyNames ?? []).map(name => ({
    value: name,
    label: name,
    dot: difficultyColor(name, game),
  }));

  const add = (difficulty: string): void => {
    form.setFieldValue('charts', [...charts, blankChart(difficulty)]);
  };

  return (
    <FaultSpot faulty={!!error}>
      <FieldGroup icon="signal" title={t('songs.charts')}>
        {error ? (
          <Banner tone="danger" text={error} />
        ) : (
          charts.some(chart => !chart.id) && (
            <Label variant="meta" muted>
              {t('maintain.charts.hint')}
            </Label>
          )
        )}
        {charts.length > 0 && (
          <Card flush>
            {charts.map(({key}, index) => (
              <ChartFields key={key} form={form} index={index} game={game} />
            ))}
          </Card>
        )}
        {charts.length < MAX_CHARTS && (
          <Button
            small
            look="soft"
            icon="plus"
            label={t('maintain.charts.add')}
            onPress={() => (difficulties.length ? setChoosing(true) : add(''))}
          />
        )}
      </FieldGroup>
      {choosing && (
        <OptionSheet
          title={t('songs.difficulty')}
          options={[
            ...difficulties,
            {value: '', label: t('maintain.charts.other')},
          ]}
          chosen={[]}
          onChange={([difficulty]) => add(difficulty)}
          onClose={() => setChoosing(false)}
        />
      )}
    </FaultSpot>
  );
};

export default memo(ChartListFields, sameFields('charts'));
