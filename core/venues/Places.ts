import sortedIndexBy from 'lodash/sortedIndexBy';
import {fold} from '../text/Fold';
import {createTextIndex} from '../text/TextIndex';
import {sortInSlices} from '../time/SlicedSort';
import {createSlicedLoop, type SlicedLoop} from '../time/Slices';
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
export type PlacedVenue = Pick<Venue, (typeof PLACE_FIELDS)[number]>;

export type PlaceSearch = (query: string, limit?: number) => Place[];

const SUGGESTED = 10;
// Travellers name a district by its station, of which we hold none.
const STATION = /((駅|站|역|\bstation)\s*)+$/i;

// Folding leaves no line break, so no query matches across one.
const APART = '\n';

interface Listing {
  /** Folded: its name, then its aliases. */
  names: string[];
  sortKey: string;
  venue: PlacedVenue;
}

interface Region {
  names: string[];
  place: Place;
  listings: Listing[];
}

/** Sorted, so that the server and a phone suggest the same ten. */
const listVenues = async (
  venues: readonly PlacedVenue[],
  forEach: SlicedLoop,
): Promise<Listing[]> => {
  const listings: Listing[] = [];
  await forEach(venues, venue => {
    const names = [venue.name, ...venue.aliases].map(fold);
    listings.push({names, sortKey: names[0] + APART + venue.id, venue});
  });
  return sortInSlices(listings, listing => listing.sortKey, forEach);
};

/** The largest first. */
const groupRegions = async (
  all: readonly Listing[],
  forEach: SlicedLoop,
): Promise<Region[]> => {
  const members = new Map<string, Listing[]>();
  await forEach(all, listing => {
    const {region} = listing.venue;
    const listings = members.get(region);
    if (listings) {
      listings.push(listing);
    } else if (region) {
      members.set(region, [listing]);
    }
  });

  const regions: Region[] = [];
  await forEach([...members], ([label, listings]) => {
    const venues = listings.map(({venue}) => venue);
    const aliases = new Set(venues.flatMap(venue => venue.regionAliases));
    regions.push({
      names: [label, ...aliases].map(fold),
      place: {kind: 'region', label, ...middleOf(venues)},
      listings,
    });
  });
  return regions.sort(
    (one, other) => other.listings.length - one.listings.length,
  );
};

/** Finds items by how one of their names holds the needle. */
const indexNames = async <Item extends {names: string[]}>(
  items: readonly Item[],
  forEach: SlicedLoop,
) => {
  const inside = await createTextIndex(
    items,
    ({names}) => names.join(APART),
    forEach,
  );
  const named: {name: string; item: Item}[] = [];
  await forEach(items, item =>
    item.names.forEach(name => named.push({name, item})),
  );
  const keys = await sortInSlices(named, key => key.name, forEach);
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
    holding: (needle: string, limit: number): Item[] => inside([needle], limit),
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
export const createPlaceSearch = async (
  venues: readonly PlacedVenue[],
): Promise<PlaceSearch> => {
  const forEach = createSlicedLoop();
  const listings = await listVenues(venues, forEach);
  const regions = await groupRegions(listings, forEach);
  const byName = [
    await indexNames(regions, forEach),
    await indexNames(listings, forEach),
  ];
  const regionNames = new Map(
    regions.map(({place, names}) => [place.label, names.join(APART)]),
  );
  const anywhere = await createTextIndex(
    listings,
    ({venue, names}) =>
      [...names, fold(venue.address), regionNames.get(venue.region)].join(
        APART,
      ),
    forEach,
  );

  const search: PlaceSearch = (query, limit = SUGGESTED) => {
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
    take(() => anywhere(query.split(/[\s,、]+/).map(fold), limit));
    if (found.size === 0 && STATION.test(query)) {
      return search(query.replace(STATION, ''), limit);
    }
    return [...found]
      .slice(0, limit)
      .map(item => ('venue' in item ? toPlace(item.venue) : item.place));
  };
  return search;
};
