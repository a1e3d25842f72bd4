import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {NEW_QUEUE, type Queue} from '../../core/tools/Queue';

export const queueSlice = createSlice({
  name: 'queue',
  initialState: NEW_QUEUE,
  reducers: {
    queueChanged: (_state, {payload}: PayloadAction<Queue>) => payload,
  },
});

export const {queueChanged} = queueSlice.actions;
