import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {object} from 'yup';
import type {Report} from '../../core/reports/Report';
import {signedOut} from '../session/SessionSlice';

export const seenReportsSchema = object().required();

/** Each report's `updatedAt` when its author last opened it on this phone. */
const initialState: Record<string, string | undefined> = {};

export const seenReportsSlice = createSlice({
  name: 'seenReports',
  initialState,
  reducers: {
    reportSeen: (state, {payload}: PayloadAction<Report>) => {
      state[payload.id] = payload.updatedAt;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectHasNews: (state, {id, createdAt, updatedAt}: Report) =>
      updatedAt > (state[id] ?? createdAt),
  },
});

export const {reportSeen} = seenReportsSlice.actions;
export const {selectHasNews} = seenReportsSlice.selectors;
