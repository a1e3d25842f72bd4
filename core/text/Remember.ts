const MAX_REMEMBERED = 20_000;

/**
 * Caches a function of a short text that recurs throughout a catalogue. Unlike
 * lodash's memoize it is bounded, and costs one look-up where there is no JIT.
 */
export const remember = <Result>(
  compute: (text: string) => Result,
): ((text: string) => Result) => {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size === MAX_REMEMBERED) {
        results.clear();
      }
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
};
