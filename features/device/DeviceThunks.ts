import {chooseLanguage} from '../../core/messages/Language';
import type {AppThunk, RootState} from '../../redux/store';
import {API_TAGS, baseApi} from '../api/BaseApi';
import {callBackend} from '../api/CallBackend';
import {syncOpenFeeds} from '../catalogue/CatalogueThunks';
import {refreshAccount} from '../session/SessionThunks';
import {languageChanged, networkChanged} from './DeviceSlice';

export const readLanguage =
  (): AppThunk =>
  (dispatch, _getState, {services}) => {
    dispatch(
      languageChanged(chooseLanguage(services.language.preferredTags())),
    );
  };

/** Asks the server again for the feeds and for whatever screens are showing. */
export const refreshAll = (): AppThunk<Promise<void>> => dispatch => {
  dispatch(baseApi.util.invalidateTags([...API_TAGS]));
  dispatch(refreshAccount());
  return dispatch(syncOpenFeeds());
};

const isBehind = ({device, catalogue}: RootState): boolean =>
  device.reach !== 'online' ||
  Object.values(catalogue).some(feed => feed.error);

/**
 * Makes up for failed calls, and tells whether all is well. It asks `/health`
 * first, so that a try in vain does not flash a skeleton over an error message.
 */
export const catchUp =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    if (isBehind(getState())) {
      const {error} = await dispatch(callBackend({path: '/health'}));
      if (!error) {
        await dispatch(refreshAll());
      }
    }
    return !isBehind(getState());
  };

export const connectionChanged =
  (connected: boolean): AppThunk =>
  (dispatch, getState) => {
    // An answer that was under way at the cut can leave `reach` online.
    const before = getState().device;
    dispatch(networkChanged(connected));
    if (connected && (!before.connected || before.reach !== 'online')) {
      dispatch(refreshAll());
    }
  };
