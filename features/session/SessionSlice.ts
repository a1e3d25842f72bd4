import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../core/accounts/User';

interface SessionState {
  token: string | null;
  /** Can be unknown for a token until the server has answered once. */
  user: User | null;
  /** Rises each time that something the player did needed a new sign-in. */
  prompts: number;
  /** A call to delete the account got no answer, and may have been carried out. */
  maybeDeleted: boolean;
}

const initialState: SessionState = {
  token: null,
  user: null,
  prompts: 0,
  maybeDeleted: false,
};

/** Never saved as it is: the token goes to the token service alone. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _state,
      {payload}: PayloadAction<{token: string; user: User | null}>,
    ) => ({...initialState, ...payload}),
    /** Carries the id of the user who left. */
    signedOut: (_state, _action: PayloadAction<string | null>) => initialState,
    sessionLapsed: ({prompts}) => ({...initialState, prompts}),
    deletionUnanswered: state => {
      state.maybeDeleted = true;
    },
    signInNeeded: state => {
      state.prompts++;
    },
  },
  selectors: {
    selectSignedIn: state => state.token !== null,
    selectUser: state => state.user,
    selectUserId: state => state.user?.id ?? null,
    selectIsMaintainer: state => state.user?.role === 'maintainer',
  },
});

export const {
  signedIn,
  signedOut,
  sessionLapsed,
  deletionUnanswered,
  signInNeeded,
} = sessionSlice.actions;
export const {selectSignedIn, selectUser, selectUserId, selectIsMaintainer} =
  sessionSlice.selectors;
