import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, object, string, type InferType} from 'yup';

export const venueFilterSchema = object({
  gameIds: array(string().required()).required(),
});

const initialState: InferType<typeof venueFilterSchema> = {gameIds: []};

export const venueFilterSlice = createSlice({
  name: 'venueFilter',
  initialState,
  reducers: {
    gamesChosen: (state, {payload}: PayloadAction<string[]>) => {
      state.gameIds = payload;
    },
  },
});

export const {gamesChosen} = venueFilterSlice.actions;
