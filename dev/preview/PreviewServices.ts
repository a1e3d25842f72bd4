import {getCurrencies} from 'react-native-localize';
import {pause} from '../../core/time/Pause';
import {
  cacheAdapter,
  storageAdapter,
} from '../../services/adapters/StorageAdapter';
import type {Services} from '../../services/Services';
import {device} from './Device';
import {map} from './standIns/map/MapStandIn';
import {backend, connectivity} from './standIns/Network';
import {filePicking, imagePicking} from './standIns/Pickers';
import {webView} from './standIns/portal/WebView';

const NO_FIX_MS = 4000;

const openLink = async (url: string): Promise<void> =>
  device.record({openedLinks: [url, ...device.get().openedLinks]});

export const previewServices: Services = {
  backend,
  connectivity,
  filePicking,
  imagePicking,
  webView,
  map,
  storage: storageAdapter,
  cache: cacheAdapter,
  token: {
    read: async () => localStorage.getItem('token'),
    write: async token => localStorage.setItem('token', token),
    clear: async () => localStorage.removeItem('token'),
  },
  position: {
    locate: async () => {
      const {location, position} = device.get();
      const [lat, lon] = position.split(',').map(parseFloat);
      if (location === 'denied') {
        return {status: 'denied'};
      }
      if (
        location === 'no fix' ||
        !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
      ) {
        await pause(NO_FIX_MS);
        return {status: 'unavailable'};
      }
      return {status: 'found', point: {lat, lon}};
    },
  },
  language: {
    preferredTags: () => [device.get().language],
    currencies: getCurrencies,
  },
  photoLibrary: {
    isDenied: async () => device.get().photos === 'denied',
    requestAccess: async () => device.get().photos === 'granted',
    save: async uri =>
      device.record({savedPhotos: [uri, ...device.get().savedPhotos]}),
  },
  capture: {
    capture: async view => {
      const {default: html2canvas} = await import('html2canvas-pro');
      return (
        await html2canvas(view as unknown as HTMLElement, {logging: false})
      ).toDataURL();
    },
    release: () => {},
  },
  links: {
    open: openLink,
    openSettings: () => openLink('app-settings:'),
    initial: async () =>
      new URLSearchParams(window.location.search).get('link'),
    subscribe: listener => {
      const handleLink = (event: Event): void =>
        listener((event as CustomEvent<string>).detail);
      window.addEventListener('applink', handleLink);
      return () => window.removeEventListener('applink', handleLink);
    },
  },
  vibration: {
    alarm: () => device.record({vibrations: device.get().vibrations + 1}),
  },
  splash: {hide: () => {}},
};
