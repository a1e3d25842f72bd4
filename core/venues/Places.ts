import sortedIndexBy from 'lodash/sortedIndexBy';
import {compareText} from '../text/Compare';
import {fold} from '../text/Fold';
import {createTextIndex} from '../text/TextIndex';
import {middleOf} from './Geography';
import type {Place, Venue} from './Venue';

/** All that the search reads of a venue. */
export const PLACE_FIELDS = [
  'id',
  'name',
  'aliases',
  'address',
  'region',
  'regionAliases',
  'lat',
  'lon',
] as const;
type PlacedVenue = Pick<Venue, (typeof PLACE_FIELDS)[number]>;

export type PlaceSearch = (query: string, limit?: number) => Place[];

const SUGGESTED = 10;

interface Listing {
  /** Folded: its name, then its aliases. */
  names: string[];
  venue: PlacedVenue;
}

interface Region {
  names: string[];
  place: Place;
  listings: Listing[];
}

// Folding leaves no line break, so no query matches across one.
const APART = '\n';

/** The largest first. */
const groupRegions = (all: readonly Listing[]): Region[] => {
  const members = new Map<string, Listing[]>();
  for (const listing of all) {
    const {region} = listing.venue;
    const listings = members.get(region);
    if (listings) {
      listings.push(listing);
    } else if (region) {
      members.set(region, [listing]);
    }
  }
  return Array.from(members, ([label, listings]): Region => {
    const venues = listings.map(({venue}) => venue);
    const aliases = new Set(venues.flatMap(venue => venue.regionAliases));
    return {
      names: [label, ...aliases].map(fold),
      place: {kind: 'region', label, ...middleOf(venues)},
      listings,
    };
  }).sort((one, other) => other.listings.length - one.listings.length);
};

/** Finds items by how one of their names holds the needle. */
const indexNames = <Item extends {names: string[]}>(items: readonly Item[]) => {
  const inside = createTextIndex(items.map(({names}) => names.join(APART)));
  const keys = items
    .flatMap(item => item.names.map(name => ({name, item})))
    .sort((one, other) => compareText(one.name, other.name));
  const keysFrom = (name: string, limit: number) => {
    const start = sortedIndexBy<{name: string}>(keys, {name}, key => key.name);
    return keys.slice(start, start + limit);
  };
  return {
    equal: (needle: string, limit: number): Item[] =>
      keysFrom(needle, limit)
        .filter(({name}) => name === needle)
        .map(({item}) => item),
    starting: (needle: string, limit: number): Item[] =>
      keysFrom(needle, limit)
        .filter(({name}) => name.startsWith(needle))
        .map(({item}) => item),
    holding: (needle: string, limit: number): Item[] =>
      inside([needle], limit).map(at => items[at]),
  };
};

const toPlace = ({id, name, address, lat, lon}: PlacedVenue): Place => ({
  kind: 'venue',
  label: name,
  lat,
  lon,
  venueId: id,
  detail: address,
});

/**
 * Suggests up to ten places. Names and aliases that are the query come first,
 * then those that start with it, then those that hold it, a region ahead of a
 * venue each time. Then come the venues of those regions, and last any with
 * every word of the query somewhere in their names, address or region.
 */
export const createPlaceSearch = (
  venues: readonly PlacedVenue[],
): PlaceSearch => {
  // Sorted, so that the server and a phone suggest the same ten.
  const listings = venues
    .map(venue => ({venue, names: [venue.name, ...venue.aliases].map(fold)}))
    .sort(
      (one, other) =>
        compareText(one.names[0], other.names[0]) ||
        compareText(one.venue.id, other.venue.id),
    );
  const regions = groupRegions(listings);
  const byName = [indexNames(regions), indexNames(listings)];
  const regionTexts = new Map(
    regions.map(({place, names}) => [place.label, names.join(APART)]),
  );
  const anywhere = createTextIndex(
    listings.map(({venue, names}) =>
      [...names, fold(venue.address), regionTexts.get(venue.region)].join(
        APART,
      ),
    ),
  );

  return (query, limit = SUGGESTED) => {
    const whole = fold(query);
    const found = new Set<Region | Listing>();
    const take = (find: () => (Region | Listing)[]): void => {
      if (whole && found.size < limit) {
        find().forEach(item => found.add(item));
      }
    };
    for (const how of ['equal', 'starting', 'holding'] as const) {
      byName.forEach(index => take(() => index[how](whole, limit)));
    }
    for (const item of found) {
      if ('listings' in item) {
        take(() => item.listings.slice(0, limit));
      }
    }
    take(() =>
      anywhere(query.split(/[\s,、]+/).map(fold), limit).map(
        at => listings[at],
      ),
    );
    return [...found]
      .slice(0, limit)
      .map(item => ('venue' in item ? toPlace(item.venue) : item.place));
  };
};
