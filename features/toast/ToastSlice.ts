import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Message} from '../../core/messages/Message';

export interface Toast {
  tone: 'success' | 'danger' | 'accent';
  text: string | Message;
}

const initialState: {latest: Toast | null; count: number} = {
  latest: null,
  count: 0,
};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: ({count}, {payload}: PayloadAction<Toast>) => ({
      latest: payload,
      count: count + 1,
    }),
    toastLeft: state => {
      state.latest = null;
    },
  },
});

export const {showToast, toastLeft} = toastSlice.actions;
