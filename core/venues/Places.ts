import {fold} from '../text/Fold';
import {createTextIndex, type TextIndex} from '../text/TextIndex';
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

// Folding leaves no line break, so one marks where a name starts and ends.
const EDGE = '\n';
const foldNames = (names: readonly string[]): string =>
  EDGE + names.map(name => fold(name)).join(EDGE) + EDGE;

const compareText = (one: string, other: string): number =>
  one < other ? -1 : one > other ? 1 : 0;

const groupRegions = (
  venues: readonly PlacedVenue[],
): {place: Place; names: string}[] => {
  const members = new Map<string, PlacedVenue[]>();
  for (const venue of venues) {
    if (members.has(venue.region)) {
      members.get(venue.region)?.push(venue);
    } else if (venue.region) {
      members.set(venue.region, [venue]);
    }
  }
  return [...members]
    .sort(
      ([one, few], [other, many]) =>
        many.length - few.length || compareText(one, other),
    )
    .map(([label, within]) => ({
      place: {kind: 'region', label, ...middleOf(within)},
      names: foldNames([
        label,
        ...new Set(within.flatMap(venue => venue.regionAliases)),
      ]),
    }));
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
 * venue each time. Last come venues with every word of the query somewhere in
 * their names, address or region.
 */
export const createPlaceSearch = (
  venues: readonly PlacedVenue[],
): PlaceSearch => {
  const regions = groupRegions(venues);
  const regionNames = new Map(
    regions.map(({place, names}) => [place.label, names]),
  );
  // Sorted, so that the server and a phone suggest the same ten.
  const entries = venues
    .map(venue => ({venue, names: foldNames([venue.name, ...venue.aliases])}))
    .sort(
      (one, other) =>
        compareText(one.names, other.names) ||
        compareText(one.venue.id, other.venue.id),
    );
  const inRegions = createTextIndex(regions.map(({names}) => names));
  const inNames = createTextIndex(entries.map(({names}) => names));
  const anywhere = createTextIndex(
    entries.map(
      ({venue, names}) =>
        names + fold(venue.address) + (regionNames.get(venue.region) ?? ''),
    ),
  );

  return (query, limit = SUGGESTED) => {
    const whole = fold(query);
    if (!whole) {
      return [];
    }
    const found = new Set<(typeof regions | typeof entries)[number]>();
    const take = (
      index: TextIndex,
      items: typeof regions | typeof entries,
      needles: string[],
    ): void => {
      if (found.size < limit) {
        index(needles, limit).forEach(at => found.add(items[at]));
      }
    };
    for (const needle of [EDGE + whole + EDGE, EDGE + whole, whole]) {
      take(inRegions, regions, [needle]);
      take(inNames, entries, [needle]);
    }
    take(anywhere, entries, [EDGE + whole]);
    take(anywhere, entries, [whole]);
    const words = query.trim().split(/[\s,、]+/);
    if (words.length > 1) {
      take(
        anywhere,
        entries,
        words.map(word => fold(word)),
      );
    }
    return [...found]
      .slice(0, limit)
      .map(item => ('venue' in item ? toPlace(item.venue) : item.place));
  };
};
