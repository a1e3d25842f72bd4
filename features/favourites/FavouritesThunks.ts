import type {Favourite} from '../../core/accounts/User';
import type {List} from '../../core/api/Envelope';
import type {AppThunk} from '../../redux/store';
import type {ApiError} from '../api/ApiError';
import {callAsMember} from '../session/CallAsMember';
import {showError} from '../toast/ToastSlice';
import {
  favouriteConfirmed,
  favouriteFailed,
  favouritesRead,
  favouriteWished,
} from './FavouritesSlice';

/** Resolves with why it failed, if it did. */
export const refreshFavourites =
  (): AppThunk<Promise<ApiError | undefined>> => async (dispatch, getState) => {
    const before = getState().favourites.venueIds;
    const result = await dispatch(callAsMember({path: '/favourites'}));
    if (!result?.data) {
      return result?.error;
    }
    // The answer may predate a tap that was confirmed meanwhile.
    if (getState().favourites.venueIds !== before) {
      return dispatch(refreshFavourites());
    }
    const {items} = result.data as List<Favourite>;
    dispatch(favouritesRead(items.map(item => item.venueId)));
    return undefined;
  };

/** One call at a time for a venue, so that quick taps reach the server in order. */
const sendWish =
  (venueId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const on = getState().favourites.wishes[venueId];
    if (on === undefined) {
      return;
    }
    const result = await dispatch(
      callAsMember({
        method: on ? 'PUT' : 'DELETE',
        path: `/favourites/${venueId}`,
      }),
    );
    if (result?.error) {
      dispatch(favouriteFailed(venueId));
      dispatch(showError(result.error));
    } else if (result) {
      dispatch(favouriteConfirmed({venueId, on}));
      await dispatch(sendWish(venueId));
    }
  };

/** Shows at once, and is taken back with a message if the server does not confirm. */
export const setFavourite =
  (venueId: string, on: boolean): AppThunk =>
  (dispatch, getState) => {
    const sending = venueId in getState().favourites.wishes;
    dispatch(favouriteWished({venueId, on}));
    if (!sending) {
      dispatch(sendWish(venueId));
    }
  };
