/** With no length, just lets touches and frames through during long work. */
export const pause = (ms = 0): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));
