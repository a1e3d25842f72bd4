import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../ConnectivityService';

// The library would poll a Google address. Our own calls tell what is reachable.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivityAdapter: ConnectivityService = {
  // Null means not known yet, which is no reason to show the offline banner.
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
