import type {TFunction} from 'i18next';
import memoize from 'lodash/memoize';
import {useTranslation} from 'react-i18next';
import {lampName, type Result} from '../../../core/rating/Rating';
import type {Formula} from '../../../core/rating/Shapes';
import {writeFixed} from '../../../core/text/FixedPoint';
import {decimalsOf, TOKENS, type Amount} from '../../../core/tools/Credits';

/** Stands where there is no figure yet. */
export const NO_FIGURE = '–';

const SCORE_SIGNS = {points: '', percent: '%', stars: '★'};

// Making a formatter is slow on a phone.
const formatsFor = memoize((language: string) => ({
  number: new Intl.NumberFormat(language, {maximumFractionDigits: 4}),
  time: new Intl.DateTimeFormat(language, {hour: 'numeric', minute: '2-digit'}),
  money: memoize(
    (currency: string, decimals: number) =>
      new Intl.NumberFormat(language, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
    (currency, decimals) => currency + decimals,
  ),
}));

interface ToolWords {
  t: TFunction;
  number(value: number): string;
  time(instant: number): string;
  amount(amount: Amount): string;
  /** As the game writes it, which it does not for the want of one. */
  lamp(lamp: string): string;
  /** The play's score, or its lamp where the formula has no score. */
  play(formula: Formula, play: Pick<Result, 'score' | 'lamp'>): string;
  /** Marked where it is an estimate. */
  rating(formula: Formula, result: Result): string;
}

/** How the tools' figures read in the app's language. */
const useToolWords = (): ToolWords => {
  const {t, i18n} = useTranslation();
  const {number, time, money} = formatsFor(i18n.language);
  const wordLamp = (lamp: string): string =>
    lamp === 'NONE' ? t('tools.rating.noLamp') : lampName(lamp);

  return {
    t,
    lamp: wordLamp,
    number: value => number.format(value),
    time: instant => time.format(instant),
    amount: sum =>
      sum.unit === TOKENS
        ? t('tools.credits.tokens', {count: sum.thousandths / 1000})
        : money(sum.unit, decimalsOf(sum)).format(sum.thousandths / 1000),
    play: ({score: scale}, {score, lamp}) =>
      scale
        ? number.format(score / 10 ** scale.decimals) + SCORE_SIGNS[scale.unit]
        : wordLamp(lamp),
    rating: ({decimals}, {rating, estimate}) =>
      (estimate ? '≈' : '') + writeFixed(rating, decimals),
  };
};

export default useToolWords;
