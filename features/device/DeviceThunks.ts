import {chooseLanguage} from '../../core/messages/Language';
import type {AppThunk} from '../../redux/store';
import {baseApi} from '../api/BaseApi';
import {syncOpenFeeds} from '../catalogue/CatalogueThunks';
import {refreshAccount} from '../session/SessionThunks';
import {languageChanged, reachChanged} from './DeviceSlice';

export const readLanguage =
  (): AppThunk =>
  (dispatch, _getState, {services}) => {
    dispatch(
      languageChanged(chooseLanguage(services.language.preferredTags())),
    );
  };

/** Asks the server again for the feeds and for whatever screens are showing. */
export const refreshAll = (): AppThunk<Promise<void>> => dispatch => {
  dispatch(baseApi.internalActions.onFocus());
  dispatch(refreshAccount());
  return dispatch(syncOpenFeeds());
};

export const connectionChanged =
  (connected: boolean): AppThunk =>
  (dispatch, getState) => {
    if (!connected) {
      dispatch(reachChanged('offline'));
    } else if (getState().device.reach !== 'online') {
      dispatch(refreshAll());
    }
  };
