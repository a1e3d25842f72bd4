import {remember} from '../text/Remember';

const LEVEL = /^\s*(\d+(?:\.\d+)?)\s*(\+)?\s*\??\s*$/;

/** `13+` and `13+?` are 13.5, and `7.20` is 7.2. `狂☆5` has no value. */
export const levelValue = remember((level): number | null => {
  const parts = LEVEL.exec(level.normalize('NFKC'));
  return parts && Number(parts[1]) + (parts[2] ? 0.5 : 0);
});
