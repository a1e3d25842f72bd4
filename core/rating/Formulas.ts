/** Each formula's stored id, and its name, which is the same in every language. */
export const FORMULA_NAMES = {
  'maimai-dx': 'maimai DX',
  chunithm: 'CHUNITHM',
  'ongeki-refresh': 'O.N.G.E.K.I. Re:Fresh',
  'ongeki-platinum': 'O.N.G.E.K.I. Platinum',
  'ongeki-classic': 'O.N.G.E.K.I. bright MEMORY',
  'sdvx-nabla': 'SOUND VOLTEX ∇',
  'sdvx-exceed-gear': 'SOUND VOLTEX Exceed Gear',
  wacca: 'WACCA Reverse',
  jubeat: 'jubeat',
  gitadora: 'GITADORA',
  'popn-classic': "pop'n music Jam&Fizz",
  'ddr-flare': 'DanceDanceRevolution WORLD',
  'piu-phoenix': 'Pump It Up Phoenix',
  'piu-phoenix2-single': 'Pump It Up Phoenix 2 Single',
  'piu-phoenix2-double': 'Pump It Up Phoenix 2 Double',
} as const;

export type FormulaId = keyof typeof FORMULA_NAMES;

export const FORMULA_IDS = Object.keys(FORMULA_NAMES) as FormulaId[];

export const isFormulaId = (id: unknown): id is FormulaId =>
  FORMULA_IDS.includes(id as FormulaId);
