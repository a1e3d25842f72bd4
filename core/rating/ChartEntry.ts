import type {Game} from '../games/Game';
import type {Chart} from '../songs/Song';
import {readFixed, writeFixed} from '../text/FixedPoint';
import {isFormulaId, type FormulaId} from './Formulas';
import {FORMULAS} from './Rating';

export interface ChartEntry {
  formula: FormulaId;
  /** Blank when it is not known. */
  constant: string;
}

// One Pump It Up game holds both kinds of chart, and each has its own formula.
const formulaFor = (ofGame: FormulaId, {difficulty}: Chart): FormulaId => {
  const kind = /single|double/.exec(difficulty.toLowerCase());
  const ofChart = kind && ofGame.replace(/single|double/, kind[0]);
  return isFormulaId(ofChart) ? ofChart : ofGame;
};

/** What a chart fills into the calculator. Null when its game has no formula. */
export const chartEntry = (game: Game, chart: Chart): ChartEntry | null => {
  if (!isFormulaId(game.ratingFormula)) {
    return null;
  }
  const formula = formulaFor(game.ratingFormula, chart);
  const {constant: scale, hiddenConstants} = FORMULAS[formula];
  const given = chart.constant?.toString() ?? '';
  const units = readFixed(given || (hiddenConstants ? '' : chart.level), scale);
  return {
    formula,
    constant: units === null ? given : writeFixed(units, scale.decimals),
  };
};
