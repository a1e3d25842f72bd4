import {useEffect} from 'react';
import {AppState} from 'react-native';
import {openFeed} from '../../features/catalogue/CatalogueThunks';
import {
  connectionChanged,
  readLanguage,
  refreshAll,
} from '../../features/device/DeviceThunks';
import {useAppDispatch} from '../../redux/hooks';
import {useServices} from '../Providers/ServicesProvider';

// Songs wait until the Map has drawn, unless a screen asks for them sooner.
const SONGS_DELAY_MS = 2000;

/** Follows the device: syncs on foreground and on reconnect. */
const useStayCurrent = (): void => {
  const dispatch = useAppDispatch();
  const {connectivity} = useServices();

  useEffect(() => {
    const timer = setTimeout(() => dispatch(openFeed('songs')), SONGS_DELAY_MS);
    const unsubscribe = connectivity.subscribe(connected =>
      dispatch(connectionChanged(connected)),
    );
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(readLanguage());
        dispatch(refreshAll());
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      foreground.remove();
    };
  }, [connectivity, dispatch]);
};

export default useStayCurrent;
