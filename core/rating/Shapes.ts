import type {Scale} from '../text/FixedPoint';

/**
 * A game's formula. Constants, scores and ratings are all whole numbers of
 * their smallest unit (13.7 is 137), so nothing is rounded until the end.
 */
export interface Formula {
  constant: Scale;
  /** The level on the cabinet only hints at the constant. */
  hiddenConstants?: boolean;
  /** Null where the lamp alone decides. */
  score: (Scale & {unit: 'points' | 'percent' | 'stars'}) | null;
  /** What the game calls the score, where that is easily mistaken. */
  scoreName?: 'musicRate';
  /** Of the rating. */
  decimals: number;
  /** Each lamp's bonus or factor, null for a play worth nothing. The first is the default. */
  lamps?: Record<string, number | null>;
  /** The lamp that the highest score implies, and the least score that allows it. */
  topLamp?: {lamp: string; from: number};
  ranks: Table<[rank: string | null, ...unknown[]]>;
  /** A failed play ranks as if it scored this at most. */
  failedRankCap?: number;
  rating: (constant: number, score: number, lamp: number) => number;
  /** Whether sources conflict on these inputs, or only one covers them. */
  isEstimate?: (constant: number, score: number) => boolean;
}

/** Highest row first, down to zero. A row applies from its score upwards. */
export type Table<Cells extends unknown[]> = [from: number, ...Cells][];

export const rowAt = <Cells extends unknown[]>(
  table: Table<Cells>,
  score: number,
): [from: number, ...Cells] => table.find(([from]) => score >= from)!;

/** Multiplies, then divides once. The largest product is far below 2⁵³. */
export const product = (factors: number[], divisor: number): number =>
  Math.floor(factors.reduce((result, factor) => result * factor) / divisor);

/** Straight lines between corners, highest first, and level above the highest. */
export const line = (
  corners: [score: number, value: number][],
  score: number,
): number => {
  const index = corners.findIndex(([from]) => score >= from);
  const [from, low] = corners[index];
  if (index === 0) {
    return low;
  }
  const [to, high] = corners[index - 1];
  return low + product([high - low, score - from], to - from);
};

export const levels = (max: number, decimals = 0): Scale => ({
  min: 10 ** decimals,
  max,
  decimals,
});

export const points = (max: number): Formula['score'] => ({
  unit: 'points',
  min: 0,
  max,
  decimals: 0,
});

export const percent = (max: number, decimals: number): Formula['score'] => ({
  unit: 'percent',
  min: 0,
  max,
  decimals,
});
