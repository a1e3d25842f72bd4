/** By code unit: the same everywhere, and quick where `localeCompare` stalls. */
export const compareText = (one: string, other: string): number =>
  one < other ? -1 : one > other ? 1 : 0;
