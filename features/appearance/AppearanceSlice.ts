import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {object, string, type InferType} from 'yup';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const appearanceSchema = object({
  theme: string().oneOf(THEME_CHOICES).required(),
});

const initialState: InferType<typeof appearanceSchema> = {theme: 'system'};

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    themeChosen: (state, {payload}: PayloadAction<ThemeChoice>) => {
      state.theme = payload;
    },
  },
});

export const {themeChosen} = appearanceSlice.actions;
