import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FeedKind, FeedRecords} from '../../core/catalogue/Feed';
import type {ApiError} from '../api/ApiError';

export interface FeedState<Item> {
  /** In no set order. A record keeps its identity until it changes. */
  items: readonly Item[];
  phase: 'unopened' | 'reading' | 'syncing' | 'settled';
  /** A whole copy is held, so a record that is missing does not exist. */
  whole: boolean;
  /** From 0 to 1 while a copy of several pages arrives. */
  progress: number | null;
  /** Why the latest sync stopped short. */
  error: ApiError | null;
}

type CatalogueState = {[Kind in FeedKind]: FeedState<FeedRecords[Kind]>};
export type FeedChange = Partial<FeedState<FeedRecords[FeedKind]>>;

const UNOPENED: FeedState<never> = {
  items: [],
  phase: 'unopened',
  whole: false,
  progress: null,
  error: null,
};

const initialState: CatalogueState = {
  games: UNOPENED,
  venues: UNOPENED,
  songs: UNOPENED,
};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    feedChanged: (
      state,
      {payload}: PayloadAction<{kind: FeedKind; change: FeedChange}>,
    ) => {
      Object.assign(state[payload.kind], payload.change);
    },
  },
});

export const {feedChanged} = catalogueSlice.actions;
