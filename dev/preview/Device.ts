import {useSyncExternalStore} from 'react';

/** What the panel sets. It outlives a reload, as a phone's settings would. */
export interface DeviceSettings {
  /** `latitude, longitude` */
  position: string;
  location: 'granted' | 'denied' | 'no fix';
  map: 'normal' | 'tiles fail' | 'no token';
  photos: 'granted' | 'denied';
  language: string;
  network: 'normal' | 'slow' | 'no answer' | 'offline';
}

/** What the app did to the phone. */
interface DeviceTraces {
  savedPhotos: string[];
  openedLinks: string[];
  vibrations: number;
}

type DeviceState = DeviceSettings & DeviceTraces;

const DEFAULTS: DeviceSettings = {
  position: '35.6984, 139.7731',
  location: 'granted',
  map: 'normal',
  photos: 'granted',
  language: navigator.language,
  network: 'normal',
};

const STORAGE_KEY = 'device';
const savedSettings = (): Partial<DeviceSettings> =>
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');

let state: DeviceState = {
  ...DEFAULTS,
  ...savedSettings(),
  savedPhotos: [],
  openedLinks: [],
  vibrations: 0,
};
const listeners = new Set<(change: Partial<DeviceState>) => void>();

const apply = (change: Partial<DeviceState>): void => {
  state = {...state, ...change};
  listeners.forEach(listener => listener(change));
};

/** The pretend phone that the stand-ins, the panel and the browser tests share. */
export const device = {
  get: (): DeviceState => state,
  set: (change: Partial<DeviceSettings>): void => {
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({...savedSettings(), ...change}),
    );
    apply(change);
    if (change.language || change.photos || change.location) {
      // These change in Settings, from which the app comes to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  },
  record: (change: Partial<DeviceTraces>): void => apply(change),
  subscribe: (
    listener: (change: Partial<DeviceState>) => void,
  ): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export const useDevice = (): DeviceState =>
  useSyncExternalStore(device.subscribe, device.get);
