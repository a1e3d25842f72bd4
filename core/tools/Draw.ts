export const DRAW_SIZE = {min: 1, max: 4} as const;

export interface Draw {
  picks: string[];
  /** Ids that may not come again until their pool is spent. */
  drawn: string[];
}

export const notYetDrawn = (
  pool: readonly string[],
  drawn: readonly string[],
): string[] => {
  const gone = new Set(drawn);
  return pool.filter(id => !gone.has(id));
};

/**
 * Draws evenly from the ids not yet drawn. When they run out the pool is
 * refilled, and one draw still never holds an id twice.
 */
export const drawFrom = (
  pool: readonly string[],
  drawnBefore: readonly string[],
  size: number,
  random: () => number = Math.random,
): Draw => {
  const drawn = new Set(drawnBefore);
  const picks: string[] = [];
  let left = notYetDrawn(pool, drawnBefore);

  while (picks.length < Math.min(size, pool.length)) {
    if (!left.length) {
      pool.forEach(id => drawn.delete(id));
      left = pool.filter(id => !picks.includes(id));
    }
    const [pick] = left.splice(Math.floor(random() * left.length), 1);
    picks.push(pick);
    drawn.add(pick);
  }
  return {picks, drawn: [...drawn]};
};
