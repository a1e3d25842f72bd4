import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {number, object, string, type InferType} from 'yup';
import type {Place, Point} from '../../core/venues/Venue';

const point = object({
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
});

export const originSchema = object({
  /** Where the player was last found. */
  position: point.nullable().default(null),
  /** The place that they last searched. */
  place: point.shape({label: string().required()}).nullable().default(null),
  latest: string()
    .oneOf(['position', 'place'] as const)
    .required(),
});

/** A searched place has a label, and the player's position has none. */
export type Origin = Point & {label?: string};

const initialState: InferType<typeof originSchema> = {
  position: null,
  place: null,
  latest: 'position',
};

export const originSlice = createSlice({
  name: 'origin',
  initialState,
  reducers: {
    positionFound: (state, {payload: {lat, lon}}: PayloadAction<Point>) => {
      state.position = {lat, lon};
    },
    positionDenied: state => {
      state.position = null;
    },
    positionChosen: state => {
      state.latest = 'position';
    },
    placeChosen: (
      state,
      {payload: {lat, lon, label}}: PayloadAction<Place>,
    ) => {
      state.place = {lat, lon, label};
      state.latest = 'place';
    },
  },
  selectors: {
    selectPosition: state => state.position,
    /** Where distances run from; null until there is a position or a place. */
    selectOrigin: (state): Origin | null => state[state.latest] ?? state.place,
  },
});

export const {positionFound, positionDenied, positionChosen, placeChosen} =
  originSlice.actions;
export const {selectPosition, selectOrigin} = originSlice.selectors;
