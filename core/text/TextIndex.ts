/* eslint-disable no-bitwise */

/** The positions of the first `limit` texts that hold every needle. */
export type TextIndex = (needles: readonly string[], limit: number) => number[];

// A prime, so that characters spread over all of the rows.
const ROWS = 1021;

const rowOfPair = (first: number, second: number): number =>
  (first * 131 + second) % ROWS;

const rowsOf = (needle: string): number[] =>
  needle.split('').flatMap((_, at) => {
    const code = needle.charCodeAt(at);
    return at > 0
      ? [rowOfPair(needle.charCodeAt(at - 1), code), code % ROWS]
      : [code % ROWS];
  });

/**
 * Finds substrings without reading every text. Each character and each pair of
 * characters hashes to a row with one bit per text, so a search reads only the
 * texts whose bit is set in all of its rows. Building takes a single pass.
 */
export const createTextIndex = (texts: readonly string[]): TextIndex => {
  const width = Math.ceil(texts.length / 32);
  const bits = new Int32Array(ROWS * width);

  texts.forEach((text, position) => {
    const column = position >> 5;
    const bit = 1 << (position & 31);
    for (let at = 0, before = 0, {length} = text; at < length; at++) {
      const code = text.charCodeAt(at);
      bits[(code % ROWS) * width + column] |= bit;
      bits[rowOfPair(before, code) * width + column] |= bit;
      before = code;
    }
  });

  return (needles, limit) => {
    const starts = [...new Set(needles.flatMap(rowsOf))].map(
      row => row * width,
    );
    const found: number[] = [];
    for (let column = 0; column < width && found.length < limit; column++) {
      let candidates = -1;
      for (let row = 0; row < starts.length && candidates; row++) {
        candidates &= bits[starts[row] + column];
        if (!candidates && row > 0) {
          // A row that rules texts out is tried sooner from here on.
          const telling = starts[row];
          starts[row] = starts[row - 1];
          starts[row - 1] = telling;
        }
      }
      while (candidates && found.length < limit) {
        const lowest = candidates & -candidates;
        const position = column * 32 + 31 - Math.clz32(lowest);
        if (needles.every(needle => texts[position]?.includes(needle))) {
          found.push(position);
        }
        candidates ^= lowest;
      }
    }
    return found;
  };
};
