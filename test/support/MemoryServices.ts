import {createMemoryBackend} from './MemoryBackend';
import {memoryMap} from './MemoryMap';
import {createMemoryWebView} from './MemoryWebView';

export const createMemoryStorage = () => {
  const storage = {
    entries: new Map(),
    full: false,
    getAllKeys: async () => [...storage.entries.keys()],
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, storage.entries.get(key) ?? null]),
      ),
    setMany: jest.fn(async entries => {
      if (storage.full) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, text]) =>
        storage.entries.set(key, text),
      );
    }),
    removeMany: async keys => keys.forEach(key => storage.entries.delete(key)),
  };
  return storage;
};

/** Starting the app twice on the same services is a restart. */
export const createMemoryServices = (overrides = {}) => {
  let token = null;
  return {
    backend: createMemoryBackend(),
    storage: createMemoryStorage(),
    cache: createMemoryStorage(),
    token: {
      read: async () => token,
      write: async value => {
        token = value;
      },
      clear: async () => {
        token = null;
      },
    },
    position: {
      locate: async () => ({
        status: 'found',
        point: {lat: 35.6984, lon: 139.7731},
      }),
    },
    map: memoryMap,
    connectivity: {subscribe: jest.fn(() => () => {})},
    language: {preferredTags: () => ['en-US'], currencies: () => ['JPY']},
    photoLibrary: {
      isDenied: async () => false,
      requestAccess: async () => true,
      save: jest.fn(async () => {}),
    },
    imagePicking: {
      pick: jest.fn(async () => ({status: 'picked', images: []})),
      exists: async () => true,
    },
    capture: {
      capture: jest.fn(async () => 'file:///capture.png'),
      release: jest.fn(),
    },
    filePicking: {pickSpreadsheet: jest.fn(async () => null)},
    links: {
      open: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      initial: async () => null,
      subscribe: () => () => {},
    },
    vibration: {alarm: jest.fn()},
    splash: {hide: jest.fn()},
    webView: createMemoryWebView(),
    ...overrides,
  };
};
