import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type {Game} from '../../core/games/Game';
import type {RootState} from '../../redux/store';
import {
  selectGames,
  selectSongs,
  selectVenues,
} from '../catalogue/CatalogueSelectors';

/** It exists only as its venues, so its name is its id. */
export interface Region {
  id: string;
  /** That of its venue that changed last. */
  revision: number;
  name: string;
  aliases: string[];
  venueCount: number;
}

const latestFirst = <Item extends {revision: number}>(
  items: readonly Item[],
): Item[] => [...items].sort((one, other) => other.revision - one.revision);

export const selectLatestVenues = createSelector(selectVenues, venues =>
  latestFirst(venues),
);
export const selectLatestSongs = createSelector(selectSongs, songs =>
  latestFirst(songs),
);

/** The largest first. */
export const selectRegions = createSelector(selectVenues, (venues): Region[] =>
  sortBy(
    Object.entries(groupBy(venues, 'region'))
      .filter(([name]) => name)
      .map(([name, within]) => ({
        id: name,
        revision: latestFirst(within)[0].revision,
        name,
        aliases: uniq(within.flatMap(venue => venue.regionAliases)),
        venueCount: within.length,
      })),
    region => -region.venueCount,
    'name',
  ),
);

/** A new machine or song needs no choice of game while there is only one. */
export const selectOnlyGame = (state: RootState): Game | undefined => {
  const games = selectGames(state);
  return games.length === 1 ? games[0] : undefined;
};
