import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {readFixed, type Scale} from '../text/FixedPoint';
import {readDecimal, readWholeNumber} from '../text/TypedNumber';

export const TOKENS = 'tokens';

/** Tokens, then ISO 4217 codes, those of most arcades first. */
export const UNITS = [
  TOKENS,
  ...`JPY USD TWD CNY KRW HKD EUR GBP AED ARS AUD BDT BHD BND BOB BRL CAD CHF CLP
  COP CRC CZK DKK DOP EGP GTQ HNL HUF IDR ILS INR ISK JOD KHR KWD KZT LAK LKR
  MAD MMK MNT MOP MXN MYR NIO NOK NZD OMR PEN PHP PKR PLN PYG QAR RON RSD RUB
  SAR SEK SGD THB TND TRY UAH UYU VES VND ZAR`.split(/\s+/),
];

// ISO 4217's decimals, where they are not two.
const WHOLE = ['CLP', 'ISK', 'JPY', 'KRW', 'PYG', 'VND'];
const IN_THOUSANDTHS = ['BHD', 'JOD', 'KWD', 'OMR', 'TND'];

/** Under a million, and no finer than the unit divides. */
export const priceScale = (unit: string): Scale => {
  const finest = IN_THOUSANDTHS.includes(unit) ? 3 : 2;
  const decimals = WHOLE.includes(unit) ? 0 : finest;
  return {min: 0, max: 10 ** (6 + decimals) - 1, decimals};
};

export interface Amount {
  unit: string;
  /** Always whole, so that sums are exact. */
  thousandths: number;
}

/** How many decimals to show: none for a whole sum. */
export const decimalsOf = ({unit, thousandths}: Amount): number =>
  thousandths % 1000 ? priceScale(unit).decimals : 0;

/** Credits played one after another at one price. */
export interface CreditRun extends Amount {
  count: number;
}

/** `1,000` and `1.000` are a thousand, except in a currency that has three decimals. */
export const readPrice = (text: string, unit: string): Amount | null => {
  const scale = priceScale(unit);
  const units = readFixed(
    text.replace(/^\s*[A-Z]{0,2}\p{Sc}|[\p{Sc}円元원]\s*$/u, ''),
    scale,
    scale.decimals === 3 ? readDecimal : readWholeNumber,
  );
  return units === null
    ? null
    : {unit, thousandths: units * 10 ** (3 - scale.decimals)};
};

export const addCredit = (
  runs: readonly CreditRun[],
  price: Amount,
): CreditRun[] => {
  const last = runs.at(-1);
  return last?.unit === price.unit && last.thousandths === price.thousandths
    ? [...runs.slice(0, -1), {...last, count: last.count + 1}]
    : [...runs, {...price, count: 1}];
};

export const undoCredit = (runs: readonly CreditRun[]): CreditRun[] =>
  runs
    .map((run, index) =>
      index === runs.length - 1 ? {...run, count: run.count - 1} : run,
    )
    .filter(run => run.count > 0);

export const countCredits = (runs: readonly CreditRun[]): number =>
  sumBy(runs, run => run.count);

/** One total for each unit. Yen are never added to dollars or to tokens. */
export const totalsOf = (runs: readonly CreditRun[]): Amount[] =>
  Object.entries(groupBy(runs, run => run.unit)).map(([unit, inUnit]) => ({
    unit,
    thousandths: sumBy(inUnit, run => run.count * run.thousandths),
  }));
