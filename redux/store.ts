import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {FeedKind} from '../core/catalogue/Feed';
import {baseApi} from '../features/api/BaseApi';
import {appearanceSlice} from '../features/appearance/AppearanceSlice';
import {catalogueSlice} from '../features/catalogue/CatalogueSlice';
import {createFeedSync, type FeedSync} from '../features/catalogue/FeedSync';
import {deviceSlice} from '../features/device/DeviceSlice';
import {favouritesSlice} from '../features/favourites/FavouritesSlice';
import {importSlice} from '../features/maintain/ImportSlice';
import {openImportSlice} from '../features/maintain/OpenImportSlice';
import {portalsSlice} from '../features/portals/PortalsSlice';
import {draftsSlice} from '../features/reports/DraftsSlice';
import {seenReportsSlice} from '../features/reports/SeenReportsSlice';
import {sentReportsSlice} from '../features/reports/SentReportsSlice';
import {lastUserSlice} from '../features/session/LastUserSlice';
import {sessionSlice} from '../features/session/SessionSlice';
import {songFilterSlice} from '../features/songs/SongFilterSlice';
import {songLibrarySlice} from '../features/songs/SongLibrarySlice';
import {toastSlice} from '../features/toast/ToastSlice';
import {calculatorSlice} from '../features/tools/CalculatorSlice';
import {creditsSlice} from '../features/tools/CreditsSlice';
import {pickerSlice} from '../features/tools/PickerSlice';
import {queueSlice} from '../features/tools/QueueSlice';
import {originSlice} from '../features/venues/OriginSlice';
import {venueFilterSlice} from '../features/venues/VenueFilterSlice';
import type {Services} from '../services/Services';

const reducer = combineSlices(
  baseApi,
  appearanceSlice,
  calculatorSlice,
  catalogueSlice,
  creditsSlice,
  deviceSlice,
  importSlice,
  openImportSlice,
  originSlice,
  lastUserSlice,
  pickerSlice,
  portalsSlice,
  draftsSlice,
  queueSlice,
  seenReportsSlice,
  sentReportsSlice,
  favouritesSlice,
  sessionSlice,
  songFilterSlice,
  songLibrarySlice,
  toastSlice,
  venueFilterSlice,
);

export type RootState = ReturnType<typeof reducer>;

export interface ThunkExtra {
  services: Services;
  feeds: Record<FeedKind, FeedSync>;
}

export const createStore = (
  services: Services,
  preloadedState?: Partial<RootState>,
) => {
  const extraArgument: ThunkExtra = {
    services,
    feeds: {
      games: createFeedSync(services.cache, 'games'),
      venues: createFeedSync(services.cache, 'venues'),
      songs: createFeedSync(services.cache, 'songs'),
    },
  };
  return configureStore({
    reducer,
    preloadedState,
    // The development checks would walk the whole catalogue at every action.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    devTools: false,
  });
};

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
