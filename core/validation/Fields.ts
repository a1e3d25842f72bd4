import {
  array,
  number,
  type AnyObject,
  type ArraySchema,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import type {Message} from '../messages/Message';
import {dateFault, readDate} from '../text/TypedDate';
import {readDecimal, readWholeNumber} from '../text/TypedNumber';
import {trimmedText} from './Text';

// Each takes a value as JSON holds it, or as text from a form or a file, where
// '' is empty.

type OptionalText = StringSchema<string | null, AnyObject, null, 'd'>;
type OptionalNumber = NumberSchema<number | null, AnyObject, null, 'd'>;

export const optionalText = (max: number): OptionalText =>
  trimmedText(max)
    .transform((value: unknown) => (value === '' ? null : value))
    .nullable()
    .defined()
    .default(null);

export const textOrEmpty = (
  max: number,
): StringSchema<string, AnyObject, '', 'd'> =>
  trimmedText(max)
    .transform((value: unknown) => value ?? '')
    .defined()
    .default('');

/** Text that `read` turns into its one stored form, or else gives null for. */
export const readText = (
  max: number,
  read: (text: string) => string | null,
  fault: (text: string) => Message,
): OptionalText =>
  optionalText(max)
    .transform((value: unknown) =>
      typeof value === 'string' ? (read(value) ?? value) : value,
    )
    .test(
      'readable',
      ({value}) => fault(value),
      value => !value || read(value) !== null,
    );

export const optionalDate = (): OptionalText =>
  readText(60, readDate, dateFault);

const readNumber = (read: (text: string) => number | null): OptionalNumber =>
  number()
    .transform((_cast: unknown, given: unknown) => {
      if (typeof given !== 'string') {
        return given;
      }
      return given.trim() ? (read(given) ?? NaN) : null;
    })
    .nullable()
    .defined()
    .default(null);

export const optionalDecimal = (min: number, max: number): OptionalNumber =>
  readNumber(readDecimal).min(min).max(max);

export const optionalCount = (min: number, max: number): OptionalNumber =>
  readNumber(readWholeNumber).integer().min(min).max(max);

/** Names in their order, without blanks or repeats. */
export const nameList = (
  maxCount: number,
  maxLength: number,
): ArraySchema<string[], AnyObject, never[], 'd'> =>
  array(trimmedText(maxLength).required())
    .transform((names: unknown) =>
      Array.isArray(names)
        ? [
            ...new Set(
              names.map(name =>
                typeof name === 'string' ? name.trim() : name,
              ),
            ),
          ].filter(name => name !== '')
        : (names ?? []),
    )
    .max(maxCount)
    .defined()
    .default([]);

export const recordId = (): StringSchema<string> => trimmedText(64).required();
