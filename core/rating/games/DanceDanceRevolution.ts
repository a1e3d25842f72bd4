import {levels, product, type Formula} from '../Shapes';

// From level 1.
const BASES = [
  145, 155, 170, 185, 205, 230, 255, 290, 335, 400, 465, 510, 545, 575, 600,
  620, 635, 650, 665,
];

const FLARES = 'NONE I II III IV V VI VII VIII IX EX'.split(' ');

export const ddrFlare: Formula = {
  constant: levels(19),
  score: null,
  decimals: 0,
  lamps: {
    ...Object.fromEntries(FLARES.map((name, flare) => [name, flare])),
    FAILED: null,
  },
  ranks: [[0, null]],
  rating: (c, _s, flare) => product([BASES[c - 1], 100 + 6 * flare], 100),
};
