import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, object, string, type InferType} from 'yup';
import {FORMULA_IDS, type FormulaId} from '../../core/rating/Formulas';

const typed = string().defined();

const entrySchema = object({
  formula: string().oneOf(FORMULA_IDS).required(),
  constant: typed,
  score: typed,
  lamp: typed,
  target: typed,
});

/** The fields as typed for one formula. */
export type CalculatorEntry = InferType<typeof entrySchema>;

export const calculatorSchema = object({
  /** One for each formula used, the one on show first. */
  entries: array(entrySchema).min(1).required(),
});

const blankEntry = (formula: FormulaId): CalculatorEntry => ({
  formula,
  constant: '',
  score: '',
  lamp: '',
  target: '',
});

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState: {entries: [blankEntry(FORMULA_IDS[0])]},
  reducers: {
    /** Another formula brings back what was last typed for it. */
    entryChanged: (
      {entries},
      {payload}: PayloadAction<Partial<CalculatorEntry>>,
    ) => {
      const formula = payload.formula ?? entries[0].formula;
      const earlier = entries.find(entry => entry.formula === formula);
      return {
        entries: [
          {...(earlier ?? blankEntry(formula)), ...payload},
          ...entries.filter(entry => entry.formula !== formula),
        ],
      };
    },
  },
  selectors: {selectEntry: ({entries}) => entries[0]},
});

export const {entryChanged} = calculatorSlice.actions;
export const {selectEntry} = calculatorSlice.selectors;
