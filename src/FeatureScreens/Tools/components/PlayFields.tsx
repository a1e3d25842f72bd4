import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  FORMULAS,
  impliedLamp,
  type Reading,
} from '../../../../core/rating/Rating';
import {writeFixed} from '../../../../core/text/FixedPoint';
import type {CalculatorEntry} from '../../../../features/tools/CalculatorSlice';
import useSay from '../../../Hooks/useSay';
import FieldFrame from '../../../UIElements/FieldFrame';
import FilterChip from '../../../UIElements/FilterChip';
import useToolWords from '../useToolWords';
import FieldPair from './FieldPair';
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
  const lampLabel = t(score ? 'tools.rating.lamp' : 'tools.rating.flare');

  return (
    <>
      <FieldPair>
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
      </FieldPair>
      {lamps && (
        <FieldFrame
          label={lampLabel}
          hint={implied && t('tools.rating.topLamp', {lamp: lampName(implied)})}
          error={faults.lamp && say(faults.lamp)}>
          <View role="radiogroup" aria-label={lampLabel} style={styles.lamps}>
            {(implied ? [implied] : Object.keys(lamps)).map(lamp => (
              <FilterChip
                key={lamp}
                role="radio"
                label={lampName(lamp)}
                active={lamp === chosen}
                onPress={() => onChange({lamp})}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  lamps: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});

export default PlayFields;
