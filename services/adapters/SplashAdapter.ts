import BootSplash from 'react-native-bootsplash';
import type {SplashService} from '../SplashService';

export const splashAdapter: SplashService = {
  hide: () => {
    BootSplash.hide({fade: true});
  },
};
