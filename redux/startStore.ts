import {openFeed} from '../features/catalogue/CatalogueThunks';
import {readLanguage} from '../features/device/DeviceThunks';
import {resumeImport} from '../features/maintain/ImportThunks';
import {eraseLeftoverSessions} from '../features/portals/PortalThunks';
import {keepThumbnailsSwept} from '../features/reports/SavedThumbnails';
import {restoreSession} from '../features/session/RestoreSession';
import {refreshAccount} from '../features/session/SessionThunks';
import {keepSongLibrary} from '../features/songs/KeepSongLibrary';
import {unusedCredits} from '../features/tools/CreditsSlice';
import type {Services} from '../services/Services';
import {keepStateSaved, readSavedState} from './persistence';
import {createStore, type AppStore} from './store';

/** The store, holding all that the first frame needs. */
export const startStore = async (services: Services): Promise<AppStore> => {
  const saved = await readSavedState(services.storage);
  saved.credits ??= unusedCredits(services.language.currencies());
  const store = createStore(services, saved);
  keepStateSaved(store, services.storage);
  keepSongLibrary(store);
  keepThumbnailsSwept(store, services.cache);
  store.dispatch(readLanguage());
  store.dispatch(openFeed('games'));
  store.dispatch(openFeed('venues'));
  await restoreSession(store, services.token);
  store.dispatch(refreshAccount());
  store.dispatch(eraseLeftoverSessions());
  store.dispatch(resumeImport());
  return store;
};
