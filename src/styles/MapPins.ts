import {featureCollection, point} from '@turf/helpers';
import memoize from 'lodash/memoize';
import type {Point} from '../../core/venues/Venue';
import type {MapLayer, MapViewProps} from '../../services/MapService';
import {readableOn} from './Color';
import type {Theme} from './Theme';

export interface MapPin extends Point {
  id: string;
  /** `position` is the player, and `place` another point that distances run from. */
  kind: 'venue' | 'cluster' | 'position' | 'place';
  /** Written on the disc. */
  badge?: string;
  /** Written beside it, where there is room. */
  name?: string;
  /** The accent if left out. */
  color?: string;
  selected?: boolean;
}

const RADII = {venue: 13, cluster: 17, position: 6, place: 5};
const HALOS = {venue: 0, cluster: 6, position: 20, place: 12};
const SELECTED_HALO = 12;

const deepen = memoize(readableOn);

export const toShape = (
  pins: readonly MapPin[],
  theme: Theme,
): MapViewProps['shape'] =>
  featureCollection(
    pins.map(({lat, lon, color, selected, ...pin}, order) => {
      const hue = color ?? theme.accent.solid;
      const radius = RADII[pin.kind] + ((pin.badge?.length ?? 0) > 3 ? 3 : 0);
      const halo = selected ? SELECTED_HALO : HALOS[pin.kind];
      return point([lon, lat], {
        ...pin,
        order,
        hue,
        fill: pin.kind === 'place' ? theme.text3 : deepen(hue, theme.white),
        radius,
        ...(halo > 0 && {halo: radius + halo}),
      });
    }),
  );

/** How that shape is painted, from the bottom up. */
export const pinLayers = memoize((theme: Theme): MapLayer[] => [
  {
    id: 'pin-halos',
    type: 'circle',
    filter: ['has', 'halo'],
    paint: {
      'circle-radius': ['get', 'halo'],
      'circle-color': ['get', 'hue'],
      'circle-opacity': 0.26,
    },
  },
  {
    id: 'pin-names',
    type: 'symbol',
    filter: ['has', 'name'],
    layout: {
      'text-field': ['get', 'name'],
      'text-size': 11,
      'text-max-width': 9,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.9,
    },
    paint: {
      'text-color': theme.text,
      'text-halo-color': theme.inset,
      'text-halo-width': 1.4,
    },
  },
  {
    id: 'pin-discs',
    type: 'circle',
    filter: ['has', 'radius'],
    layout: {'circle-sort-key': ['get', 'order']},
    paint: {
      'circle-radius': ['get', 'radius'],
      'circle-color': ['get', 'fill'],
      'circle-stroke-color': theme.white,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'pin-badges',
    type: 'symbol',
    filter: ['has', 'badge'],
    layout: {
      'text-field': ['get', 'badge'],
      'text-size': 13,
      'text-allow-overlap': true,
      // Keeps names off the disc.
      'text-padding': 9,
    },
    paint: {'text-color': theme.white},
  },
]);
