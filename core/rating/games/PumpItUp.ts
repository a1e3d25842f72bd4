import {
  levels,
  points,
  product,
  rowAt,
  type Formula,
  type Table,
} from '../Shapes';

const RATED_FROM_LEVEL = 10;

const PHOENIX: Table<[grade: string, hundredths: number]> = [
  [995_000, 'SSS+', 150],
  [990_000, 'SSS', 144],
  [985_000, 'SS+', 138],
  [980_000, 'SS', 132],
  [975_000, 'S+', 126],
  [970_000, 'S', 120],
  [960_000, 'AAA+', 115],
  [950_000, 'AAA', 110],
  [925_000, 'AA+', 105],
  [900_000, 'AA', 100],
  [825_000, 'A+', 90],
  [750_000, 'A', 80],
  [650_000, 'B', 70],
  [550_000, 'C', 60],
  [450_000, 'D', 50],
  [0, 'F', 40],
];

const PHOENIX_2: Table<[grade: string, single: number, double: number]> = [
  [995_000, 'SSS+', 150, 150],
  [990_000, 'SSS', 149, 149],
  [985_000, 'SS+', 148, 148],
  [980_000, 'SS', 147, 147],
  [975_000, 'S+', 146, 146],
  [970_000, 'S', 145, 145],
  [960_000, 'AAA+', 143, 143],
  [950_000, 'AAA', 141, 141],
  [940_000, 'AA+', 139, 139],
  [920_000, 'AA', 136, 137],
  [900_000, 'A+', 133, 135],
  [800_000, 'A', 128, 130],
  [700_000, 'B', 120, 125],
  [600_000, 'C', 110, 120],
  [500_000, 'D', 100, 110],
  [0, 'F', 90, 100],
];

const PLAYS = {constant: levels(29), score: points(1_000_000)};

const phoenixHundredths = (c: number, s: number): number =>
  (100 + 5 * (c - 10) * (c - 9)) * rowAt(PHOENIX, s)[2];

export const piuPhoenix: Formula = {
  ...PLAYS,
  decimals: 0,
  lamps: {CLEAR: 0, FAILED: null},
  ranks: PHOENIX,
  // The one formula that rounds to nearest.
  rating: (c, s) =>
    c < RATED_FROM_LEVEL ? 0 : product([phoenixHundredths(c, s) + 50], 100),
  isEstimate: (c, s) =>
    c >= RATED_FROM_LEVEL &&
    (s < 450_000 || c === 29 || phoenixHundredths(c, s) % 100 === 50),
};

const phoenix2 = (
  column: 2 | 3,
  levelsUp: number,
  plates: {EG: number; UG: number},
): Formula => ({
  ...PLAYS,
  decimals: 2,
  lamps: {RG: 0, FG: 2, TG: 4, MG: 6, SG: 8, ...plates, PG: 20, FAILED: null},
  topLamp: {lamp: 'PG', from: 1_000_000},
  ranks: PHOENIX_2,
  rating: (c, s, plate) => {
    const n = c + levelsUp;
    const base = n <= 24 ? 130 + 5 * n : 10 + 10 * n;
    return c < RATED_FROM_LEVEL
      ? 0
      : product([base, rowAt(PHOENIX_2, s)[column] * 10 + plate], 10);
  },
  isEstimate: (c, s) =>
    c >= RATED_FROM_LEVEL &&
    ((s >= 450_000 && s <= 690_646) || c + levelsUp > 27),
});

export const piuPhoenix2Single = phoenix2(2, 1, {EG: 14, UG: 17});
export const piuPhoenix2Double = phoenix2(3, 0, {EG: 12, UG: 16});
