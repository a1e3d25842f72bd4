import {featureCollection} from '@turf/helpers';
import type {FeatureCollection, MultiPolygon, Polygon} from 'geojson';
import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import {feature} from 'topojson-client';
import atlasText from 'world-atlas/countries-50m.json?raw';
import {wrapLongitude} from '../../../../core/venues/Geography';
import {DARK_THEME, LIGHT_THEME} from '../../../../src/styles/Theme';
import {SKETCH} from './Sketch';

// The first name gives the weight, and the second the family.
export const MAP_FONT = ['Inter Bold', 'Inter'];

const DARK = {
  land: '#121722',
  water: '#152A4A',
  park: '#142A26',
  line: '#39435A',
};
const LIGHT = {
  land: '#F8F9FB',
  water: '#C9DAF3',
  park: '#DCEDDD',
  line: '#C2C9D6',
};

const atlas = JSON.parse(atlasText);
export const countries = feature(
  atlas,
  atlas.objects.countries,
) as unknown as FeatureCollection<Polygon | MultiPolygon>;

// A ring that crosses the antimeridian would otherwise streak across the world.
for (const {geometry} of countries.features) {
  const outlines =
    geometry.type === 'Polygon'
      ? geometry.coordinates
      : geometry.coordinates.flat();
  for (const ring of outlines) {
    for (let at = 1; at < ring.length; at++) {
      const before = ring[at - 1][0];
      ring[at][0] = before + wrapLongitude(ring[at][0] - before);
    }
  }
}

const source = (
  data: FeatureCollection = featureCollection([]),
): GeoJSONSourceSpecification => ({type: 'geojson', data});

const sketched = (id: string, kind: string) => ({
  id,
  source: 'sketch',
  filter: ['==', ['get', 'kind'], kind] as ExpressionSpecification,
});

const byZoom = (
  ...stops: (number | string | ExpressionSpecification)[]
): ExpressionSpecification =>
  [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    ...stops,
  ] as ExpressionSpecification;

const LARGE_ENOUGH: ExpressionSpecification = ['>', ['zoom'], ['get', 'from']];

// The coast is only right to a few kilometres, so the sea fades out by here.
const COAST_ZOOM = 10;

/** A map that needs no tile server. */
export const baseStyle = (dark: boolean): StyleSpecification => {
  const theme = dark ? DARK_THEME : LIGHT_THEME;
  const {land, water, park, line} = dark ? DARK : LIGHT;
  const names = (
    size: number,
    color: string,
    layout?: SymbolLayerSpecification['layout'],
  ): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> => ({
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MAP_FONT,
      'text-size': size,
      ...layout,
    },
    paint: {'text-color': color, 'text-halo-color': land, 'text-halo-width': 2},
  });

  return {
    version: 8,
    sources: {
      countries: source(),
      sketch: source(SKETCH),
      graticule: source(),
      rings: source(),
      pins: source(),
    },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: {
          'background-color': byZoom(COAST_ZOOM - 1, water, COAST_ZOOM, land),
        },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'countries',
        maxzoom: COAST_ZOOM,
        paint: {'fill-color': land, 'fill-outline-color': line},
      },
      {
        id: 'graticule',
        type: 'line',
        source: 'graticule',
        minzoom: 7,
        paint: {'line-color': line, 'line-opacity': 0.22},
      },
      {...sketched('parks', 'park'), type: 'fill', paint: {'fill-color': park}},
      {
        ...sketched('rivers', 'river'),
        type: 'line',
        minzoom: COAST_ZOOM,
        layout: {'line-join': 'round', 'line-cap': 'round'},
        paint: {
          'line-color': water,
          // In Tokyo a point is a metre at zoom 16.
          'line-width': byZoom(10, ['/', ['get', 'metres'], 64], 17, [
            '*',
            ['get', 'metres'],
            2,
          ]),
        },
      },
      {
        ...sketched('railways', 'railway'),
        type: 'line',
        minzoom: 9,
        layout: {'line-join': 'round', 'line-cap': 'round'},
        paint: {'line-color': line, 'line-width': byZoom(9, 1.5, 15, 4)},
      },
      {
        ...sketched('stations', 'station'),
        type: 'circle',
        minzoom: 11,
        paint: {
          'circle-radius': byZoom(11, 2, 15, 4),
          'circle-color': land,
          'circle-stroke-color': theme.text3,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: 'rings',
        type: 'line',
        source: 'rings',
        filter: LARGE_ENOUGH,
        paint: {
          'line-color': theme.accent.solid,
          'line-opacity': 0.5,
          'line-dasharray': [3, 4],
        },
      },
      {
        id: 'ring-names',
        source: 'rings',
        filter: ['all', ['has', 'name'], LARGE_ENOUGH],
        ...names(10, theme.accent.text),
      },
      {
        ...sketched('station-names', 'station'),
        minzoom: 11,
        ...names(10, theme.text3, {
          'text-anchor': 'left',
          'text-offset': [0.9, 0],
        }),
      },
      {
        ...sketched('city-names', 'city'),
        maxzoom: 11,
        ...names(11, theme.text2, {
          'symbol-sort-key': ['get', 'rank'],
          'text-variable-anchor': ['center', 'top', 'bottom'],
          'text-radial-offset': 2.1,
        }),
      },
    ],
  };
};
