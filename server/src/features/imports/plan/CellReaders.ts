import snakeCase from 'lodash/snakeCase';
import type {AnyObjectSchema, AnySchema} from 'yup';
import {validate, type Checked} from '../../../../../core/validation/Validate';
import type {Column, Row} from '../files/Columns';
import type {Findings} from '../Findings';

/** Gives the fields that some of a row's cells fill, or reports their faults. */
export type CellReader<Fields> = (
  row: Row,
  findings: Findings,
) => Partial<Fields> | undefined;

export const NOTHING = {ok: true, value: {}} as const;

/** Files repeat themselves, so each distinct text is read and checked once. */
export const fromCells = <Fields>(
  columns: Column[],
  read: (...texts: string[]) => Checked<Partial<Fields>>,
): CellReader<Fields> => {
  const known = new Map<string, Checked<Partial<Fields>>>();
  const textsOf = (row: Row): string[] => columns.map(column => row[column]);
  return (row, findings) => {
    const key =
      columns.length === 1 ? row[columns[0]] : JSON.stringify(textsOf(row));
    let checked = known.get(key);
    if (!checked) {
      checked = read(...textsOf(row));
      known.set(key, checked);
    }
    if (checked.ok) {
      return checked.value;
    }
    for (const [path, cause] of Object.entries(checked.faults)) {
      const named = columns.find(column => column === path);
      findings.fault(row, named ?? columns[0], cause);
    }
    return undefined;
  };
};

/** One field from one cell, under the rule that the forms and routes use. */
export const fromSchema = <Fields>(
  schema: AnyObjectSchema,
  field: keyof Fields & string,
  parse: (text: string) => unknown = text => text,
  column = snakeCase(field) as Column,
): CellReader<Fields> =>
  fromCells([column], text => {
    if (!text) {
      return NOTHING;
    }
    const checked = validate(schema.fields[field] as AnySchema, parse(text));
    return checked.ok
      ? {ok: true, value: {[field]: checked.value} as Partial<Fields>}
      : checked;
  });

export const readCells = <Fields>(
  readers: CellReader<Fields>[],
  row: Row,
  findings: Findings,
): Partial<Fields> => {
  const fields = {};
  for (const read of readers) {
    Object.assign(fields, read(row, findings));
  }
  return fields;
};
