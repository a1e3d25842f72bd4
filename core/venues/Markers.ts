import {point} from '@turf/helpers';
import Supercluster from 'supercluster';
import {
  degreesPerPoint,
  extentOf,
  frame,
  MAX_ZOOM,
  type Camera,
  type Size,
} from './Camera';
import {middleOf} from './Geography';
import {machineTotal} from './MachineTotal';
import type {Point, Venue} from './Venue';

/** One venue, or several that are too close to tell apart at this zoom. */
export interface Marker extends Point {
  venues: Venue[];
  /** Of the chosen games. */
  machines: number;
}

type Group = Pick<Marker, 'venues' | 'machines'>;

// In screen points.
const CLUSTER_RADIUS = 36;
const CELL = 8;
const PADDING = 200;

// Markers regroup at each such step, and hold still in between.
const ZOOM_STEP = 0.25;
const stepBelow = (zoom: number): number =>
  Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;

/**
 * Gathers the matching venues in and round the view into cells a few points
 * wide, so that clustering costs the same however many venues there are.
 */
const groupInView = (
  venues: readonly Venue[],
  camera: Camera,
  {width, height}: Size,
  gameIds: readonly string[],
  keep?: (venue: Venue) => boolean,
): Group[] => {
  const {south, north, sideways} = extentOf(camera, {
    width: width + 2 * PADDING,
    height: height + 2 * PADDING,
  });
  const cell = CELL * degreesPerPoint(stepBelow(camera.zoom));
  const columns = Math.ceil(360 / cell) + 1;
  const groups = new Map<number, Group>();

  for (let index = 0, count = venues.length; index < count; index++) {
    const venue = venues[index];
    const {lat} = venue;
    if (lat < south || lat > north) {
      continue;
    }
    const apart = Math.abs(venue.lon - camera.lon);
    if (apart > sideways && 360 - apart > sideways) {
      continue;
    }
    const machines = machineTotal(venue, gameIds);
    if ((machines === 0 && gameIds.length > 0) || (keep && !keep(venue))) {
      continue;
    }
    const key = Math.floor(lat / cell) * columns + Math.floor(venue.lon / cell);
    const group = groups.get(key);
    if (group) {
      group.venues.push(venue);
      group.machines += machines;
    } else {
      groups.set(key, {venues: [venue], machines});
    }
  }
  return [...groups.values()];
};

/** Clusters only what is in or near the view, and only at its zoom. */
export const markersInView: (
  ...view: Parameters<typeof groupInView>
) => Marker[] = (venues, camera, ...rest) => {
  const zoom = Math.floor(camera.zoom);
  const points = groupInView(venues, camera, ...rest).map(group =>
    point([group.venues[0].lon, group.venues[0].lat], {groups: [group]}),
  );
  return new Supercluster<{groups: Group[]}, {groups: Group[]}>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS / 2 ** (stepBelow(camera.zoom) - zoom),
    reduce: (cluster, {groups}) => cluster.groups.push(...groups),
  })
    .load(points)
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({geometry, properties: {groups}}) => ({
      lon: geometry.coordinates[0],
      lat: geometry.coordinates[1],
      venues: ([] as Venue[]).concat(...groups.map(group => group.venues)),
      machines: groups.reduce((sum, group) => sum + group.machines, 0),
    }));
};

/** A closer view in which a cluster comes apart; null when no zoom parts it. */
export const viewInto = (
  {venues}: Marker,
  from: Camera,
  size: Size,
): Camera | null => {
  const view = frame(middleOf(venues), venues, size, MAX_ZOOM);
  for (
    let zoom = Math.max(view.zoom, Math.round(from.zoom) + 1);
    zoom <= MAX_ZOOM;
    zoom = Math.floor(zoom) + 1
  ) {
    if (markersInView(venues, {...view, zoom}, size, []).length > 1) {
      return {...view, zoom};
    }
  }
  return null;
};
