import {levels, percent, product, type Formula} from '../Shapes';

export const jubeat: Formula = {
  constant: levels(109, 1),
  score: percent(1200, 1),
  scoreName: 'musicRate',
  decimals: 1,
  lamps: {CLEAR: 0, FAILED: null},
  // Ranks go by points, which the music rate does not tell, so these have no name.
  ranks: [1200, 1150, 1100, 1050, 1000, 950, 900, 850, 800, 0].map(rate => [
    rate,
    null,
  ]),
  rating: (c, rate) => product([c, 125, rate], 9900),
};
