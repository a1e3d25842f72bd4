import {Linking} from 'react-native';
import type {LinkService} from '../LinkService';

export const linkAdapter: LinkService = {
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  initial: () => Linking.getInitialURL(),
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
