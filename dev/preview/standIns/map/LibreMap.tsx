import {
  Map as Libre,
  setWorkerUrl,
  type GeoJSONSource,
  type JumpToOptions,
  type LayerSpecification,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {MAX_ZOOM, type Camera} from '../../../../core/venues/Camera';
import type {MapViewProps} from '../../../../services/MapService';
import {baseStyle, countries, MAP_FONT} from './BaseStyle';
import {graticule, rings} from './Guides';

const THUMB_RADIUS = 12;
const FILL = {position: 'absolute', inset: 0, zIndex: 0} as const;

const cameraOf = (map: Libre): Camera => {
  const {lat, lng} = map.getCenter();
  return {lat, lon: lng, zoom: map.getZoom()};
};

const toView = ({camera, inset}: MapViewProps): JumpToOptions => ({
  center: [camera.lon, camera.lat],
  zoom: camera.zoom,
  padding: {...inset, left: 0, right: 0},
});

const LibreMap = (props: MapViewProps) => {
  const {camera, dark, layers, shape} = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Libre | null>(null);
  const [styleLoads, setStyleLoads] = useState(0);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let made: Libre;
    try {
      setWorkerUrl(workerUrl);
      made = new Libre({
        container: container.current!,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        fadeDuration: 0,
      });
    } catch {
      // A browser without WebGL.
      latest().onStatus('failed');
      return;
    }
    made.touchZoomRotate.disableRotation();
    made.keyboard.disableRotation();
    made.jumpTo(toView(latest()));

    const drawGraticule = () =>
      made
        .getSource<GeoJSONSource>('graticule')
        ?.setData(graticule(cameraOf(made)));
    made.on('moveend', drawGraticule);
    made.on('style.load', () => {
      drawGraticule();
      // The pins share one worker with the outlines, and must not wait for them.
      made.once('idle', () =>
        made.getSource<GeoJSONSource>('countries')?.setData(countries),
      );
      setStyleLoads(count => count + 1);
    });
    made.on('move', event =>
      latest().onMove(cameraOf(made), Boolean(event.originalEvent)),
    );
    made.on('click', ({point: {x, y}, lngLat}) =>
      latest().onPress(
        {lat: lngLat.lat, lon: lngLat.lng},
        made
          .queryRenderedFeatures([
            [x - THUMB_RADIUS, y - THUMB_RADIUS],
            [x + THUMB_RADIUS, y + THUMB_RADIUS],
          ])
          .filter(feature => feature.source === 'pins')
          .map(feature => feature.properties.id),
      ),
    );
    // Browser tests ask it what it has drawn, and where.
    Object.assign(container.current!, {map: made});
    setMap(made);
    return () => made.remove();
  }, []);

  useEffect(() => {
    const style = baseStyle(dark);
    const pinLayers = layers.map(layer => ({
      ...layer,
      source: 'pins',
      layout: {
        ...layer.layout,
        ...(layer.type === 'symbol' && {'text-font': MAP_FONT}),
      },
    })) as LayerSpecification[];
    map?.setStyle(
      {...style, layers: [...style.layers, ...pinLayers]},
      {diff: false},
    );
  }, [map, dark, layers]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>('pins')?.setData(shape);
  }, [map, shape, styleLoads]);

  const [lon, lat] =
    shape.features.find(({properties}) =>
      ['position', 'place'].includes(properties?.kind),
    )?.geometry.coordinates ?? [];
  useEffect(() => {
    map
      ?.getSource<GeoJSONSource>('rings')
      ?.setData(rings(lat === undefined ? null : {lat, lon}));
  }, [map, lat, lon, styleLoads]);

  useEffect(() => {
    map?.flyTo({
      ...toView(latest()),
      duration: map.getSource('pins') ? latest().flightMs : 0,
    });
  }, [map, camera]);

  return <div ref={container} data-testid="map" style={FILL} />;
};

export default LibreMap;
