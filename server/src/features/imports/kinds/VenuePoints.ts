import lookUpZone from '@photostructure/tz-lookup';
import {validate} from '../../../../../core/validation/Validate';
import {toWgs84, type Datum} from '../../../../../core/venues/Datum';
import type {Point} from '../../../../../core/venues/Venue';
import {venueSchema} from '../../../../../core/venues/VenueSchema';
import type {VenueDraft} from '../../catalogue/Drafts';
import {fromCells, NOTHING, type CellReader} from '../plan/CellReaders';
import type {PlanInput} from '../plan/Rules';

export type PointFields = Point & {converted: boolean};

// Chinese maps shift nothing abroad, but the converter's box takes in Osaka.
const SHIFTED_ZONE = /^Asia\/(Shanghai|Urumqi|Hong_Kong|Macau|Taipei)$/;

const pointSchema = venueSchema.pick(['lat', 'lon']);

const pointCells = (datum: Datum = 'wgs84'): CellReader<PointFields> =>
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

/** Spreadsheets drop the last digits, and a centimetre is no move. */
export const unlessNear = (stored: number, given = stored): number =>
  Math.abs(given - stored) < 1e-7 ? stored : given;

/** An export's own points are WGS-84 already; only those typed over are not. */
export const pointReader = ({
  stored,
  options: {datum},
}: PlanInput<VenueDraft>): CellReader<PointFields> => {
  const [asTyped, converted] = [pointCells(), pointCells(datum)];
  const storedById = new Map(stored.map(venue => [venue.id, venue]));
  return (row, findings) => {
    if (!row.revision) {
      return converted(row, findings);
    }
    const point = asTyped(row, findings);
    const old = storedById.get(row.id);
    const retyped =
      point &&
      old &&
      (unlessNear(old.lat, point.lat) !== old.lat ||
        unlessNear(old.lon, point.lon) !== old.lon);
    return retyped ? converted(row, findings) : point;
  };
};
