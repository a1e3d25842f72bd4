import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {extentOf, frame} from '../../core/venues/Camera';
import {directionsLink} from '../../core/venues/Directions';
import {distanceKm} from '../../core/venues/Geography';
import {markersInView, viewInto} from '../../core/venues/Markers';
import {nearestVenues} from '../../core/venues/Nearest';
import {aVenue} from '../support/Records';

const SEEDED = {seed: 7, numRuns: 200};
const SCREEN = {width: 390, height: 800};

const degrees = limit =>
  fc.integer({min: -limit * 1000, max: limit * 1000}).map(n => n / 1000);
const points = (latitude = 90) =>
  fc.record({lat: degrees(latitude), lon: degrees(180)});
const gameIds = fc.subarray(['a', 'b', 'c']);
const catalogues = latitude =>
  fc.array(
    fc
      .tuple(points(latitude), gameIds)
      .map(([point, ids]) =>
        aVenue({...point, machines: ids.map(gameId => ({gameId, count: 2}))}),
      ),
    {maxLength: 60, size: 'max'},
  );
const matching = (venue, chosen) =>
  venue.machines.filter(
    ({gameId}) => !chosen.length || chosen.includes(gameId),
  );
const shown = (venues, chosen) =>
  venues.filter(venue => !chosen.length || matching(venue, chosen).length);

describe('the nearest ten', () => {
  test('are the first ten of a full sort, at the poles and the antimeridian too', () => {
    fc.assert(
      fc.property(catalogues(), points(), gameIds, (venues, origin, chosen) => {
        expect(nearestVenues(venues, origin, chosen).map(({km}) => km)).toEqual(
          shown(venues, chosen)
            .map(venue => distanceKm(origin, venue))
            .sort((one, other) => one - other)
            .slice(0, 10)
            .map(km => expect.closeTo(km, 6)),
        );
      }),
      SEEDED,
    );
  });

  test('measure across the antimeridian', () => {
    const venues = [aVenue({lat: 0, lon: -179.9})];
    const [{km}] = nearestVenues(venues, {lat: 0, lon: 179.9}, []);
    expect(km.toFixed(1)).toBe('22.2');
  });

  test('break ties by name, whichever side the venues are on', () => {
    const venues = [...'LKJIHGFEDCbA'].map((name, index) =>
      aVenue({name, lat: index % 2 ? 35.8 : 35.6, lon: 139.7}),
    );
    const nearest = nearestVenues(venues, {lat: 35.7, lon: 139.7}, []);
    expect(nearest.map(({venue}) => venue.name).join('')).toBe('AbCDEFGHIJ');
  });
});

describe('markers', () => {
  test('hold each matching venue once, and sum only the chosen games', () => {
    fc.assert(
      fc.property(catalogues(85), gameIds, (venues, chosen) => {
        const world = {lat: 0, lon: 140, zoom: 0};
        const markers = markersInView(venues, world, SCREEN, chosen);
        const ids = list => list.map(({id}) => id).sort();
        expect(ids(markers.flatMap(marker => marker.venues))).toEqual(
          ids(shown(venues, chosen)),
        );
        markers.forEach(marker =>
          expect(marker.machines).toBe(
            sumBy(marker.venues, venue => 2 * matching(venue, chosen).length),
          ),
        );
      }),
      SEEDED,
    );
  });

  test('cover both sides of the antimeridian and nothing far out of view', () => {
    const venues = [179.9, -179.9, 170].map(lon => aVenue({lat: 0, lon}));
    const camera = {lat: 0, lon: 179.95, zoom: 9};
    expect(markersInView(venues, camera, SCREEN, [])).toMatchObject([
      {lon: expect.closeTo(179.9)},
      {lon: expect.closeTo(-179.9)},
    ]);
  });

  test('come apart when a cluster is entered, unless its venues share a spot', () => {
    const city = {lat: 35.7, lon: 139.77, zoom: 8};
    const enter = lons => {
      const venues = lons.map(lon => aVenue({lon}));
      const [cluster] = markersInView(venues, city, SCREEN, []);
      const view = viewInto(cluster, city, SCREEN);
      return view && markersInView(venues, view, SCREEN, []).length;
    };
    expect(enter([139.77, 139.7701])).toBe(2);
    expect(enter([139.77, 139.77, 139.8])).toBe(2);
    expect(enter([139.77, 139.77, 139.77001])).toBeNull();
  });
});

test('a frame just holds its farthest point', () => {
  const camera = frame({lat: 35, lon: 139}, [{lat: 43, lon: 140}], SCREEN, 16);
  expect(extentOf(camera, SCREEN).north).toBeCloseTo(43);
});

test('directions keep a name as text, and use words in mainland China', () => {
  const venue = aVenue({name: 'A&B (2F) #1', address: '南京路1号'});
  expect(directionsLink(venue, 'android')).toBe(
    'geo:0,0?q=35.700000,139.770000(A%26B%20%282F%29%20%231)',
  );
  const link = directionsLink({...venue, timeZone: 'Asia/Shanghai'}, 'ios');
  expect(new URL(link).searchParams.get('daddr')).toBe('A&B (2F) #1 南京路1号');
});
