import {featureCollection, lineString, point} from '@turf/helpers';
import type {FeatureCollection, Geometry, Position} from 'geojson';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {degreesPerPoint, type Camera} from '../../../../core/venues/Camera';
import {EARTH_RADIUS_KM, RADIANS} from '../../../../core/venues/Geography';
import type {Point} from '../../../../core/venues/Venue';

const RING_KM = [0.1, 0.25, 0.5, 1, 2, 5, 10, 25, 50, 100];
const SMALLEST_RING_POINTS = 30;
const GRID_POINTS = 32;
const GRID_LINES = 50;

/** Circles round the point that distances run from, each with its radius. */
export const rings = (centre: Point | null): FeatureCollection =>
  featureCollection<Geometry>(
    centre
      ? RING_KM.flatMap(km => {
          const north = km / EARTH_RADIUS_KM / RADIANS;
          const east = north / Math.cos(centre.lat * RADIANS);
          const at = (bearing: number): Position => [
            centre.lon + east * Math.sin(bearing * RADIANS),
            centre.lat + north * Math.cos(bearing * RADIANS),
          ];
          const from = Math.floor(
            Math.log2((SMALLEST_RING_POINTS * degreesPerPoint(0)) / east),
          );
          const name = km < 1 ? `${km * 1000} m` : `${km} km`;
          return [
            lineString(range(0, 361, 4).map(at), {from}),
            point(at(60), {from, name}),
          ];
        })
      : [],
  );

/** Meridians and parallels round the view, so that a pan shows on bare land. */
export const graticule = ({lat, lon, zoom}: Camera): FeatureCollection => {
  const across = GRID_POINTS * degreesPerPoint(Math.floor(zoom));
  const upward = across * Math.cos(Math.round(lat) * RADIANS);
  const ticks = (middle: number, step: number): number[] =>
    range(-GRID_LINES, GRID_LINES + 1).map(
      tick => (Math.round(middle / step) + tick) * step,
    );
  const lons = ticks(lon, across);
  const lats = ticks(lat, upward).map(tick => clamp(tick, -85, 85));
  const ends = (all: number[]): number[] => [all[0], all[all.length - 1]];
  return featureCollection([
    ...lons.map(x => lineString(ends(lats).map(y => [x, y]))),
    ...lats.map(y => lineString(ends(lons).map(x => [x, y]))),
  ]);
};
