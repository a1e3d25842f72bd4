import {levels, percent, product, type Formula} from '../Shapes';

export const gitadora: Formula = {
  constant: levels(999, 2),
  score: percent(100_00, 2),
  decimals: 2,
  ranks: [
    [100_00, 'MAX'],
    [95_00, 'SS'],
    [80_00, 'S'],
    [73_00, 'A'],
    [63_00, 'B'],
    [0, 'C'],
  ],
  rating: (c, s) => product([c, s], 500),
};
