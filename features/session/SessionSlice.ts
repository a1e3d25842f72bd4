import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session, User} from '../../core/accounts/User';

interface SessionState {
  token: string | null;
  user: User | null;
}

const initialState: SessionState = {token: null, user: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, {payload}: PayloadAction<Session>) => payload,
    sessionLapsed: () => initialState,
  },
  selectors: {
    selectUser: state => state.user,
    selectIsMaintainer: state => state.user?.role === 'maintainer',
  },
});

export const {signedIn, sessionLapsed} = sessionSlice.actions;
export const {selectUser, selectIsMaintainer} = sessionSlice.selectors;
