import type {Game} from '../../core/games/Game';
import {
  FORMULA_IDS,
  FORMULA_NAMES,
  type FormulaId,
} from '../../core/rating/Formulas';
import type {Option} from './OptionSheet';

export const gameOption = ({id, name, color}: Game): Option => ({
  value: id,
  label: name,
  dot: color,
});

export const FORMULA_OPTIONS: Option<FormulaId>[] = FORMULA_IDS.map(id => ({
  value: id,
  label: FORMULA_NAMES[id],
}));
