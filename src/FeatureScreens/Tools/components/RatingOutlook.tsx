import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {outlookOf} from '../../../../core/rating/Outlook';
import {FORMULAS, lampFor, type Result} from '../../../../core/rating/Rating';
import {
  describeScale,
  readFixed,
  writeFixed,
} from '../../../../core/text/FixedPoint';
import type {CalculatorEntry} from '../../../../features/tools/CalculatorSlice';
import useSay from '../../../Hooks/useSay';
import useTheme from '../../../Hooks/useTheme';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Banner from '../../../UIElements/Banner';
import Card from '../../../UIElements/Card';
import FieldFrame from '../../../UIElements/FieldFrame';
import FieldRow from '../../../UIElements/FieldRow';
import Label from '../../../UIElements/Label';
import Section from '../../../UIElements/Section';
import Tag from '../../../UIElements/Tag';
import useToolWords, {NO_FIGURE} from '../useToolWords';
import FigureField from './FigureField';
import FigureRow from './FigureRow';
import RatingPlot from './RatingPlot';

interface RatingOutlookProps {
  entry: CalculatorEntry;
  constant: number;
  /** Null until a score is typed. */
  result: Result | null;
  onTargetChange: (target: string) => void;
}

/** What else the chart can give: the play for a target, the plot and the higher ranks. */
const RatingOutlook = ({
  entry,
  constant,
  result,
  onTargetChange,
}: RatingOutlookProps) => {
  const {t} = useTranslation();
  const {play, rating, lamp} = useToolWords();
  const say = useSay();
  const {accent} = useTheme();
  const styles = useStyles();
  const formula = FORMULAS[entry.formula];
  const {decimals, score} = formula;
  const outlook = outlookOf(formula, constant, entry.lamp);
  const reach = {min: 0, max: outlook.best.rating, decimals};
  const target = readFixed(entry.target, reach);
  const needed = target === null ? null : outlook.leastFor(target);
  const higher = outlook.above(result);
  const chosenLamp = result?.lamp ?? lampFor(formula, null, entry.lamp);

  /** The lamp is named where it is not the one on show. */
  const describe = (other: Result): string =>
    score && other.lamp !== chosenLamp
      ? `${play(formula, other)} ${lamp(other.lamp)}`
      : play(formula, other);

  const gainOf = (other: Result): string | undefined =>
    result && other.rating > result.rating
      ? `+${writeFixed(other.rating - result.rating, decimals)}`
      : undefined;

  return (
    <View style={styles.sections}>
      <FieldRow>
        <FigureField
          label={t('tools.rating.target')}
          placeholder={t('tools.rating.upTo', {
            max: writeFixed(reach.max, decimals),
          })}
          decimals={decimals}
          value={entry.target}
          error={
            !needed && entry.target.trim()
              ? say(describeScale(reach))
              : undefined
          }
          onChangeText={onTargetChange}
        />
        <FieldFrame
          label={t('tools.rating.needs')}
          hint={needed?.estimate ? t('tools.rating.estimate') : undefined}>
          <View style={styles.needed}>
            <Label
              variant="cardTitle"
              color={accent.text}
              aria-live="polite"
              testID="needed">
              {needed ? describe(needed) : NO_FIGURE}
            </Label>
          </View>
        </FieldFrame>
      </FieldRow>
      <Section
        title={t(score ? 'tools.rating.plot' : 'tools.rating.plotByFlare')}>
        <RatingPlot
          formula={formula}
          outlook={outlook}
          result={result}
          target={target}
        />
      </Section>
      {[result, needed, ...higher].some(each => each?.estimate) && (
        <Banner tone="warning" text={t('tools.rating.estimateLine')} />
      )}
      {higher.length > 0 && (
        <Section title={t('tools.rating.higher')}>
          <Card flush>
            {higher.map(other => (
              <FigureRow
                key={play(formula, other)}
                tag={!!other.rank && <Tag tone="accent" label={other.rank} />}
                text={describe(other)}
                gain={gainOf(other)}
                figure={rating(formula, other)}
              />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  sections: {gap: SPACE.section},
  needed: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACE.card,
    backgroundColor: theme.accent.fill,
    borderRadius: RADIUS.card,
  },
}));

export default RatingOutlook;
