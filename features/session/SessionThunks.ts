import isEqual from 'lodash/isEqual';
import type {User} from '../../core/accounts/User';
import type {AppThunk} from '../../redux/store';
import {refusalOf} from '../api/ApiError';
import {baseApi} from '../api/BaseApi';
import {refreshFavourites} from '../favourites/FavouritesThunks';
import {resumeImport} from '../maintain/ImportThunks';
import {accountApi} from './AccountApi';
import {callAsMember} from './CallAsMember';
import {
  deletionUnanswered,
  selectUserId,
  signedIn,
  signedOut,
} from './SessionSlice';

const {createSession, deleteMe} = accountApi.endpoints;

const acceptUser =
  (user: unknown): AppThunk =>
  (dispatch, getState) => {
    const {session} = getState();
    if (user && session.token && !isEqual(user, session.user)) {
      dispatch(signedIn({token: session.token, user: user as User}));
    }
  };

/** Picks up a new role or name, and favourites from another device. */
export const refreshAccount = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(refreshFavourites());
  const result = await dispatch(callAsMember({path: '/me'}));
  dispatch(acceptUser(result?.data));
};

export const signIn =
  (proof: {email: string; code: string}): AppThunk<Promise<void>> =>
  async dispatch => {
    const session = await dispatch(createSession.initiate(proof)).unwrap();
    dispatch(baseApi.util.resetApiState());
    dispatch(signedIn(session));
    dispatch(refreshFavourites());
    dispatch(resumeImport());
  };

export const renameUser =
  (displayName: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const result = await dispatch(
      callAsMember({method: 'PATCH', path: '/me', body: {displayName}}),
    );
    if (result?.error) {
      throw result.error;
    }
    dispatch(acceptUser(result?.data));
  };

const forgetUser = (): AppThunk => (dispatch, getState) => {
  dispatch(signedOut(selectUserId(getState())));
  dispatch(baseApi.util.resetApiState());
};

/** Does not wait for the server, so it works offline. */
export const signOut = (): AppThunk => dispatch => {
  dispatch(callAsMember({method: 'DELETE', path: '/auth/session'}));
  dispatch(forgetUser());
};

export const deleteAccount = (): AppThunk<Promise<void>> => async dispatch => {
  const {error} = await dispatch(deleteMe.initiate());
  if (error) {
    if (!refusalOf(error)) {
      dispatch(deletionUnanswered());
    }
    throw error;
  }
  dispatch(forgetUser());
};
