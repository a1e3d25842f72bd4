import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chartEntry} from '../../core/rating/ChartEntry';
import {FORMULA_IDS} from '../../core/rating/Formulas';
import {outlookOf} from '../../core/rating/Outlook';
import {
  FORMULAS,
  lampFor,
  rate,
  readPlay,
  resultOf,
} from '../../core/rating/Rating';
import {aGame, aSong} from '../support/Records';

const VECTORS = readFileSync(path.join(__dirname, 'RatingVectors.csv'), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(row => row.split(','));

const read = (id, constant, score, lamp = '') =>
  readPlay(FORMULAS[id], {constant, score, lamp});

test('every vector matches, and every formula has vectors', () => {
  expect(
    VECTORS.map(row => [...row.slice(0, 4), rate(...row.slice(0, 4))]),
  ).toEqual(VECTORS);
  expect(new Set(VECTORS.map(([id]) => id))).toEqual(new Set(FORMULA_IDS));
});

test.each([
  ['chunithm', '15.7', '1,009,000', '17.85'],
  ['gitadora', '9.20', '100 %', '184.00'],
  ['chunithm', '13,7', '1.007.500', '15.70'],
  ['chunithm', ' １３．７ ', '１，００７，５００', '15.70'],
  ['chunithm', '１３。７', '1 007 500', '15.70'],
  ['chunithm', '13.', '975,000,', '13.00'],
  ['chunithm', '13', '1000,000', '14.00'],
  ['chunithm', '13', '１００，７５００', '15.00'],
  ['maimai-dx', '13.70', '100.5%', '308'],
  ['maimai-dx', '13.7', '１００，５００％', '308'],
  ['maimai-dx', '13.7', '101', '309'],
  ['sdvx-exceed-gear', '20.0', '10,000,000', '0.462'],
])('%s reads %j and %j, and picks the lamp', (id, constant, score, text) => {
  expect(rate(id, constant, score, '')).toBe(text);
});

test.each([
  ['constructor', '13', '1', '', /formula/],
  ['chunithm', '', '1000000', '', /constant/],
  ['chunithm', '13+', '1000000', '', /constant/],
  ['chunithm', '13.75', '1000000', '', /constant/],
  ['chunithm', '13', '1010001', '', /score/],
  ['chunithm', '13', '100%', '', /score/],
  ['chunithm', '13', '100.75', '', /score/],
  ['chunithm', '13', '-1', '', /score/],
  ['chunithm', '13', '1000000', 'AP', /lamp/],
  ['maimai-dx', '13', '99.9999', 'AP', /lamp/],
  ['maimai-dx', '13', '101', 'NONE', /lamp/],
  ['sdvx-nabla', '13', '9999999', 'PUC', /lamp/],
  ['sdvx-nabla', '13', '9999999', 'toString', /lamp/],
])('%s refuses %j, %j, %j', (id, constant, score, lamp, cause) => {
  expect(() => rate(id, constant, score, lamp)).toThrow(cause);
});

test('a wrong value is told its range, and a blank one nothing', () => {
  expect(read('chunithm', '17', 'x').faults).toMatchObject({
    constant: {values: {min: '1.0', max: '16.0', step: '0.1'}},
    score: {values: {min: 0, max: 1010000}},
  });
  expect(read('chunithm', '', ' ').faults).toEqual({});
});

test.each([
  ['ongeki-classic', '13', '850000', '', 800, 'A', true],
  ['ongeki-refresh', '13', '799999', 'FB', 0, 'BB', true],
  ['ongeki-refresh', '13', '900000', '', 9000, 'AA', false],
  ['sdvx-nabla', '20', '7500000', '', 255, 'B', false],
  ['sdvx-exceed-gear', '20', '7500000', '', 255, 'B', true],
  ['sdvx-nabla', '20', '6999999', '', 229, 'C', true],
  ['wacca', '10', '799999', '', 8000, 'A', true],
  ['popn-classic', '40', '50000', '', 7408, 'D', true],
  ['popn-classic', '40', '99000', 'FAILED', 8253, 'A', false],
  ['piu-phoenix', '11', '925000', '', 116, 'AA+', true],
  ['piu-phoenix', '29', '925000', 'FAILED', 0, 'AA+', false],
  ['piu-phoenix2-single', '27', '995000', '', 43500, 'SSS+', true],
  ['piu-phoenix2-double', '27', '995000', '', 42000, 'SSS+', false],
])(
  '%s %s at %s %s gives its rank and tells an estimate',
  (id, constant, score, lamp, rating, rank, estimate) => {
    expect(read(id, constant, score, lamp).result).toMatchObject({
      rating,
      rank,
      estimate,
    });
  },
);

test('the score for a target is the least that reaches it', () => {
  const plays = fc
    .constantFrom(...Object.values(FORMULAS).filter(({score}) => score))
    .chain(formula =>
      fc.record({
        formula: fc.constant(formula),
        constant: fc.integer(formula.constant),
        lamp: fc.constantFrom(
          '',
          ...Object.keys(formula.lamps ?? {}).filter(
            lamp => formula.lamps[lamp] !== null,
          ),
        ),
        score: fc.oneof(
          fc.integer(formula.score),
          fc.integer({
            min: Math.floor(formula.score.max * 0.9),
            max: formula.score.max,
          }),
        ),
        beyond: fc.nat(1),
        share: fc.double({min: 0, max: 1, noNaN: true}),
      }),
    );
  fc.assert(
    fc.property(plays, ({formula, constant, lamp, score, beyond, share}) => {
      const ratingAt = (at, wanted = lamp) =>
        resultOf(formula, {
          constant,
          score: at,
          lamp: lampFor(formula, at, wanted),
        }).rating;
      const outlook = outlookOf(formula, constant, lamp);
      const target = Math.min(ratingAt(score) + beyond, outlook.best.rating);
      const {score: least, lamp: named} = outlook.leastFor(target);
      const lower = [
        least - 1,
        score,
        Math.floor(least * share),
        ...formula.ranks.flatMap(([from]) => [from, from - 1]),
      ].filter(at => at >= 0 && at < least);

      expect(ratingAt(least, named)).toBeGreaterThanOrEqual(target);
      expect(
        lower.filter(
          at => Math.max(ratingAt(at), ratingAt(at, named)) >= target,
        ),
      ).toEqual([]);
    }),
    {seed: 6, numRuns: 3000},
  );
});

test.each([
  ['maimai-dx', 137, 'NONE', 308, 100_5000, 'NONE'],
  ['maimai-dx', 137, 'NONE', 309, 100_5000, 'AP'],
  ['sdvx-exceed-gear', 20, 'FAILED', 388, 9_700_000, 'CLEAR'],
  ['sdvx-exceed-gear', 20, 'UC', 462, 10_000_000, 'PUC'],
])(
  '%s %i after %s reaches %i with %i %s',
  (id, constant, had, target, score, lamp) => {
    expect(
      outlookOf(FORMULAS[id], constant, had).leastFor(target),
    ).toMatchObject({score, lamp});
  },
);

test('each higher rank is listed once, from where it begins', () => {
  const {result} = read('maimai-dx', '13.7', '99.2');
  expect(
    outlookOf(FORMULAS['maimai-dx'], 137, 'NONE')
      .above(result)
      .map(({rank, score, rating}) => [rank, score, rating]),
  ).toEqual([
    ['SSS+', 1005000, 308],
    ['SSS', 1000000, 295],
    ['SS+', 995000, 287],
  ]);
});

test('flare skill climbs by flare, since it has no score', () => {
  const {result} = read('ddr-flare', '18', '', 'VIII');
  const outlook = outlookOf(FORMULAS['ddr-flare'], 18, 'VIII');
  expect(outlook.above(result).map(({lamp}) => lamp)).toEqual(['EX', 'IX']);
  expect([884, 885].map(target => outlook.leastFor(target).lamp)).toEqual([
    'VI',
    'VII',
  ]);
});

test.each([
  ['chunithm', {level: '14', constant: 14}, 'chunithm', '14.0'],
  ['chunithm', {level: '14'}, 'chunithm', ''],
  ['maimai-dx', {level: '13+'}, 'maimai-dx', ''],
  ['gitadora', {level: '7.20'}, 'gitadora', '7.20'],
  ['ddr-flare', {level: '?'}, 'ddr-flare', ''],
  [
    'piu-phoenix2-single',
    {level: '20', difficulty: 'FULL SONG DOUBLE'},
    'piu-phoenix2-double',
    '20',
  ],
])(
  'a %s chart %j fills in %s %j',
  (ratingFormula, chart, formula, constant) => {
    const {charts} = aSong({charts: [chart]});
    expect(chartEntry(aGame({ratingFormula}), charts[0])).toEqual({
      formula,
      constant,
    });
  },
);
