import {lazy, Suspense, useEffect} from 'react';
import type {
  MapService,
  MapStatus,
  MapViewProps,
} from '../../../../services/MapService';
import {useDevice, type DeviceSettings} from '../../Device';

const STATUSES: Record<DeviceSettings['map'], MapStatus> = {
  normal: 'ready',
  'tiles fail': 'failed',
  'no token': 'absent',
};

// maplibre-gl draws each letter once, so its font has to be there first.
const LibreMap = lazy(async () => {
  await document.fonts.load('700 12px Inter');
  return import('./LibreMap');
});

const View = (props: MapViewProps) => {
  const status = STATUSES[useDevice().map];
  const {onStatus} = props;
  useEffect(() => onStatus(status), [onStatus, status]);
  return status === 'ready' ? (
    <Suspense>
      <LibreMap {...props} />
    </Suspense>
  ) : (
    // Tells the benchmark when other markers would have been drawn.
    <data
      data-testid="pins"
      value={props.shape.features.map(pin => pin.properties?.badge).join()}
    />
  );
};

export const map: MapService = {View};
