/* eslint-disable no-bitwise */
import type {SlicedLoop} from '../time/Slices';

/** The first `limit` items whose text holds every needle; none when all are empty. */
type TextIndex<Item> = (needles: readonly string[], limit: number) => Item[];

// A prime, so that characters spread over all of the rows.
const ROWS = 1021;

const rowOfPair = (first: number, second: number): number =>
  (first * 131 + second) % ROWS;

const rowsOf = (needles: readonly string[]): number[] => {
  const rows: number[] = [];
  for (const needle of needles) {
    for (let at = 0; at < needle.length; at++) {
      rows.push(needle.charCodeAt(at) % ROWS);
      if (at > 0) {
        rows.push(rowOfPair(needle.charCodeAt(at - 1), needle.charCodeAt(at)));
      }
    }
  }
  return rows;
};

/**
 * Finds substrings without reading every text. Each character and each pair of
 * characters hashes to a row with one bit per text, so a search reads only the
 * texts whose bit is set in all of its rows. Unlike a TermIndex it cannot be
 * edited, but over long texts such as addresses it builds twice as fast.
 */
export const createTextIndex = async <Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  forEach: SlicedLoop,
): Promise<TextIndex<Item>> => {
  const width = Math.ceil(items.length / 32);
  const bits = new Int32Array(ROWS * width);
  const texts: string[] = [];

  await forEach(items, item => {
    const text = textOf(item);
    const position = texts.push(text) - 1;
    const column = position >> 5;
    const bit = 1 << (position & 31);
    for (let at = 0, before = 0, {length} = text; at < length; at++) {
      const code = text.charCodeAt(at);
      bits[(code % ROWS) * width + column] |= bit;
      bits[rowOfPair(before, code) * width + column] |= bit;
      before = code;
    }
  });

  // How full a row is, judged by every 32nd text when it is first asked for.
  const weights = new Int32Array(ROWS).fill(-1);
  const weightOf = (row: number): number => {
    if (weights[row] < 0) {
      weights[row] = bits
        .subarray(row * width, (row + 1) * width)
        .reduce((sum, word) => sum + (word & 1), 0);
    }
    return weights[row];
  };

  return (needles, limit) => {
    const starts = rowsOf(needles)
      .sort((one, other) => weightOf(one) - weightOf(other))
      .map(row => row * width);
    const [one = 0, two = one, three = one, four = one] = starts;
    const found: Item[] = [];
    const columns = starts.length ? width : 0;
    for (let column = 0; column < columns && found.length < limit; column++) {
      // The emptiest four rule out nearly everything, without a branch.
      let candidates =
        bits[one + column] &
        bits[two + column] &
        bits[three + column] &
        bits[four + column];
      for (let row = 4; candidates && row < starts.length; row++) {
        candidates &= bits[starts[row] + column];
      }
      while (candidates && found.length < limit) {
        const lowest = candidates & -candidates;
        const position = column * 32 + 31 - Math.clz32(lowest);
        if (needles.every(needle => texts[position].includes(needle))) {
          found.push(items[position]);
        }
        candidates ^= lowest;
      }
    }
    return found;
  };
};
