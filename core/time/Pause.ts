/** With no length, just lets touches and frames through during long work. */
export const pause = (ms = 0): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));

/** Waits for `work`, but gives undefined after `ms`, and lets it go on. */
export const atMost = <Result>(
  ms: number,
  work: Promise<Result>,
): Promise<Result | undefined> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
