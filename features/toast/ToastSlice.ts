import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {message, type Message} from '../../core/messages/Message';
import {describeError} from '../api/ApiError';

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

/** Tells why a call to the server failed. */
export const showError = (error: unknown): PayloadAction<Toast> =>
  showToast({tone: 'danger', text: describeError(error)});

export const showStorageFull = (): PayloadAction<Toast> =>
  showToast({tone: 'danger', text: message('device.storageFull')});
