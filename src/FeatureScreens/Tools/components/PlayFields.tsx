import {useTranslation} from 'react-i18next';
import {
  FORMULAS,
  impliedLamp,
  type Reading,
} from '../../../../core/rating/Rating';
import {writeFixed} from '../../../../core/text/FixedPoint';
import type {CalculatorEntry} from '../../../../features/tools/CalculatorSlice';
import useSay from '../../../Hooks/useSay';
import ChipField from '../../../UIElements/ChipField';
import FieldRow from '../../../UIElements/FieldRow';
import useToolWords from '../useToolWords';
import FigureField from './FigureField';

interface PlayFieldsProps {
  entry: CalculatorEntry;
  reading: Reading;
  onChange: (change: Partial<CalculatorEntry>) => void;
}

/** The constant, score and lamp, as far as the formula has them. */
const PlayFields = ({entry, reading, onChange}: PlayFieldsProps) => {
  const {t} = useTranslation();
  const {play, lamp: lampName} = useToolWords();
  const say = useSay();
  const formula = FORMULAS[entry.formula];
  const {constant, hiddenConstants, score, scoreName, lamps} = formula;
  const {faults} = reading;
  const implied = impliedLamp(formula, reading.score);
  const chosen = faults.lamp ? entry.lamp : reading.lamp;

  return (
    <>
      <FieldRow>
        <FigureField
          label={t(
            hiddenConstants ? 'tools.rating.constant' : 'tools.rating.level',
          )}
          placeholder={t('tools.rating.upTo', {
            max: writeFixed(constant.max, constant.decimals),
          })}
          decimals={constant.decimals}
          value={entry.constant}
          error={faults.constant && say(faults.constant)}
          onChangeText={text => onChange({constant: text})}
        />
        {score && (
          <FigureField
            label={t(`tools.rating.${scoreName ?? score.unit}`)}
            placeholder={t('tools.rating.upTo', {
              max: play(formula, {score: score.max, lamp: ''}),
            })}
            hint={
              score.unit === 'stars' ? t('tools.rating.starsHint') : undefined
            }
            decimals={score.decimals}
            value={entry.score}
            error={faults.score && say(faults.score)}
            onChangeText={text => onChange({score: text})}
          />
        )}
      </FieldRow>
      {lamps && (
        <ChipField
          label={t(score ? 'tools.rating.lamp' : 'tools.rating.flare')}
          hint={implied && t('tools.rating.topLamp', {lamp: lampName(implied)})}
          error={faults.lamp && say(faults.lamp)}
          choices={implied ? [implied] : Object.keys(lamps)}
          nameOf={lampName}
          value={chosen}
          onChange={lamp => onChange({lamp})}
        />
      )}
    </>
  );
};

export default PlayFields;
