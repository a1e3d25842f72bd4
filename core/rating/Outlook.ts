import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';
import {lampFor, resultOf, type Result} from './Rating';
import type {Formula} from './Shapes';

// The plot spans this many ranks from the top, or down to the play if that is lower.
const PLOTTED_RANKS = 8;
const PLOT_SAMPLES = 200;

export interface PlotPoint {
  x: number;
  result: Result;
}

/** What better plays of one chart would give. A rating never falls as a play improves. */
export interface Outlook {
  best: Result;
  /** The least play that reaches a rating, which is at most the best's. */
  leastFor(target: number): Result;
  /** Where each rank above the play begins, best first. */
  above(play: Result | null): Result[];
  /** Plays from left (0) to right (1), and where the given one stands if it is among them. */
  plot(play: Result | null): {
    curve: PlotPoint[];
    /** Where each rank begins, best first. */
    marks: PlotPoint[];
    playX: number | null;
  };
}

/** A chart's plays in rising order: by score, or by lamp where the score plays no part. */
interface Ladder {
  top: number;
  playAt(rung: number): Pick<Result, 'score' | 'lamp'>;
  /** Below zero for a play that is not on the ladder. */
  rungOf(play: Result): number;
  /** The rungs where ranks begin, best first. */
  marks: number[];
}

const ladderOf = (formula: Formula, lamp: string): Ladder => {
  const {score: scale, ranks, lamps = {}} = formula;
  if (scale) {
    return {
      top: scale.max,
      playAt: score => ({score, lamp: lampFor(formula, score, lamp)}),
      rungOf: play => play.score,
      marks: ranks
        .filter(
          ([from, rank], index) =>
            from > 0 && (rank === null || rank !== ranks[index + 1][1]),
        )
        .map(([from]) => from),
    };
  }
  const rated = Object.keys(lamps).filter(name => lamps[name] !== null);
  return {
    top: rated.length - 1,
    playAt: rung => ({score: 0, lamp: rated[rung]}),
    rungOf: play => rated.indexOf(play.lamp),
    marks: range(rated.length).reverse(),
  };
};

export const outlookOf = (
  formula: Formula,
  constant: number,
  lamp: string,
): Outlook => {
  // After a play that is worth nothing, the question is what a clear would give.
  const {top, playAt, rungOf, marks} = ladderOf(
    formula,
    formula.lamps?.[lamp] === null ? '' : lamp,
  );
  const at = (rung: number): Result =>
    resultOf(formula, {constant, ...playAt(rung)});

  return {
    best: at(top),
    leastFor: target => {
      let [low, high] = [0, top];
      while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (at(middle).rating >= target) {
          high = middle;
        } else {
          low = middle + 1;
        }
      }
      const least = at(low);
      // The top score brings its own lamp, so a lower one may do with a better lamp too.
      return least.lamp === formula.topLamp?.lamp && least.lamp !== lamp
        ? outlookOf(formula, constant, least.lamp).leastFor(target)
        : least;
    },
    above: play => marks.filter(mark => !play || mark > rungOf(play)).map(at),
    plot: play => {
      const rung = play ? rungOf(play) : -1;
      const from = Math.min(
        ...marks.slice(0, PLOTTED_RANKS),
        rung < 0 ? top : rung,
      );
      const span = top - from;
      const rungs = range(PLOT_SAMPLES + 1).map(
        sample => from + Math.round((span * sample) / PLOT_SAMPLES),
      );
      const pointAt = (each: number): PlotPoint => ({
        x: (each - from) / span,
        result: at(each),
      });
      return {
        curve: sortedUniq(rungs).map(pointAt),
        marks: marks.filter(mark => mark >= from).map(pointAt),
        playX:
          rung >= 0 && at(rung).lamp === play?.lamp
            ? (rung - from) / span
            : null,
      };
    },
  };
};
