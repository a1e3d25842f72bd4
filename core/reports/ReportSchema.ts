import {object, string, type InferType} from 'yup';
import {message} from '../messages/Message';
import {storableText, trimmedText} from '../validation/Text';
import {REPORT_CATEGORIES} from './Report';

const SHORTEST_REPORT = 10;
export const LONGEST_TEXT = 2000;
export const MAX_IMAGES = 4;
export const IMAGE_EDGE = 1600;
export const IMAGE_MEGABYTES = 5;
export const IMAGE_BYTES = IMAGE_MEGABYTES * 1024 * 1024;

// A multipart form sends each line break as two characters.
const tidy = (text: string): string => text.replace(/\r\n?/g, '\n').trim();

/** In code points, so that an emoji or a rare kanji counts once. */
export const textLength = (text: string): number => [...tidy(text)].length;

const writtenText = (min: number) =>
  storableText(Infinity)
    .transform((value: unknown) =>
      typeof value === 'string' ? tidy(value) : value,
    )
    .required()
    .test(
      'long enough',
      () => message('fields.tooShort', {min}),
      value => !value || textLength(value) >= min,
    )
    .test(
      'short enough',
      () => message('fields.tooLong', {max: LONGEST_TEXT}),
      value => !value || textLength(value) <= LONGEST_TEXT,
    );

export const reportSchema = object({
  category: string().oneOf(REPORT_CATEGORIES).required(),
  targetId: trimmedText(100).nullable(),
  body: writtenText(SHORTEST_REPORT),
});

export type ReportInput = InferType<typeof reportSchema>;

export const replySchema = object({body: writtenText(1)});
