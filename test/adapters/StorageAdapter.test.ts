import {NativeModules} from 'react-native';

const databases = {player: new Map(), catalogue: new Map()};
NativeModules.RNAsyncStorage = {
  getKeys: async name => [...databases[name].keys()],
  getValues: async (name, keys) =>
    keys.map(key => ({key, value: databases[name].get(key) ?? null})),
  setValues: jest.fn(async (name, entries) =>
    entries.forEach(({key, value}) => databases[name].set(key, value)),
  ),
  removeValues: async (name, keys) =>
    keys.forEach(key => databases[name].delete(key)),
};
const {
  cacheAdapter,
  storageAdapter,
} = require('../../services/adapters/StorageAdapter');

test("a batch is one native write, and the cache is apart from the player's data", async () => {
  await cacheAdapter.setMany({chunk: '[]', cursor: '7'});
  expect(NativeModules.RNAsyncStorage.setValues).toHaveBeenCalledTimes(1);

  await storageAdapter.setMany({cursor: 'mine'});
  await cacheAdapter.removeMany(['cursor']);
  expect(await cacheAdapter.getAllKeys()).toEqual(['chunk']);
  expect(await storageAdapter.getMany(['cursor', 'chunk'])).toEqual({
    cursor: 'mine',
    chunk: null,
  });
});

test('a full disk rejects', async () => {
  NativeModules.RNAsyncStorage.setValues.mockRejectedValueOnce(
    new Error('database or disk is full'),
  );
  await expect(storageAdapter.setMany({draft: 'text'})).rejects.toThrow(
    'disk is full',
  );
});
