import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import round from 'lodash/round';
import {string} from 'yup';
import {message} from '../../../core/messages/Message';
import {readDecimal} from '../../../core/text/TypedNumber';
import {toWgs84, type Datum} from '../../../core/venues/Datum';
import {readTime, writeHours} from '../../../core/venues/HoursText';
import {readPoint} from '../../../core/venues/TypedPoint';
import {
  WEEKDAYS,
  type Period,
  type Point,
  type Venue,
  type Weekday,
} from '../../../core/venues/Venue';
import {venueSchema, type VenueInput} from '../../../core/venues/VenueSchema';
import {asText, type RecordForm} from './RecordForm';

/** One value, so that two maintainers' points never mix into a third. */
export type TypedPosition = [lat: string, lon: string, datum: Datum];

export type Week = Record<Weekday, Period[]>;

export interface VenueValues {
  name: string;
  address: string;
  region: string;
  aliases: string[];
  position: TypedPosition;
  hours: Week;
  /** A typed line of hours, for as long as it cannot be read into `hours`. */
  unreadHours: string;
  hoursNote: string;
  timeZone: string;
}

export const weekOf = (
  periodsOn: (day: Weekday) => Period[] | undefined,
): Week =>
  Object.fromEntries(WEEKDAYS.map(day => [day, periodsOn(day) ?? []])) as Week;

/** With each typed time in its stored form. */
export const tidyWeek = (week: Week): Week =>
  weekOf(day =>
    week[day].map(period => mapValues(period, time => readTime(time) ?? '…')),
  );

export const lineOf = (week: Week): string => writeHours(tidyWeek(week));

/** Six decimals are about 10 cm. */
export const positionAt = (
  {lat, lon}: Point,
  datum: Datum = 'wgs84',
): TypedPosition => [asText(round(lat, 6)), asText(round(lon, 6)), datum];

/** In WGS-84. Either field may hold both coordinates. */
export const pointOf = ([north, east, datum]: TypedPosition): Point | null => {
  const point = readPoint(north) ??
    readPoint(east) ?? {
      lat: readDecimal(north) ?? NaN,
      lon: readDecimal(east) ?? NaN,
    };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180
    ? toWgs84(point, datum)
    : null;
};

export const BLANK_VENUE: VenueValues = {
  name: '',
  address: '',
  region: '',
  aliases: [],
  position: ['', '', 'wgs84'],
  hours: weekOf(() => []),
  unreadHours: '',
  hoursNote: '',
  timeZone: '',
};

export const venueForm: RecordForm<Venue, VenueValues, VenueInput> = {
  feed: 'venues',
  path: '/venues',
  schema: venueSchema
    .omit(['regionAliases'])
    .shape({unreadHours: string().length(0, () => message('catalogue.hours'))})
    .transform((values: VenueValues) => {
      const [lat, lon] = values.position;
      return {...values, lat, lon, ...pointOf(values.position)};
    }),
  // As in a file, a closed day is left out; an empty one would count as an edit.
  toBody: venue => ({
    ...venue,
    hours: pickBy(venue.hours, periods => periods?.length),
  }),
  toValues: venue => ({
    name: venue.name,
    address: venue.address,
    region: venue.region,
    aliases: venue.aliases,
    position: [asText(venue.lat), asText(venue.lon), 'wgs84'],
    hours: weekOf(day => venue.hours[day]),
    unreadHours: '',
    hoursNote: asText(venue.hoursNote),
    timeZone: venue.timeZone,
  }),
};
