import {useTranslation} from 'react-i18next';
import {
  decimalsOf,
  totalsOf,
  type CreditRun,
} from '../../../../core/tools/Credits';
import CountingFigure from '../../../UIElements/CountingFigure';
import HeroCard from '../../../UIElements/HeroCard';
import Label from '../../../UIElements/Label';
import useToolWords from '../useToolWords';

// The most characters that fit a narrow phone's card at the large size.
const LARGE_FIGURE = 7;

interface CreditTotalsProps {
  runs: CreditRun[];
  /** Of the empty total, before any credit. */
  unit: string;
}

const CreditTotals = ({runs, unit}: CreditTotalsProps) => {
  const {t} = useTranslation();
  const {amount} = useToolWords();
  const [first = {unit, thousandths: 0}, ...others] = totalsOf(runs);
  // Counting up to a whole sum passes through whole sums only.
  const step = 10 ** (3 - decimalsOf(first));

  return (
    <HeroCard eyebrow={t('tools.credits.total')}>
      <CountingFigure
        key={first.unit}
        variant={amount(first).length > LARGE_FIGURE ? 'figure' : 'heroFigure'}
        value={first.thousandths}
        format={passing =>
          amount({...first, thousandths: Math.round(passing / step) * step})
        }
      />
      {others.map(total => (
        <Label key={total.unit} variant="rowFigure" centered>
          {t('tools.credits.plus', {amount: amount(total)})}
        </Label>
      ))}
    </HeroCard>
  );
};

export default CreditTotals;
