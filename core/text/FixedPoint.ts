import {message, type Message} from '../messages/Message';
import {readDecimal, readWholeNumber} from './TypedNumber';

/** A range in whole numbers of its smallest unit: 1.0–15.0 is 10–150 with one decimal. */
export interface Scale {
  min: number;
  max: number;
  decimals: number;
}

export const writeFixed = (units: number, decimals: number): string =>
  (units / 10 ** decimals).toFixed(decimals);

/** Typed text in the scale's units. Null when it is outside the scale, or finer. */
export const readFixed = (
  text: string,
  {min, max, decimals}: Scale,
  readNumber = decimals ? readDecimal : readWholeNumber,
): number | null => {
  // A kana keyboard has 。 and 、 for the marks. One at the end is still being typed.
  const value = readNumber(
    text
      .trim()
      .replace(/。/g, '.')
      .replace(/、/g, ',')
      .replace(/[.,．，]$/, ''),
  );
  if (value === null) {
    return null;
  }
  const units = Math.round(value * 10 ** decimals);
  return units / 10 ** decimals === value && units >= min && units <= max
    ? units
    : null;
};

export const describeScale = ({min, max, decimals}: Scale): Message =>
  decimals
    ? message('cabinet.decimalRange', {
        min: writeFixed(min, decimals),
        max: writeFixed(max, decimals),
        step: writeFixed(1, decimals),
      })
    : message('cabinet.wholeRange', {min, max});
