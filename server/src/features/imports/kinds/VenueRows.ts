import type {Venue} from '../../../../../core/venues/Venue';
import {writeHours} from '../../../../../core/venues/HoursText';
import {venueSchema} from '../../../../../core/venues/VenueSchema';
import type {MachineDraft, VenueDraft} from '../../catalogue/Drafts';
import type {ExportRow} from '../files/Columns';
import {readList, writeList} from '../files/ListCell';
import {fromSchema} from '../plan/CellReaders';
import {planRecords, type Plan} from '../plan/Plan';
import type {PlanInput} from '../plan/Rules';
import {machineRules} from './MachineRules';
import {anyWidth} from './Names';
import {hoursAfter, hoursCells, type HoursFields} from './VenueHours';
import {pointReader, unlessNear, type PointFields} from './VenuePoints';

type VenueFields = VenueDraft & HoursFields & PointFields;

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
        pointReader(input),
        fromSchema(venueSchema, 'aliases', readList),
        fromSchema(venueSchema, 'regionAliases', readList),
        hoursCells(),
        fromSchema(venueSchema, 'hoursNote'),
        fromSchema(venueSchema, 'timeZone'),
      ],
      keyFields: ['name', 'address'],
      keyOf: ({name, address}) => anyWidth(`${name}\0${address}`),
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
