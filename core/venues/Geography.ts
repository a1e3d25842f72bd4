import type {Point} from './Venue';

export const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;

/** By the haversine formula. */
export const distanceKm = (from: Point, to: Point): number => {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const chord =
    north * north +
    Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
};

/** The same meridian, or the same turn the short way round, within ±180°. */
export const wrapLongitude = (degrees: number): number =>
  degrees - 360 * Math.round(degrees / 360);

/** The mean of one or more points, which may lie astride the antimeridian. */
export const middleOf = (points: readonly Point[]): Point => {
  const [first] = points;
  let north = 0;
  let east = 0;
  for (const {lat, lon} of points) {
    north += lat - first.lat;
    east += wrapLongitude(lon - first.lon);
  }
  return {
    lat: first.lat + north / points.length,
    lon: wrapLongitude(first.lon + east / points.length),
  };
};
