import {useTranslation} from 'react-i18next';
import {FORMULAS, readPlay} from '../../../core/rating/Rating';
import {
  entryChanged,
  selectEntry,
  type CalculatorEntry,
} from '../../../features/tools/CalculatorSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../Navigators/Routes';
import Banner from '../../UIElements/Banner';
import {FORMULA_OPTIONS} from '../../UIElements/RecordOptions';
import SelectField from '../../UIElements/SelectField';
import PlayFields from './components/PlayFields';
import RatingHero from './components/RatingHero';
import RatingOutlook from './components/RatingOutlook';
import ToolPage from './components/ToolPage';
import useOpenedChart from './useOpenedChart';

const RatingCalculatorScreen = ({route}: ScreenProps<'RatingCalculator'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const chartName = useOpenedChart(route.params);
  const entry = useAppSelector(selectEntry);
  const formula = FORMULAS[entry.formula];
  const reading = readPlay(formula, entry);

  const handleChange = (change: Partial<CalculatorEntry>): void => {
    dispatch(entryChanged(change));
  };

  return (
    <ToolPage title={t('tools.rating.title')}>
      <SelectField
        label={t('tools.rating.game')}
        options={FORMULA_OPTIONS}
        value={entry.formula}
        onChange={chosen => handleChange({formula: chosen})}
      />
      {/* Next to the fields, so that both show above a keyboard. */}
      <RatingHero
        formula={formula}
        result={reading.result}
        chartName={chartName}
      />
      <PlayFields entry={entry} reading={reading} onChange={handleChange} />
      {!!chartName && !entry.constant && (
        <Banner tone="warning" text={t('tools.rating.noConstant')} />
      )}
      {reading.constant !== null && (
        <RatingOutlook
          entry={entry}
          constant={reading.constant}
          result={reading.result}
          onTargetChange={target => handleChange({target})}
        />
      )}
    </ToolPage>
  );
};

export default RatingCalculatorScreen;
