import {useEffect} from 'react';
import {openSongsAfterVenues} from '../../features/catalogue/CatalogueThunks';
import {
  catchUp,
  connectionChanged,
  readLanguage,
  refreshAll,
} from '../../features/device/DeviceThunks';
import {useAppDispatch} from '../../redux/hooks';
import {useServices} from '../Providers/ServicesProvider';
import useForeground from './useForeground';

// Songs wait until the Map has drawn, unless a screen asks for them sooner.
const SONGS_DELAY_MS = 2000;
const SHORTEST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 30_000;

/** Syncs on foreground, on reconnect and when the server is back. */
const useStayCurrent = (): void => {
  const dispatch = useAppDispatch();
  const {connectivity} = useServices();

  useForeground(() => {
    dispatch(readLanguage());
    dispatch(refreshAll());
  });

  useEffect(() => {
    const timer = setInterval(
      () => dispatch(openSongsAfterVenues()) && clearInterval(timer),
      SONGS_DELAY_MS,
    );
    const unsubscribe = connectivity.subscribe(connected =>
      dispatch(connectionChanged(connected)),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [connectivity, dispatch]);

  // Nothing tells the phone that a server, or a signal that only faded, is back.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let watching = true;
    const checkAfter = (waitMs: number): void => {
      timer = setTimeout(async () => {
        const well = await dispatch(catchUp());
        if (watching) {
          checkAfter(
            well ? SHORTEST_WAIT_MS : Math.min(2 * waitMs, LONGEST_WAIT_MS),
          );
        }
      }, waitMs);
    };
    checkAfter(SHORTEST_WAIT_MS);
    return () => {
      watching = false;
      clearTimeout(timer);
    };
  }, [dispatch]);
};

export default useStayCurrent;
