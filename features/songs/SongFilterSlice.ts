import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, boolean, number, object, string, type ObjectSchema} from 'yup';
import {NO_FILTER, type SongFilter} from '../../core/songs/SongFilter';
import {SONG_SORTS, type SongSort} from '../../core/songs/SongOrder';

interface SongFilterState {
  filter: SongFilter;
  sort: SongSort;
}

const names = array(string().defined()).required();
const level = number().nullable().defined();

export const songFilterSchema: ObjectSchema<SongFilterState> = object({
  filter: object({
    gameIds: names,
    genres: names,
    difficulties: names,
    levels: object({min: level, max: level}),
    onlyNew: boolean().required(),
  }),
  sort: string().oneOf(SONG_SORTS).required(),
});

const initialState: SongFilterState = {filter: NO_FILTER, sort: 'newest'};

export const songFilterSlice = createSlice({
  name: 'songFilter',
  initialState,
  reducers: {
    songFilterChanged: (
      state,
      {payload}: PayloadAction<Partial<SongFilter>>,
    ) => {
      Object.assign(state.filter, payload);
    },
    songFilterCleared: state => {
      state.filter = NO_FILTER;
    },
    songSortChosen: (state, {payload}: PayloadAction<SongSort>) => {
      state.sort = payload;
    },
  },
});

export const {songFilterChanged, songFilterCleared, songSortChosen} =
  songFilterSlice.actions;
