import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, number, object, string} from 'yup';
import {
  addCredit,
  readPrice,
  TOKENS,
  undoCredit,
  UNITS,
  type CreditRun,
} from '../../core/tools/Credits';

interface CreditsState {
  unit: string;
  /** As typed for each unit, so that 100 yen never turns into 100 dollars. */
  prices: Partial<Record<string, string>>;
  /** Oldest first. */
  runs: CreditRun[];
}

const knownUnit = string().oneOf(UNITS).required();
const whole = number().integer().min(0).required();

export const creditsSchema = object({
  unit: knownUnit,
  prices: object(Object.fromEntries(UNITS.map(unit => [unit, string()]))),
  runs: array(
    object({unit: knownUnit, thousandths: whole, count: whole}),
  ).required(),
});

/** A counter that was never used, in the first of these currencies that it knows. */
export const unusedCredits = (currencies: readonly string[]): CreditsState => ({
  unit: currencies.find(code => UNITS.includes(code)) ?? TOKENS,
  // Only Japan has one price nearly everywhere.
  prices: {JPY: '100'},
  runs: [],
});

export const creditsSlice = createSlice({
  name: 'credits',
  initialState: unusedCredits([]),
  reducers: {
    unitChosen: (state, {payload}: PayloadAction<string>) => {
      state.unit = payload;
    },
    priceTyped: (state, {payload}: PayloadAction<string>) => {
      state.prices[state.unit] = payload;
    },
    creditAdded: state => {
      const {unit, prices, runs} = state;
      const price = readPrice(prices[unit] ?? '', unit);
      if (price) {
        state.runs = addCredit(runs, price);
      }
    },
    creditUndone: state => {
      state.runs = undoCredit(state.runs);
    },
    creditsReset: state => {
      state.runs = [];
    },
  },
});

export const {unitChosen, priceTyped, creditAdded, creditUndone, creditsReset} =
  creditsSlice.actions;
