import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import keyBy from 'lodash/keyBy';
import union from 'lodash/union';

type Fields = Record<string, unknown>;
type Row = {key: string};

const isFields = (value: unknown): value is Fields => isPlainObject(value);

const isRows = (value: unknown): value is Row[] =>
  Array.isArray(value) && value.every(row => typeof row?.key === 'string');

const mergeFields = ([base, mine, theirs]: Fields[]): Fields =>
  Object.fromEntries(
    union(Object.keys(mine), Object.keys(theirs)).map(field => [
      field,
      mergeEdits(base[field], mine[field], theirs[field]),
    ]),
  );

const mergeRows = (versions: Row[][]): Row[] => {
  const [base, mine, theirs] = versions.map(rows => keyBy(rows, 'key'));
  const [, myKeys, theirKeys] = versions.map(rows => rows.map(row => row.key));
  return union(theirKeys, myKeys)
    .map(key => mergeEdits(base[key], mine[key], theirs[key]))
    .filter(Boolean);
};

/**
 * Joins two edits of `base`; where both changed one value, `mine` stands.
 * Objects join field by field, and lists of rows with a `key` row by row. Any
 * other list is one value.
 */
export const mergeEdits = <Value>(
  base: Value,
  mine: Value,
  theirs: Value,
): Value => {
  const versions: unknown[] = [base, mine, theirs];
  if (isEqual(mine, base)) {
    return theirs;
  }
  if (versions.every(isFields)) {
    return mergeFields(versions) as Value;
  }
  return versions.every(isRows) ? (mergeRows(versions) as Value) : mine;
};
