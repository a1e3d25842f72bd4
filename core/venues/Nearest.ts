import {distanceKm, EARTH_RADIUS_KM, RADIANS} from './Geography';
import {machineTotal} from './MachineTotal';
import type {Point, Venue} from './Venue';

export interface NearVenue {
  venue: Venue;
  km: number;
}

const LISTED = 10;
// Distances that differ by rounding alone are a tie.
const TIE_KM = 1e-9;
const collator = new Intl.Collator('en');

export const byName = (one: Venue, other: Venue): number =>
  collator.compare(one.name, other.name) || collator.compare(one.id, other.id);

const byDistance = (one: NearVenue, other: NearVenue): number =>
  Math.abs(one.km - other.km) > TIE_KM
    ? one.km - other.km
    : byName(one.venue, other.venue);

/** How many degrees a circle of that radius reaches from its centre. */
const reachOf = (km: number, centre: Point): Point => {
  const angle = (km + TIE_KM) / EARTH_RADIUS_KM;
  const lat = angle / RADIANS;
  const holdsPole = Math.abs(centre.lat) + lat >= 90;
  return {
    lat,
    lon: holdsPole
      ? 180
      : Math.asin(Math.sin(angle) / Math.cos(centre.lat * RADIANS)) / RADIANS,
  };
};

/**
 * The ten nearest venues that have any of the games and pass `keep`. It takes
 * one pass, and measures only those inside the box round the tenth so far.
 */
export const nearestVenues = (
  venues: readonly Venue[],
  origin: Point,
  gameIds: readonly string[] = [],
  keep?: (venue: Venue) => boolean,
): NearVenue[] => {
  const nearest: NearVenue[] = [];
  let [south, north, sideways] = [-90, 90, 180];

  for (let index = 0, count = venues.length; index < count; index++) {
    const venue = venues[index];
    const {lat} = venue;
    if (lat < south || lat > north) {
      continue;
    }
    const apart = Math.abs(venue.lon - origin.lon);
    if (
      (apart > sideways && 360 - apart > sideways) ||
      (gameIds.length > 0 && machineTotal(venue, gameIds) === 0) ||
      (keep && !keep(venue))
    ) {
      continue;
    }
    const found = {venue, km: distanceKm(origin, venue)};
    let rank = nearest.length;
    while (rank > 0 && byDistance(found, nearest[rank - 1]) < 0) {
      rank--;
    }
    if (rank < LISTED) {
      nearest.splice(rank, 0, found);
      if (nearest.length >= LISTED) {
        nearest.length = LISTED;
        const reach = reachOf(nearest[LISTED - 1].km, origin);
        south = origin.lat - reach.lat;
        north = origin.lat + reach.lat;
        sideways = reach.lon;
      }
    }
  }
  return nearest;
};
