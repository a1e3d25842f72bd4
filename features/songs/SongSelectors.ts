import {createSelector} from '@reduxjs/toolkit';
import {
  difficultiesOf,
  genresOf,
  levelStepsOf,
} from '../../core/songs/FilterChoices';
import {chartTest, songTest} from '../../core/songs/SongFilter';
import {byLevel} from '../../core/songs/SongOrder';
import type {RootState} from '../../redux/store';
import {selectGames, selectGamesById} from '../catalogue/CatalogueSelectors';

export const selectHasSongs = (state: RootState): boolean =>
  state.songLibrary.newest.length > 0;

/** The saved filter, less any game that has since been deleted. */
export const selectSongFilter = createSelector(
  (state: RootState) => state.songFilter.filter,
  selectGamesById,
  (filter, games) => ({
    ...filter,
    gameIds: filter.gameIds.filter(id => games.has(id)),
  }),
);

/** Tells the charts that the filter keeps; undefined where it keeps all. */
export const selectChartTest = createSelector(selectSongFilter, chartTest);

/** Takes today as `YYYY-MM-DD`. Undefined where no filter is set. */
export const selectSongTest = createSelector(
  selectSongFilter,
  (_state: RootState, today: string) => today,
  songTest,
);

/** In the chosen order. Takes today as `YYYY-MM-DD`. */
export const selectFilteredSongs = createSelector(
  ({songFilter, songLibrary}: RootState) =>
    songFilter.sort === 'title' ? songLibrary.byTitle : songLibrary.newest,
  (state: RootState) => state.songFilter.sort,
  selectSongTest,
  selectChartTest,
  (songs, sort, keeps, counts) => {
    const kept = keeps ? songs.filter(keeps) : songs;
    return sort === 'level' ? byLevel(kept, counts) : kept;
  },
);

export const selectGamesWithSongs = createSelector(
  selectGames,
  (state: RootState) => state.songLibrary.choices,
  (games, choices) =>
    games.filter(game => choices.some(([gameId]) => gameId === game.id)),
);

/** The chosen games, or all of them. */
export const selectGamesInView = createSelector(
  selectGames,
  (state: RootState) => state.songFilter.filter.gameIds,
  (games, gameIds) => {
    const chosen = games.filter(game => gameIds.includes(game.id));
    return chosen.length ? chosen : games;
  },
);

const selectChoices = createSelector(
  selectGamesInView,
  (state: RootState) => state.songLibrary.choices,
  (games, choices) =>
    choices
      .filter(([gameId]) => games.some(game => game.id === gameId))
      .map(([, ofGame]) => ofGame),
);

export const selectGenres = createSelector(selectChoices, choices =>
  genresOf(choices),
);
export const selectLevelSteps = createSelector(selectChoices, choices =>
  levelStepsOf(choices),
);
export const selectDifficulties = createSelector(
  selectChoices,
  selectGamesInView,
  difficultiesOf,
);
export const selectHasGenres = (state: RootState): boolean =>
  selectChoices(state).some(({genres}) => genres.size > 0);
