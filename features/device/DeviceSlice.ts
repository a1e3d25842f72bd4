import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../core/messages/Language';

/** How the latest try to reach the server went. */
export type Reach = 'online' | 'offline' | 'timeout';

interface DeviceState {
  language: Language;
  /** What the system last said of the network. */
  connected: boolean;
  reach: Reach;
}

const initialState: DeviceState = {
  language: 'en',
  connected: true,
  reach: 'online',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    languageChanged: (state, {payload}: PayloadAction<Language>) => {
      state.language = payload;
    },
    networkChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.connected = payload;
      if (!payload) {
        state.reach = 'offline';
      }
    },
    reachChanged: (state, {payload}: PayloadAction<Reach>) => {
      state.reach = payload;
    },
  },
  selectors: {selectOnline: state => state.reach === 'online'},
});

export const {languageChanged, networkChanged, reachChanged} =
  deviceSlice.actions;
export const {selectOnline} = deviceSlice.selectors;
