import isEqual from 'lodash/isEqual';
import type {User} from '../../core/accounts/User';
import type {AppThunk} from '../../redux/store';
import {baseApi} from '../api/BaseApi';
import {callBackend} from '../api/CallBackend';
import {accountApi} from './AccountApi';
import {signedIn, signedOut} from './SessionSlice';

const {createSession, updateMe, deleteMe} = accountApi.endpoints;

/** An answer that outlived its session is dropped. */
const acceptUser =
  (token: string | null, user: User): AppThunk =>
  (dispatch, getState) => {
    const {session} = getState();
    if (token && token === session.token && !isEqual(user, session.user)) {
      dispatch(signedIn({token, user}));
    }
  };

export const refreshUser =
  (): AppThunk<Promise<void>> => async (dispatch, getState, extra) => {
    const {token} = getState().session;
    if (token) {
      const {data} = await callBackend(
        {path: '/me'},
        {dispatch, getState, extra},
      );
      if (data) {
        dispatch(acceptUser(token, data as User));
      }
    }
  };

export const signIn =
  (proof: {email: string; code: string}): AppThunk<Promise<void>> =>
  async dispatch => {
    const session = await dispatch(createSession.initiate(proof)).unwrap();
    dispatch(baseApi.util.resetApiState());
    dispatch(signedIn(session));
  };

export const renameUser =
  (displayName: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {token} = getState().session;
    const user = await dispatch(updateMe.initiate({displayName})).unwrap();
    dispatch(acceptUser(token, user));
  };

const forgetUser = (): AppThunk => dispatch => {
  dispatch(signedOut());
  dispatch(baseApi.util.resetApiState());
};

/** Does not wait for the server, so it works offline. */
export const signOut = (): AppThunk => (dispatch, getState, extra) => {
  callBackend(
    {method: 'DELETE', path: '/auth/session'},
    {dispatch, getState, extra},
  );
  dispatch(forgetUser());
};

export const deleteAccount = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(deleteMe.initiate()).unwrap();
  dispatch(forgetUser());
};
