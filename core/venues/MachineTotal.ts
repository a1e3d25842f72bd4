import type {Venue} from './Venue';

/** How many machines the venue has of those games, or of all when none is named. */
export const machineTotal = (
  {machines}: Venue,
  gameIds: readonly string[],
): number => {
  const everyGame = gameIds.length === 0;
  let total = 0;
  for (let index = 0; index < machines.length; index++) {
    if (everyGame || gameIds.includes(machines[index].gameId)) {
      total += machines[index].count;
    }
  }
  return total;
};
