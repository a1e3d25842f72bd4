import {array, object, type InferType, type StringSchema} from 'yup';
import {message} from '../messages/Message';
import {
  nameList,
  optionalCount,
  optionalDecimal,
  optionalText,
  readText,
  recordId,
  textOrEmpty,
} from '../validation/Fields';
import {trimmedText} from '../validation/Text';
import {readTime} from './HoursText';
import {CONDITIONS, QUEUE_MODES} from './Venue';

export const MAX_MACHINES = 200;
export const MAX_COUNT = 50;
export const MAX_PERIODS = 6;

const ZONE_NAME = /^[A-Z][\w+-]*(\/[A-Z][\w+-]*)+$|^UTC$/;
// Making a formatter is slow, and a file names the same few zones throughout.
const knownZones = new Set<string>();

const readZone = (timeZone: string): string | null => {
  try {
    if (!knownZones.has(timeZone) && ZONE_NAME.test(timeZone)) {
      new Intl.DateTimeFormat('en', {timeZone}).format(0);
      knownZones.add(timeZone);
    }
  } catch {
    return null;
  }
  return knownZones.has(timeZone) ? timeZone : null;
};

/** Takes `Coin line` for `coin_line`, and nothing for `unknown`. */
const choice = <Value extends string>(
  values: readonly Value[],
): StringSchema<Value, object, 'unknown', 'd'> =>
  trimmedText(40)
    .transform((value: unknown) =>
      typeof value === 'string'
        ? value.toLowerCase().replace(/[ -]/g, '_') || undefined
        : (value ?? undefined),
    )
    .defined()
    .default('unknown')
    .oneOf(values);

const time = readText(20, readTime, () => message('catalogue.time')).required();
const periods = array(object({open: time, close: time})).max(MAX_PERIODS);

const hours = object({
  0: periods,
  1: periods,
  2: periods,
  3: periods,
  4: periods,
  5: periods,
  6: periods,
})
  .transform((given: unknown) => given ?? {})
  .default({})
  .test(
    'weekdays',
    () => message('catalogue.weekdays'),
    (_cast, {originalValue}) =>
      Object.keys(originalValue ?? {}).every(day => /^[0-6]$/.test(day)),
  );

const names = nameList(30, 200);

export const machineSchema = object({
  gameId: recordId(),
  version: textOrEmpty(100),
  count: optionalCount(1, MAX_COUNT).required(),
  queueMode: choice(QUEUE_MODES),
  note: optionalText(500),
  price: optionalText(100),
  condition: choice(CONDITIONS),
});

/** A venue's own fields; its machines are written one by one. */
export const venueSchema = object({
  name: trimmedText(200).required(),
  address: trimmedText(400).required(),
  region: textOrEmpty(100),
  lat: optionalDecimal(-90, 90)
    .required()
    .test(
      'somewhere',
      () => message('catalogue.noPoint'),
      (lat, {parent}) => lat !== 0 || parent?.lon !== 0,
    ),
  lon: optionalDecimal(-180, 180).required(),
  aliases: names,
  regionAliases: names,
  hours,
  hoursNote: optionalText(1000),
  /** Null takes the zone at the coordinates. */
  timeZone: readText(64, readZone, () => message('catalogue.timeZone')),
});

export const regionSchema = object({
  name: trimmedText(100).required(),
  aliases: names,
});

export type MachineInput = InferType<typeof machineSchema>;
export type VenueInput = InferType<typeof venueSchema>;
export type RegionInput = InferType<typeof regionSchema>;
