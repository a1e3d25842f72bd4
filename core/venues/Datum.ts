import gcoord from 'gcoord';
import type {Point} from './Venue';

/** GPS and most maps give WGS-84. Maps of mainland China give GCJ-02. */
export const DATUMS = ['wgs84', 'gcj02'] as const;
export type Datum = (typeof DATUMS)[number];

const rounded = (degrees: number): number => Number(degrees.toFixed(7));

export const toWgs84 = (point: Point, datum: Datum): Point => {
  if (datum === 'wgs84') {
    return point;
  }
  const [lon, lat] = gcoord.transform(
    [point.lon, point.lat],
    gcoord.GCJ02,
    gcoord.WGS84,
  );
  return {lat: rounded(lat), lon: rounded(lon)};
};
