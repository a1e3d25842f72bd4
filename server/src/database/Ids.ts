import {randomInt} from 'node:crypto';

// Letters only, so that a spreadsheet never takes an id for a number or formula.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export const randomId = (length = 12): string =>
  Array.from({length}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
