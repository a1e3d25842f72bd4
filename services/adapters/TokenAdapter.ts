import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {StorageService} from '../StorageService';
import type {TokenService} from '../TokenService';

const ITEM = {service: 'app.beatroam.session'};
const OWNED_KEY = 'keychainOwned';

/**
 * The iOS keychain outlives an uninstall and `storage` does not, so a token
 * without its mark in `storage` was left by an earlier installation.
 */
export const createTokenAdapter = (storage: StorageService): TokenService => {
  const clear = async (): Promise<void> => {
    await resetGenericPassword(ITEM);
  };

  const read = async (): Promise<string | null> => {
    const marks = await storage.getMany([OWNED_KEY]);
    if (!marks[OWNED_KEY]) {
      await clear();
      return null;
    }
    const item = await getGenericPassword(ITEM);
    return item ? item.password : null;
  };

  return {
    // Android's keystore can lose its key. That costs a sign-in, not the app.
    read: () => read().catch(() => null),
    write: async token => {
      await setGenericPassword('session', token, {
        ...ITEM,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setMany({[OWNED_KEY]: 'yes'});
    },
    clear,
  };
};
