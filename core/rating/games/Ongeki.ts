import {
  levels,
  line,
  points,
  product,
  rowAt,
  type Formula,
  type Table,
} from '../Shapes';

const RATED_FROM = 800_000;

// What is added to the constant, in hundredths and in thousandths.
const CORNERS: Table<[classic: number, refresh: number]> = [
  [1_010_000, 200, 2000],
  [1_007_500, 200, 1750],
  [1_000_000, 150, 1250],
  [990_000, 100, 750],
  [970_000, 0, 0],
  [900_000, -400, -4000],
  [RATED_FROM, -600, -6000],
];

const RANKS: Table<[rank: string, refreshBonus: number]> = [
  [1_007_500, 'SSS+', 300],
  [1_000_000, 'SSS', 200],
  [990_000, 'SS', 100],
  [970_000, 'S', 0],
  [940_000, 'AAA', 0],
  [900_000, 'AA', 0],
  [850_000, 'A', 0],
  [800_000, 'BBB', 0],
  [750_000, 'BB', 0],
  [700_000, 'B', 0],
  [500_000, 'C', 0],
  [0, 'D', 0],
];

const CHARTS = {constant: levels(160, 1), hiddenConstants: true};

const TECHNICAL = {
  ...CHARTS,
  score: points(1_010_000),
  ranks: RANKS,
  isEstimate: (_c: number, s: number) => s < 900_000,
};

const added = (column: 1 | 2, s: number): number =>
  line(
    CORNERS.map(row => [row[0], row[column]]),
    s,
  );

export const ongekiClassic: Formula = {
  ...TECHNICAL,
  decimals: 2,
  rating: (c, s) => (s < RATED_FROM ? 0 : c * 10 + added(1, s)),
};

export const ongekiRefresh: Formula = {
  ...TECHNICAL,
  decimals: 3,
  lamps: {
    NONE: 0,
    FB: 50,
    FC: 100,
    FC_FB: 150,
    AB: 300,
    AB_FB: 350,
    ABP_FB: 400,
  },
  topLamp: {lamp: 'ABP_FB', from: 1_010_000},
  rating: (c, s, bonus) =>
    s < RATED_FROM ? 0 : c * 100 + added(2, s) + rowAt(RANKS, s)[2] + bonus,
};

export const ongekiPlatinum: Formula = {
  ...CHARTS,
  // The sixth star stands for the rainbow grade, which is worth the fifth.
  score: {unit: 'stars', min: 0, max: 6, decimals: 0},
  decimals: 3,
  ranks: [6, 5, 4, 3, 2, 1, 0].map(stars => [stars, null]),
  rating: (c, stars) => product([Math.min(stars, 5), c, c], 100),
};
