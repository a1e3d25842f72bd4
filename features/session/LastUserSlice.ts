import {createSlice} from '@reduxjs/toolkit';
import {object, string, type ObjectSchema} from 'yup';
import {ROLES, type User} from '../../core/accounts/User';
import type {RootState} from '../../redux/store';
import {signedIn, signedOut} from './SessionSlice';

interface LastUserState {
  user: User | null;
}

export const lastUserSchema: ObjectSchema<LastUserState> = object({
  user: object({
    id: string().required(),
    authId: string().required(),
    displayName: string().required(),
    role: string().oneOf(ROLES).required(),
    createdAt: string().required(),
  }).nullable(),
});

const initialState: LastUserState = {user: null};

/** Who the saved token is for, so that the app opens signed in with no network. */
export const lastUserSlice = createSlice({
  name: 'lastUser',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload}) => {
        state.user = payload.user;
      })
      .addCase(signedOut, () => initialState),
});

/** The session ended without the player signing out. */
export const selectLapsed = ({session, lastUser}: RootState): boolean =>
  !session.token && !!lastUser.user;
