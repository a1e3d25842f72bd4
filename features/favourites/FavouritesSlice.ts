import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import union from 'lodash/union';
import {array, object, string} from 'yup';
import {sessionLapsed, signedOut} from '../session/SessionSlice';

interface FavouritesState {
  /** As the server last told them, newest first; null until it has. */
  venueIds: string[] | null;
  /** Taps that the server has yet to confirm, by venue. */
  wishes: Record<string, boolean | undefined>;
}

type Wish = PayloadAction<{venueId: string; on: boolean}>;

export const favouritesSchema = object({
  venueIds: array(string().required()).nullable().defined(),
  // Their calls ended with the app that made them.
  wishes: object().transform(() => ({})),
});

const initialState: FavouritesState = {venueIds: null, wishes: {}};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouritesRead: (state, {payload}: PayloadAction<string[]>) => {
      state.venueIds = payload;
    },
    favouriteWished: (state, {payload: {venueId, on}}: Wish) => {
      state.wishes[venueId] = on;
    },
    favouriteConfirmed: (state, {payload: {venueId, on}}: Wish) => {
      const others = state.venueIds?.filter(id => id !== venueId) ?? [];
      state.venueIds = on ? [venueId, ...others] : others;
      if (state.wishes[venueId] === on) {
        delete state.wishes[venueId];
      }
    },
    favouriteFailed: (state, {payload}: PayloadAction<string>) => {
      delete state.wishes[payload];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedOut, sessionLapsed), () => initialState),
  selectors: {
    selectFavouriteIds: createSelector(
      (state: FavouritesState) => state.venueIds,
      (state: FavouritesState) => state.wishes,
      (venueIds, wishes) =>
        union(Object.keys(wishes), venueIds).filter(id => wishes[id] ?? true),
    ),
  },
});

export const {
  favouritesRead,
  favouriteWished,
  favouriteConfirmed,
  favouriteFailed,
} = favouritesSlice.actions;
export const {selectFavouriteIds} = favouritesSlice.selectors;
