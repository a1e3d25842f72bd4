// Several times what the largest valid record needs.
const MAX_VALUES = 10_000;
const MAX_DEPTH = 10;

type Flaw = 'tooLarge' | 'unreadable';

/** Why yup could not safely look at this input, if it could not. */
export const flawInShape = (input: unknown): Flaw | undefined => {
  const queue = [{value: input, depth: 0}];
  for (const {value, depth} of queue) {
    const keys = typeof value === 'object' ? Object.keys(value ?? {}) : [];
    if (queue.length + keys.length > MAX_VALUES || depth > MAX_DEPTH) {
      return 'tooLarge';
    }
    for (const key of keys) {
      // It takes a key such as `toString` for a field of its schema, and throws.
      if (key in Object.prototype) {
        return 'unreadable';
      }
      queue.push({value: Reflect.get(value as object, key), depth: depth + 1});
    }
  }
  return undefined;
};
