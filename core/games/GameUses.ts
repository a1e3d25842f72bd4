import sumBy from 'lodash/sumBy';
import type {Song} from '../songs/Song';
import type {Venue} from '../venues/Venue';

/** How many records refer to a game. While any does, it cannot be deleted. */
export const usesOf = (
  gameId: string,
  venues: readonly Venue[],
  songs: readonly Song[],
): {machines: number; songs: number} => {
  const usesIn = (users: readonly {gameId: string}[]): number =>
    users.filter(user => user.gameId === gameId).length;
  return {
    machines: sumBy(venues, venue => usesIn(venue.machines)),
    songs: usesIn(songs),
  };
};
