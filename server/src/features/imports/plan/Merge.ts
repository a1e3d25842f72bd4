import isEqual from 'lodash/isEqual';
import type {Findings} from '../Findings';
import type {Given} from './Rules';

/** What several rows say of one thing: each field's first filled value. */
export const merge = <Fields>(
  [first, ...others]: Given<Fields>[],
  findings: Findings,
): Given<Fields> => {
  const fields = others.length ? {...first.fields} : first.fields;
  let dissenter: Given<Fields> | undefined;
  for (const other of others) {
    for (const field in other.fields) {
      if (fields[field] === undefined) {
        fields[field] = other.fields[field];
      } else if (!isEqual(fields[field], other.fields[field])) {
        dissenter ??= other;
      }
    }
  }
  if (dissenter) {
    findings.assume('disagreed', dissenter.row);
  }
  return {row: first.row, fields};
};
