import {
  levels,
  points,
  product,
  rowAt,
  type Formula,
  type Table,
} from '../Shapes';

const GRADES: Table<[grade: string, hundredths: number]> = [
  [9_900_000, 'S', 105],
  [9_800_000, 'AAA+', 102],
  [9_700_000, 'AAA', 100],
  [9_500_000, 'AA+', 97],
  [9_300_000, 'AA', 94],
  [9_000_000, 'A+', 91],
  [8_700_000, 'A', 88],
  [7_500_000, 'B', 85],
  [6_500_000, 'C', 82],
  [0, 'D', 80],
];

// Some sources start a disputed grade this much higher.
const DISPUTED_SPAN = 500_000;

const volforce = (
  constant: Formula['constant'],
  UC: number,
  disputedGrades: string[],
): Formula => ({
  constant,
  score: points(10_000_000),
  decimals: 3,
  lamps: {CLEAR: 100, EXCESSIVE: 102, MAXXIVE: 104, UC, PUC: 110, FAILED: 50},
  topLamp: {lamp: 'PUC', from: 10_000_000},
  ranks: GRADES,
  rating: (c, s, lamp) =>
    product([c, s, rowAt(GRADES, s)[2], lamp], 5e9 * 10 ** constant.decimals),
  isEstimate: (_c, s) => {
    const [from, grade] = rowAt(GRADES, s);
    return disputedGrades.includes(grade) && s < from + DISPUTED_SPAN;
  },
});

export const sdvxNabla = volforce(levels(209, 1), 106, ['C']);
export const sdvxExceedGear = volforce(levels(20), 105, ['B', 'C']);
