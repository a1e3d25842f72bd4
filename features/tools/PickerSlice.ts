import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, number, object, string, type InferType} from 'yup';
import {DRAW_SIZE, type Draw} from '../../core/tools/Draw';

const songIds = array(string().required()).required();

export const pickerSchema = object({
  size: number().integer().min(DRAW_SIZE.min).max(DRAW_SIZE.max).required(),
  picks: songIds,
  drawn: songIds,
});

const initialState: InferType<typeof pickerSchema> = {
  size: 1,
  picks: [],
  drawn: [],
};

export const pickerSlice = createSlice({
  name: 'picker',
  initialState,
  reducers: {
    drawSizeChosen: (state, {payload}: PayloadAction<number>) => {
      state.size = payload;
    },
    songsDrawn: ({size}, {payload}: PayloadAction<Draw>) => ({
      size,
      ...payload,
    }),
    songsPutBack: ({size}) => ({...initialState, size}),
  },
});

export const {drawSizeChosen, songsDrawn, songsPutBack} = pickerSlice.actions;
