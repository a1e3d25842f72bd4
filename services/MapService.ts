import type {FeatureCollection, Point as GeoPoint} from 'geojson';
import type {ComponentType} from 'react';
import type {Camera} from '../core/venues/Camera';
import type {Point} from '../core/venues/Venue';

/** `absent`: this build has no map token, and so no map. */
export type MapStatus = 'ready' | 'failed' | 'absent';

/** How much of the map other views cover, in points. */
export interface MapInset {
  top: number;
  bottom: number;
}

/** In the Mapbox style specification, less the source and the font. */
export interface MapLayer {
  id: string;
  type: 'circle' | 'symbol';
  filter: ['has', string];
  layout?: Record<string, unknown>;
  paint: Record<string, unknown>;
}

export interface MapViewProps {
  /** The map opens here, and flies to each new object. */
  camera: Camera;
  flightMs: number;
  /** The camera centres between these, and the map's credits stay clear of them. */
  inset: MapInset;
  dark: boolean;
  /** Points, each with an `id` among its properties. */
  shape: FeatureCollection<GeoPoint>;
  layers: MapLayer[];
  /** At every frame of a move. */
  onMove: (camera: Camera, byHand: boolean) => void;
  /** `ids` are those of the points under the thumb. */
  onPress: (point: Point, ids: string[]) => void;
  onStatus: (status: MapStatus) => void;
}

export interface MapService {
  /** A north-up map that fills its parent. */
  View: ComponentType<MapViewProps>;
}
