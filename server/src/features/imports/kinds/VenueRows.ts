import lookUpZone from '@photostructure/tz-lookup';
import isEqual from 'lodash/isEqual';
import {validate} from '../../../../../core/validation/Validate';
import {toWgs84, type Datum} from '../../../../../core/venues/Datum';
import {
  readHours,
  writeHours,
  type HoursReading,
} from '../../../../../core/venues/HoursText';
import type {Venue} from '../../../../../core/venues/Venue';
import {venueSchema} from '../../../../../core/venues/VenueSchema';
import type {MachineDraft, VenueDraft} from '../../catalogue/Drafts';
import type {ExportRow} from '../files/Columns';
import {readList, writeList} from '../files/ListCell';
import {
  fromCells,
  fromSchema,
  NOTHING,
  type CellReader,
} from '../plan/CellReaders';
import {planRecords, type Plan} from '../plan/Plan';
import type {PlanInput} from '../plan/Rules';
import {machineRules} from './MachineRules';
import {visibleName} from './Names';

type VenueFields = VenueDraft & {reading: HoursReading; converted: boolean};

const NEW_VENUE: VenueDraft = {
  name: '',
  address: '',
  region: '',
  lat: 0,
  lon: 0,
  aliases: [],
  regionAliases: [],
  hours: {},
  hoursNote: null,
  machines: [],
};

// Chinese maps shift nothing abroad, but the converter's box takes in Osaka.
const SHIFTED_ZONE = /^Asia\/(Shanghai|Urumqi|Hong_Kong|Macau|Taipei)$/;

const pointSchema = venueSchema.pick(['lat', 'lon']);
const noteSchema = venueSchema.pick(['hoursNote']);

const pointCells = (datum: Datum = 'wgs84'): CellReader<VenueFields> =>
  fromCells(['lat', 'lon'], (lat, lon) => {
    if (!lat || !lon) {
      return NOTHING;
    }
    const point = validate(pointSchema, {lat, lon});
    return point.ok &&
      datum !== 'wgs84' &&
      SHIFTED_ZONE.test(lookUpZone(point.value.lat, point.value.lon))
      ? {ok: true, value: {...toWgs84(point.value, datum), converted: true}}
      : point;
  });

const joinNotes = (kept: string | null, written?: string | null): string =>
  kept && !written?.includes(kept)
    ? `${kept}\n${written ?? ''}`.trim()
    : (written ?? '');

const hoursCells = (): CellReader<VenueFields> =>
  fromCells(['hours', 'hours_note'], (text, note) => {
    if (!text) {
      return NOTHING;
    }
    const reading = readHours(text);
    const hoursNote = reading.note && joinNotes(reading.note, note);
    const checked = validate(noteSchema, {hoursNote});
    return checked.ok ? {ok: true, value: {reading}} : checked;
  });

const hoursAfter = (
  reading: HoursReading,
  note: string | null | undefined,
  stored: VenueDraft,
): Pick<VenueDraft, 'hours' | 'hoursNote'> => {
  const same = writeHours(reading.hours) === writeHours(stored.hours);
  // A note that spells out the old hours would contradict the new ones.
  const old = readHours(same ? '' : (stored.hoursNote ?? ''));
  const outdated = old.understood && isEqual(old.hours, stored.hours);
  return {
    hours: same ? stored.hours : reading.hours,
    hoursNote:
      joinNotes(reading.note, note) || (outdated ? null : stored.hoursNote),
  };
};

/** Spreadsheets drop the last digits, and a centimetre is no move. */
const unlessNear = (stored: number, given = stored): number =>
  Math.abs(given - stored) < 1e-7 ? stored : given;

const applyVenue = (
  {reading, converted: _converted, ...fields}: Partial<VenueFields>,
  stored = NEW_VENUE,
): VenueDraft => ({
  ...stored,
  ...fields,
  lat: unlessNear(stored.lat, fields.lat),
  lon: unlessNear(stored.lon, fields.lon),
  ...(reading && hoursAfter(reading, fields.hoursNote, stored)),
});

export const planVenues = (input: PlanInput<VenueDraft>): Plan<VenueDraft> =>
  planRecords<VenueDraft, VenueFields, MachineDraft>(
    'venues',
    {
      readers: [
        fromSchema(venueSchema, 'name'),
        fromSchema(venueSchema, 'address'),
        fromSchema(venueSchema, 'region'),
        pointCells(input.options.datum),
        fromSchema(venueSchema, 'aliases', readList),
        fromSchema(venueSchema, 'regionAliases', readList),
        hoursCells(),
        fromSchema(venueSchema, 'hoursNote'),
        fromSchema(venueSchema, 'timeZone'),
      ],
      keyFields: ['name', 'address'],
      keyOf: ({name, address}) => visibleName(`${name}\0${address}`),
      apply: applyVenue,
      parts: machineRules(input),
      finish: (draft, {row, fields: {reading, converted}}, machines) => {
        if (reading?.note) {
          input.findings.assume(
            reading.understood ? 'holidayHours' : 'unreadHours',
            row,
          );
        }
        if (converted) {
          input.findings.assume('converted', row);
        }
        return {...draft, machines};
      },
    },
    input,
  );

export const venueRows = (
  venue: Venue,
  gameNames: Map<string, string>,
): ExportRow[] => {
  const own: ExportRow = {
    name: venue.name,
    address: venue.address,
    region: venue.region,
    lat: venue.lat,
    lon: venue.lon,
    aliases: writeList(venue.aliases),
    region_aliases: writeList(venue.regionAliases),
    hours: writeHours(venue.hours),
    hours_note: venue.hoursNote,
    time_zone: venue.timeZone,
    id: venue.id,
    revision: venue.revision,
  };
  const rows = venue.machines.map(machine => ({
    ...own,
    game: gameNames.get(machine.gameId),
    version: machine.version,
    count: machine.count,
    queue_mode: machine.queueMode,
    price: machine.price,
    condition: machine.condition,
    note: machine.note,
    machine_id: machine.id,
  }));
  return rows.length ? rows : [own];
};
