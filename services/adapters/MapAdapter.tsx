import {
  Camera,
  CircleLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
  SymbolLayer,
  type CameraStop,
} from '@rnmapbox/maps';
import camelCase from 'lodash/camelCase';
import mapKeys from 'lodash/mapKeys';
import once from 'lodash/once';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_ZOOM} from '../../core/venues/Camera';
import type {MapLayer, MapService, MapViewProps} from '../MapService';

const CREDIT_MARGIN = 8;
const LOGO_WIDTH = 92;

const toStop = ({camera, inset}: MapViewProps): CameraStop => ({
  centerCoordinate: [camera.lon, camera.lat],
  zoomLevel: camera.zoom,
  padding: {
    paddingTop: inset.top,
    paddingBottom: inset.bottom,
    paddingLeft: 0,
    paddingRight: 0,
  },
});

const renderLayer = ({id, type, filter, layout, paint}: MapLayer) => {
  const style = mapKeys({...layout, ...paint}, (_, name) => camelCase(name));
  return type === 'circle' ? (
    <CircleLayer key={id} id={id} filter={filter} style={style} />
  ) : (
    <SymbolLayer key={id} id={id} filter={filter} style={style} />
  );
};

const MapboxView = (props: MapViewProps) => {
  const {camera, flightMs, inset, dark, shape, layers} = props;
  const {onMove, onPress, onStatus} = props;
  const [opening] = useState(() => toStop(props));
  // MapView mounts its children only after its own layout.
  const [lens, setLens] = useState<Camera | null>(null);
  const loaded = useRef(false);
  // Android reports no gesture for a double tap or a two-finger tap.
  const touched = useRef(false);
  const drawn = useMemo(() => layers.map(renderLayer), [layers]);
  const bottom = inset.bottom + CREDIT_MARGIN;

  const fly = useEffectEvent(() =>
    lens?.setCamera({
      ...toStop(props),
      animationMode: flightMs ? 'flyTo' : 'none',
      animationDuration: flightMs,
    }),
  );
  useEffect(() => {
    touched.current = false;
    fly();
  }, [camera, lens]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={dark ? StyleURL.Dark : StyleURL.Light}
      projection="mercator"
      localizeLabels
      // A SurfaceView would not fade with its screen.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{bottom, left: CREDIT_MARGIN}}
      attributionPosition={{bottom, left: CREDIT_MARGIN + LOGO_WIDTH}}
      onTouchStart={() => (touched.current = true)}
      onCameraChanged={({properties: {center, zoom}, gestures}) =>
        onMove(
          {lat: center[1], lon: center[0], zoom},
          gestures.isGestureActive || touched.current,
        )
      }
      onPress={({geometry: {coordinates}}) =>
        onPress({lat: coordinates[1], lon: coordinates[0]}, [])
      }
      onDidFinishLoadingMap={() => {
        loaded.current = true;
        onStatus('ready');
      }}
      // It also fires for a single missing tile of a map that works.
      onMapLoadingError={() => loaded.current || onStatus('failed')}>
      <Camera ref={setLens} defaultSettings={opening} maxZoomLevel={MAX_ZOOM} />
      <ShapeSource
        id="pins"
        shape={shape}
        onPress={({coordinates, features}) =>
          onPress(
            {lat: coordinates.latitude, lon: coordinates.longitude},
            features.map(feature => feature.properties?.id),
          )
        }>
        {drawn}
      </ShapeSource>
    </MapView>
  );
};

export const createMapAdapter = (token: string | undefined): MapService => {
  // With no token, making a MapView crashes Android, and so does the
  // telemetry call, which makes one.
  const prepare = once(async (): Promise<boolean> => {
    if (token) {
      await setAccessToken(token);
      setTelemetryEnabled(false);
    }
    return Boolean(token);
  });

  const View = (props: MapViewProps) => {
    const [prepared, setPrepared] = useState(false);
    const {onStatus} = props;
    useEffect(() => {
      prepare().then(
        usable => (usable ? setPrepared(true) : onStatus('absent')),
        () => onStatus('absent'),
      );
    }, [onStatus]);
    return prepared ? <MapboxView {...props} /> : null;
  };

  return {View};
};
