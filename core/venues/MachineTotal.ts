import sortBy from 'lodash/sortBy';
import type {Game} from '../games/Game';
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

export interface GameTotal {
  game: Game;
  count: number;
}

/** The same total game by game, the most machines first. */
export const gameTotals = (
  venue: Venue,
  games: readonly Game[],
  gameIds: readonly string[],
): GameTotal[] =>
  sortBy(
    games
      .filter(game => gameIds.length === 0 || gameIds.includes(game.id))
      .map(game => ({game, count: machineTotal(venue, [game.id])}))
      .filter(({count}) => count > 0),
    ({count}) => -count,
  );
