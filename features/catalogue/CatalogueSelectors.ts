import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type {Song} from '../../core/songs/Song';
import type {Venue} from '../../core/venues/Venue';
import type {RootState} from '../../redux/store';

const byId = <Item extends {id: string}>(
  items: readonly Item[],
): ReadonlyMap<string, Item> => new Map(items.map(item => [item.id, item]));

/** By name. */
export const selectGames = createSelector(
  (state: RootState) => state.catalogue.games.items,
  games => sortBy(games, game => game.name.toLowerCase()),
);
export const selectVenues = (state: RootState): readonly Venue[] =>
  state.catalogue.venues.items;
export const selectSongs = (state: RootState): readonly Song[] =>
  state.catalogue.songs.items;

export const selectGamesById = createSelector(selectGames, games =>
  byId(games),
);
export const selectVenuesById = createSelector(selectVenues, venues =>
  byId(venues),
);
/** One scan, since a map of all songs would hold up the tap that wants one. */
export const selectSong = createSelector(
  selectSongs,
  (_state: RootState, songId?: string | null) => songId,
  (songs, songId) => songs.find(song => song.id === songId),
);
