import {levels, points, product, type Formula} from '../Shapes';

const RATED_FROM = 50_000;

export const popnClassic: Formula = {
  constant: levels(50),
  score: points(100_000),
  decimals: 2,
  lamps: {CLEAR: 3000, EASY: 3000, FC: 5000, PERFECT: 5000, FAILED: 0},
  topLamp: {lamp: 'PERFECT', from: 100_000},
  ranks: [
    [98_000, 'S'],
    [95_000, 'AAA'],
    [90_000, 'AA'],
    [82_000, 'A'],
    [72_000, 'B'],
    [62_000, 'C'],
    [50_000, 'D'],
    [0, 'E'],
  ],
  failedRankCap: 82_000,
  rating: (c, s, bonus) =>
    s < RATED_FROM
      ? 0
      : product([10_000 * c + s - RATED_FROM + bonus, 100], 5440),
  isEstimate: (_c, s) => s === RATED_FROM,
};
