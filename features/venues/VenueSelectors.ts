import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {createPlaceSearch} from '../../core/venues/Places';
import type {RootState} from '../../redux/store';
import {
  selectGames,
  selectGamesById,
  selectVenues,
} from '../catalogue/CatalogueSelectors';

// Enough venues to tell the common games from the rare.
const SAMPLE = 2000;

/** The game filter, less any game that has since been deleted. */
export const selectChosenGameIds = createSelector(
  (state: RootState) => state.venueFilter.gameIds,
  selectGamesById,
  (gameIds, games) => gameIds.filter(id => games.has(id)),
);

/** The games that most venues have come first. */
export const selectGamesByReach = createSelector(
  selectGames,
  selectVenues,
  (games, venues) => {
    const rows = new Map<string, number>();
    const step = Math.ceil(venues.length / SAMPLE);
    for (let index = 0; index < venues.length; index += step) {
      for (const {gameId} of venues[index].machines) {
        rows.set(gameId, (rows.get(gameId) ?? 0) + 1);
      }
    }
    return sortBy(games, game => -(rows.get(game.id) ?? 0));
  },
);

/** Starts to build an index, so select it only when there is something to search. */
export const selectSavedPlaceSearch = createSelector(selectVenues, venues =>
  createPlaceSearch(venues),
);
