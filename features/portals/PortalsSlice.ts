import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import {array, object, string, type InferType} from 'yup';

const RECENT_PORTALS = 3;

export const portalsSchema = object({
  /** Keys of the portals last chosen, newest first. Never a visited page. */
  recent: array(string().required()).required(),
});

const initialState: InferType<typeof portalsSchema> = {recent: []};

export const portalsSlice = createSlice({
  name: 'portals',
  initialState,
  reducers: {
    portalChosen: (state, {payload}: PayloadAction<string>) => {
      state.recent = uniq([payload, ...state.recent]).slice(0, RECENT_PORTALS);
    },
  },
});

export const {portalChosen} = portalsSlice.actions;
