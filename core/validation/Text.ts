import {string, type StringSchema} from 'yup';
import {message} from '../messages/Message';

// PostgreSQL refuses NUL in text, and half a surrogate pair in JSON.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text of at most `max` characters that the database can hold, as typed. */
export const storableText = (max: number): StringSchema =>
  string()
    .max(max)
    .test(
      'storable',
      () => message('fields.badCharacter'),
      value => !value || !UNSTORABLE.test(value),
    );

export const trimmedText = (max: number): StringSchema =>
  storableText(max).transform((value: unknown) =>
    typeof value === 'string' ? value.trim() : value,
  );
