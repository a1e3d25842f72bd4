import clamp from 'lodash/clamp';
import {RADIANS, wrapLongitude} from './Geography';
import type {Point} from './Venue';

/** What a north-up Web Mercator map looks at. */
export interface Camera extends Point {
  zoom: number;
}

/** In screen points. */
export interface Size {
  width: number;
  height: number;
}

export const MAX_ZOOM = 19;
export const STREET_ZOOM = 16;

/** East Asia, where most rhythm game arcades are. */
export const WIDE_VIEW: Camera = {lat: 30, lon: 128, zoom: 2};

// The width of the world at zoom 0.
const WORLD_POINTS = 512;
const MAX_LATITUDE = 85.0511;

/** A latitude as a height on the map, in degrees of longitude. */
const project = (lat: number): number =>
  Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) /
  RADIANS;

const unproject = (height: number): number =>
  Math.atan(Math.sinh(height * RADIANS)) / RADIANS;

/** The longitude that one screen point spans. */
export const degreesPerPoint = (zoom: number): number =>
  360 / (WORLD_POINTS * 2 ** zoom);

/** The latitudes in view, and how many degrees show to either side. */
export const extentOf = (
  {lat, zoom}: Camera,
  {width, height}: Size,
): {south: number; north: number; sideways: number} => {
  const half = degreesPerPoint(zoom) / 2;
  return {
    south: unproject(project(lat) - half * height),
    north: unproject(project(lat) + half * height),
    sideways: half * width,
  };
};

/** The closest view from above `centre` that shows all of the points. */
export const frame = (
  centre: Point,
  points: readonly Point[],
  {width, height}: Size,
  maxZoom: number,
): Camera => {
  const needed = points.reduce(
    (most, {lat, lon}) =>
      Math.max(
        most,
        (2 * Math.abs(wrapLongitude(lon - centre.lon))) / width,
        (2 * Math.abs(project(lat) - project(centre.lat))) / height,
      ),
    0,
  );
  return {
    lat: centre.lat,
    lon: centre.lon,
    zoom: clamp(Math.log2(degreesPerPoint(0) / needed), 0, maxZoom),
  };
};
