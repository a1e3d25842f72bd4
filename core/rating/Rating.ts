import {message, type Message} from '../messages/Message';
import {describeScale, readFixed, writeFixed} from '../text/FixedPoint';
import {isFormulaId, type FormulaId} from './Formulas';
import {chunithm} from './games/Chunithm';
import {ddrFlare} from './games/DanceDanceRevolution';
import {gitadora} from './games/Gitadora';
import {jubeat} from './games/Jubeat';
import {maimaiDx} from './games/Maimai';
import {ongekiClassic, ongekiPlatinum, ongekiRefresh} from './games/Ongeki';
import {popnClassic} from './games/Popn';
import {
  piuPhoenix,
  piuPhoenix2Double,
  piuPhoenix2Single,
} from './games/PumpItUp';
import {sdvxExceedGear, sdvxNabla} from './games/SoundVoltex';
import {wacca} from './games/Wacca';
import {rowAt, type Formula} from './Shapes';

export const FORMULAS: Record<FormulaId, Formula> = {
  'maimai-dx': maimaiDx,
  chunithm,
  'ongeki-refresh': ongekiRefresh,
  'ongeki-platinum': ongekiPlatinum,
  'ongeki-classic': ongekiClassic,
  'sdvx-nabla': sdvxNabla,
  'sdvx-exceed-gear': sdvxExceedGear,
  wacca,
  jubeat,
  gitadora,
  'popn-classic': popnClassic,
  'ddr-flare': ddrFlare,
  'piu-phoenix': piuPhoenix,
  'piu-phoenix2-single': piuPhoenix2Single,
  'piu-phoenix2-double': piuPhoenix2Double,
};

/** In the formula's smallest units. The lamp is blank where it has none. */
export interface Play {
  constant: number;
  score: number;
  lamp: string;
}

export type TypedPlay = Record<keyof Play, string>;

export interface Result extends Play {
  rating: number;
  rank: string | null;
  estimate: boolean;
}

export const resultOf = (formula: Formula, play: Play): Result => {
  const {constant, score, lamp} = play;
  const worth = formula.lamps ? formula.lamps[lamp] : 0;
  const rankCap = lamp === 'FAILED' ? formula.failedRankCap : undefined;
  return {
    ...play,
    rating:
      worth === null ? 0 : Math.max(0, formula.rating(constant, score, worth)),
    rank: rowAt(formula.ranks, Math.min(score, rankCap ?? score))[1],
    estimate: worth !== null && !!formula.isEstimate?.(constant, score),
  };
};

/** A lamp as players write it: `ABP_FB` is AB+ FB. */
export const lampName = (lamp: string): string =>
  lamp.replace('ABP', 'AB+').replace('_', ' ');

/** The lamp that the score leaves no choice about, if any. */
export const impliedLamp = (
  formula: Formula,
  score: number | null,
): string | undefined =>
  score === formula.score?.max ? formula.topLamp?.lamp : undefined;

/** The wanted lamp if that score allows it, or else the one that goes with the score. */
export const lampFor = (
  formula: Formula,
  score: number | null,
  wanted: string,
): string => {
  const lamps = Object.keys(formula.lamps ?? {});
  const {topLamp} = formula;
  const tooLow = wanted === topLamp?.lamp && (score ?? Infinity) < topLamp.from;
  return (
    impliedLamp(formula, score) ??
    (lamps.includes(wanted) && !tooLow ? wanted : (lamps[0] ?? ''))
  );
};

const SCORE_MARKS = {
  // Points have no fraction, so `1007,000` and `100,7000` are grouped too.
  points: /[.,．，。、](?=[\d０-９]{3})/g,
  percent: /[%％]\s*$/,
  stars: /[★☆]/,
};

const readScore = ({score}: Formula, text: string): number | null =>
  score ? readFixed(text.replace(SCORE_MARKS[score.unit], ''), score) : 0;

export interface Reading {
  constant: number | null;
  score: number | null;
  lamp: string;
  /** Null until every field is filled in and right. */
  result: Result | null;
  /** What is wrong with each field that is filled in. */
  faults: Partial<Record<keyof Play, Message>>;
}

/** Reads the calculator's fields as far as they go. */
export const readPlay = (formula: Formula, typed: TypedPlay): Reading => {
  const constant = readFixed(typed.constant, formula.constant);
  const score = readScore(formula, typed.score);
  const lamp = lampFor(formula, score, typed.lamp);
  const {score: scale, topLamp} = formula;
  const faults: Reading['faults'] = {};

  if (constant === null && typed.constant.trim()) {
    faults.constant = describeScale(formula.constant);
  }
  if (scale && score === null && typed.score.trim()) {
    faults.score = describeScale(scale);
  }
  if (scale && typed.lamp === topLamp?.lamp && lamp !== typed.lamp) {
    faults.lamp = message(
      scale.unit === 'percent'
        ? 'cabinet.lampNeedsPercent'
        : 'cabinet.lampNeedsScore',
      {lamp: lampName(typed.lamp), score: topLamp.from / 10 ** scale.decimals},
    );
  }
  const result =
    constant === null || score === null || faults.lamp
      ? null
      : resultOf(formula, {constant, score, lamp});
  return {constant, score, lamp, result, faults};
};

/**
 * One chart's rating as the game shows it. A blank lamp is picked to suit the
 * score. Throws a RangeError that names the input which cannot be right.
 */
export const rate = (
  formulaId: string,
  constant: string,
  score: string,
  lamp = '',
): string => {
  if (!isFormulaId(formulaId)) {
    throw new RangeError(`Unknown formula: ${formulaId}`);
  }
  const formula = FORMULAS[formulaId];
  const typed = {constant, score, lamp};
  const reading = readPlay(formula, typed);
  if (!reading.result || (lamp && lamp !== reading.lamp)) {
    const field =
      (['constant', 'score'] as const).find(name => reading[name] === null) ??
      'lamp';
    throw new RangeError(
      `Impossible ${field} for this ${formulaId} play: "${typed[field]}"`,
    );
  }
  return writeFixed(reading.result.rating, formula.decimals);
};
