import {useTranslation} from 'react-i18next';
import {lampName, type Result} from '../../../core/rating/Rating';
import type {Formula} from '../../../core/rating/Shapes';
import {writeFixed} from '../../../core/text/FixedPoint';
import {decimalsOf, TOKENS, type Amount} from '../../../core/tools/Credits';
import useFormats from '../../Hooks/useFormats';

/** Stands where there is no figure yet. */
export const NO_FIGURE = '–';

const SCORE_SIGNS = {points: '', percent: '%', stars: '★'};

interface ToolWords {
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
  const {t} = useTranslation();
  const {number, money} = useFormats();
  const wordLamp = (lamp: string): string =>
    lamp === 'NONE' ? t('tools.rating.noLamp') : lampName(lamp);

  return {
    lamp: wordLamp,
    amount: sum =>
      sum.unit === TOKENS
        ? t('tools.credits.tokens', {count: sum.thousandths / 1000})
        : money(sum.thousandths / 1000, sum.unit, decimalsOf(sum)),
    play: ({score: scale}, {score, lamp}) =>
      scale
        ? number(score / 10 ** scale.decimals) + SCORE_SIGNS[scale.unit]
        : wordLamp(lamp),
    rating: ({decimals}, {rating, estimate}) =>
      (estimate ? '≈' : '') + writeFixed(rating, decimals),
  };
};

export default useToolWords;
