import {
  levels,
  percent,
  product,
  rowAt,
  type Formula,
  type Table,
} from '../Shapes';

const COUNTED_UP_TO = 100_5000;

// Rows that end in 999 cover that one score.
const RANKS: Table<[rank: string, tenths: number]> = [
  [100_5000, 'SSS+', 224],
  [100_4999, 'SSS', 222],
  [100_0000, 'SSS', 216],
  [99_9999, 'SS+', 214],
  [99_5000, 'SS+', 211],
  [99_0000, 'SS', 208],
  [98_9999, 'S+', 206],
  [98_0000, 'S+', 203],
  [97_0000, 'S', 200],
  [96_9999, 'AAA', 176],
  [94_0000, 'AAA', 168],
  [90_0000, 'AA', 152],
  [80_0000, 'A', 136],
  [79_9999, 'BBB', 128],
  [75_0000, 'BBB', 120],
  [70_0000, 'BB', 112],
  [60_0000, 'B', 96],
  [50_0000, 'C', 80],
  [40_0000, 'D', 64],
  [30_0000, 'D', 48],
  [20_0000, 'D', 32],
  [10_0000, 'D', 16],
  [0, 'D', 0],
];

export const maimaiDx: Formula = {
  constant: levels(150, 1),
  hiddenConstants: true,
  score: percent(101_0000, 4),
  decimals: 0,
  lamps: {NONE: 0, AP: 1},
  topLamp: {lamp: 'AP', from: 100_0000},
  ranks: RANKS,
  rating: (c, s, bonus) =>
    product([c, rowAt(RANKS, s)[2], Math.min(s, COUNTED_UP_TO)], 1e8) + bonus,
};
