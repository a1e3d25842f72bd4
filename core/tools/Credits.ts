import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {readFixed, type Scale} from '../text/FixedPoint';
import {readWholeNumber} from '../text/TypedNumber';

export const TOKENS = 'tokens';

/** Tokens, then ISO 4217 codes, those of most arcades first. None is finer than a hundredth. */
export const UNITS = [
  TOKENS,
  ...'JPY USD TWD CNY KRW HKD EUR GBP AED ARS AUD BND BRL CAD CHF CLP COP CZK DKK HUF IDR INR MMK MOP MXN MYR NOK NZD PEN PHP PLN RUB SAR SEK SGD THB TRY VND ZAR'.split(
    ' ',
  ),
];

export const PRICE_SCALE: Scale = {min: 0, max: 999_999_99, decimals: 2};

export interface Amount {
  unit: string;
  /** Always whole, so that sums are exact. */
  hundredths: number;
}

/** Credits played one after another at one price. */
export interface CreditRun extends Amount {
  count: number;
}

/** A price in hundredths. No price has three decimals, so `1,000` and `1.000` are a thousand. */
export const readPrice = (text: string): number | null =>
  readFixed(
    text.replace(/^\s*[A-Z]{0,2}\p{Sc}|[\p{Sc}円元원]\s*$/u, ''),
    PRICE_SCALE,
    readWholeNumber,
  );

export const addCredit = (
  runs: readonly CreditRun[],
  price: Amount,
): CreditRun[] => {
  const last = runs.at(-1);
  return last?.unit === price.unit && last.hundredths === price.hundredths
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
    hundredths: sumBy(inUnit, run => run.count * run.hundredths),
  }));
