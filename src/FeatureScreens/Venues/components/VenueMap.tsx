import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Camera} from '../../../../core/venues/Camera';
import {
  markersInView,
  viewInto,
  type Marker,
} from '../../../../core/venues/Markers';
import type {Point, Venue} from '../../../../core/venues/Venue';
import {
  selectGamesById,
  selectVenues,
} from '../../../../features/catalogue/CatalogueSelectors';
import {selectPosition} from '../../../../features/venues/OriginSlice';
import {useAppSelector} from '../../../../redux/hooks';
import useTheme from '../../../Hooks/useTheme';
import type {MapPin} from '../../../styles/MapPins';
import {SPACE} from '../../../styles/Theme';
import Fade from '../../../UIElements/Fade';
import PinMapContainer from '../../../UIElements/PinMapContainer';
import type {MapLayout} from '../useMapLayout';
import type {VenueFilter} from '../useVenueFilter';
import SharedSpotSheet from './SharedSpotSheet';

const NAMED_FROM_ZOOM = 9;

interface VenueMapProps {
  camera: Camera;
  view: Camera;
  layout: MapLayout;
  filter: VenueFilter;
  origin: Point | null;
  selectedId: string | undefined;
  onMove: (view: Camera, byHand: boolean) => void;
  onZoomIn: (view: Camera) => void;
  onOpen: (venue: Venue) => void;
}

const toBadge = (machines: number): string =>
  machines < 10_000 ? String(machines) : `${Math.round(machines / 1000)}k`;

const dotAt = (kind: 'position' | 'place', at: Point | null): MapPin[] =>
  at ? [{id: kind, kind, lat: at.lat, lon: at.lon}] : [];

const VenueMap = ({
  camera,
  view,
  layout: {screen, stage, inset},
  filter: {gameIds, keep},
  origin,
  selectedId,
  onMove,
  onZoomIn,
  onOpen,
}: VenueMapProps) => {
  const theme = useTheme();
  const all = useAppSelector(selectVenues);
  const position = useAppSelector(selectPosition);
  const games = useAppSelector(selectGamesById);
  const [shared, setShared] = useState<Marker | null>(null);
  const color = gameIds.length === 1 ? games.get(gameIds[0])?.color : undefined;
  const named = view.zoom >= NAMED_FROM_ZOOM;

  const markers = useMemo(
    () => markersInView(all, view, screen, gameIds, keep),
    [all, view, screen, gameIds, keep],
  );
  const pins = useMemo(
    () => [
      ...dotAt('position', position),
      ...dotAt('place', origin === position ? null : origin),
      ...markers.map(({lat, lon, venues, machines}): MapPin => ({
        id: venues[0].id,
        kind: venues.length > 1 ? 'cluster' : 'venue',
        lat,
        lon,
        color,
        badge: toBadge(machines),
        ...(venues.length === 1 && {selected: venues[0].id === selectedId}),
        ...(venues.length === 1 && named && {name: venues[0].name}),
      })),
    ],
    [position, origin, markers, color, selectedId, named],
  );

  const handlePress = (_point: Point, pin: MapPin | undefined): void => {
    Keyboard.dismiss();
    const marker = markers.find(({venues}) => venues[0].id === pin?.id);
    if (marker?.venues.length === 1) {
      onOpen(marker.venues[0]);
    } else if (marker) {
      const closer = viewInto(marker, view, stage);
      if (closer) {
        onZoomIn(closer);
      } else {
        setShared(marker);
      }
    }
  };

  return (
    <>
      <PinMapContainer
        camera={camera}
        pins={pins}
        inset={inset}
        onMove={onMove}
        onPress={handlePress}
      />
      <Fade color={theme.page} height={inset.top + SPACE.section} />
      {shared && (
        <SharedSpotSheet
          venues={shared.venues}
          gameIds={gameIds}
          onOpen={onOpen}
          onClose={() => setShared(null)}
        />
      )}
    </>
  );
};

export default VenueMap;
