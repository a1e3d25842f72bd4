import {NativeModules} from 'react-native';
import {createMemoryStorage} from '../support/MemoryServices';

const items = new Map();
const keychain = {
  setGenericPasswordForOptions: async (options, username, password) =>
    items.set(options.service, {...options, username, password}),
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => items.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({service}) => items.delete(service),
};
NativeModules.RNKeychainManager = keychain;
const {createTokenAdapter} = require('../../services/adapters/TokenAdapter');

test('a token outlives a restart, stays on this phone and needs no fingerprint', async () => {
  const storage = createMemoryStorage();
  await createTokenAdapter(storage).write('secret');
  expect([...items.values()]).toMatchObject([
    {
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  ]);
  expect([...storage.entries.values()].join()).not.toContain('secret');

  const restarted = createTokenAdapter(storage);
  expect(await restarted.read()).toBe('secret');
  await restarted.clear();
  expect(await restarted.read()).toBeNull();
});

test('a token that iOS kept through an uninstall is removed', async () => {
  await createTokenAdapter(createMemoryStorage()).write('secret');
  expect(await createTokenAdapter(createMemoryStorage()).read()).toBeNull();
  expect(items.size).toBe(0);
});

test('a token that Android cannot decrypt reads as signed out', async () => {
  const token = createTokenAdapter(createMemoryStorage());
  await token.write('secret');
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce({
    code: 'E_STORAGE_ACCESS_ERROR',
  });
  expect(await token.read()).toBeNull();
});
