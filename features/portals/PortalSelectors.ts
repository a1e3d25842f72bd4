import {createSelector} from '@reduxjs/toolkit';
import {portalsOf} from '../../core/portals/ScorePortal';
import type {RootState} from '../../redux/store';
import {selectGames} from '../catalogue/CatalogueSelectors';

export const selectPortals = createSelector(
  [selectGames, (state: RootState) => state.portals.recent],
  (games, keys) => {
    const portals = portalsOf(games);
    return {
      recent: keys.flatMap(key => portals.filter(portal => portal.key === key)),
      others: portals.filter(portal => !keys.includes(portal.key)),
    };
  },
);
