import {levels, line, points, type Formula} from '../Shapes';

export const chunithm: Formula = {
  constant: levels(160, 1),
  hiddenConstants: true,
  score: points(1_010_000),
  decimals: 2,
  ranks: [
    [1_009_000, 'SSS+'],
    [1_007_500, 'SSS'],
    [1_005_000, 'SS+'],
    [1_000_000, 'SS'],
    [990_000, 'S+'],
    [975_000, 'S'],
    [950_000, 'AAA'],
    [925_000, 'AA'],
    [900_000, 'A'],
    [800_000, 'BBB'],
    [700_000, 'BB'],
    [600_000, 'B'],
    [500_000, 'C'],
    [0, 'D'],
  ],
  rating: (tenths, s) => {
    const c = tenths * 10;
    return line(
      [
        [1_009_000, c + 215],
        [1_007_500, c + 200],
        [1_005_000, c + 150],
        [1_000_000, c + 100],
        [975_000, c],
        [900_000, c - 500],
        [800_000, (c - 500) / 2],
        [500_000, 0],
        [0, 0],
      ],
      s,
    );
  },
};
