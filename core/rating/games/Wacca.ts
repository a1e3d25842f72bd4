import {levels, points, rowAt, type Formula, type Table} from '../Shapes';

const FACTORS: Table<[hundredths: number]> = [
  [990_000, 400],
  [980_000, 375],
  [970_000, 350],
  [960_000, 325],
  [950_000, 300],
  [940_000, 275],
  [920_000, 250],
  [900_000, 200],
  [850_000, 150],
  [800_000, 100],
  [700_000, 80],
  [600_000, 70],
  [500_000, 60],
  [400_000, 50],
  [300_000, 40],
  [200_000, 30],
  [100_000, 20],
  [1, 10],
  [0, 0],
];

export const wacca: Formula = {
  constant: levels(151, 1),
  hiddenConstants: true,
  score: points(1_000_000),
  decimals: 3,
  ranks: [
    [1_000_000, 'MASTER'],
    [990_000, 'SSS+'],
    [980_000, 'SSS'],
    [970_000, 'SS+'],
    [950_000, 'SS'],
    [930_000, 'S+'],
    [900_000, 'S'],
    [850_000, 'AAA'],
    [800_000, 'AA'],
    [700_000, 'A'],
    // Sources differ on the ranks below A.
    [0, null],
  ],
  rating: (c, s) => c * rowAt(FACTORS, s)[1],
  isEstimate: (_c, s) => s < 800_000,
};
