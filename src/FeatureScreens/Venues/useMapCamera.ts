import {useMemo, useState} from 'react';
import type {Camera} from '../../../core/venues/Camera';

interface MapCamera {
  /** Where the map was last sent. */
  camera: Camera;
  /** What it shows, or will once its flight ends. */
  view: Camera;
  /** The player has taken it off `home`. */
  taken: boolean;
  handleMove: (view: Camera, byHand: boolean) => void;
  flyTo: (camera: Camera) => void;
  flyHome: () => void;
}

/** Keeps the map on `home` as that changes, until the player takes it elsewhere. */
const useMapCamera = ({lat, lon, zoom}: Camera): MapCamera => {
  const [trip, setTrip] = useState(0);
  const home = useMemo(() => ({lat, lon, zoom, trip}), [lat, lon, zoom, trip]);
  const [away, setAway] = useState<Camera | null>(null);
  const camera = away ?? home;
  const [seen, setSeen] = useState({after: camera, view: camera});

  return {
    camera,
    view: seen.after === camera ? seen.view : camera,
    taken: away !== null,
    handleMove: (view, byHand) => {
      setSeen({after: camera, view});
      if (byHand) {
        setAway(camera);
      }
    },
    flyTo: setAway,
    flyHome: () => {
      setAway(null);
      setTrip(count => count + 1);
    },
  };
};

export default useMapCamera;
