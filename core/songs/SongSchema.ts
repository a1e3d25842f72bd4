import {array, object, type InferType} from 'yup';
import {message} from '../messages/Message';
import {
  nameList,
  optionalCount,
  optionalDate,
  optionalDecimal,
  optionalText,
  recordId,
  textOrEmpty,
} from '../validation/Fields';
import {storableText, trimmedText} from '../validation/Text';

export const MAX_CHARTS = 100;

export const chartSchema = object({
  /** Sent back with an edit, so that the chart keeps it. */
  id: trimmedText(100),
  difficulty: trimmedText(40).required(),
  level: trimmedText(16).required(),
  constant: optionalDecimal(0, 1000),
  notes: optionalCount(0, 100_000),
  addedAt: optionalDate(),
});

export const songSchema = object({
  gameId: recordId(),
  // One real title is a single ideographic space.
  title: storableText(300)
    .transform((title: unknown) =>
      typeof title === 'string'
        ? title.trim() || title.replace(/[^\u3000]/g, '')
        : title,
    )
    .required(),
  artist: textOrEmpty(300),
  genre: textOrEmpty(150),
  reading: optionalText(300),
  aliases: nameList(50, 300),
  addedAt: optionalDate(),
  bpm: optionalDecimal(1, 9999),
  bpmMin: optionalDecimal(0, 9999).test(
    'belowBpm',
    () => message('catalogue.bpmRange'),
    (low, {parent}) => low === null || !parent || low <= (parent.bpm ?? -1),
  ),
  charts: array(chartSchema).min(1).max(MAX_CHARTS).required(),
});

export type SongInput = InferType<typeof songSchema>;
