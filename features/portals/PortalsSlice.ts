import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import {array, boolean, object, string, type InferType} from 'yup';

const RECENT_PORTALS = 3;

export const portalsSchema = object({
  /** Keys of the portals last chosen, newest first. Never a visited page. */
  recent: array(string().required()).required(),
  /** No page has loaded since site data was last erased. */
  erased: boolean().required(),
});

const initialState: InferType<typeof portalsSchema> = {
  recent: [],
  erased: false,
};

export const portalsSlice = createSlice({
  name: 'portals',
  initialState,
  reducers: {
    portalChosen: (state, {payload}: PayloadAction<string>) => {
      state.recent = uniq([payload, ...state.recent]).slice(0, RECENT_PORTALS);
    },
    siteDataErased: state => {
      state.erased = true;
    },
    browsingBegan: state => {
      state.erased = false;
    },
  },
});

export const {portalChosen, siteDataErased, browsingBegan} =
  portalsSlice.actions;
