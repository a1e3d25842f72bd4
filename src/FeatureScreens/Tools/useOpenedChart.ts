import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {chartEntry} from '../../../core/rating/ChartEntry';
import {
  selectGamesById,
  selectSong,
} from '../../../features/catalogue/CatalogueSelectors';
import {
  entryChanged,
  selectEntry,
} from '../../../features/tools/CalculatorSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import type {StackRoutes} from '../../Navigators/Routes';
import {songTitle} from '../../Translations/SongTitle';

/**
 * Fills the calculator in from the chart that opened it, and names that chart
 * until the player changes the game or a known constant.
 */
const useOpenedChart = (
  opened: StackRoutes['RatingCalculator'],
): string | null => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(selectEntry);
  const song = useAppSelector(
    state => opened && selectSong(state, opened.songId),
  );
  const game = useAppSelector(
    state => song && selectGamesById(state).get(song.gameId),
  );
  const chart = song?.charts.find(({id}) => id === opened?.chartId);
  const {formula, constant} = (game && chart && chartEntry(game, chart)) ?? {};

  useLayoutEffect(() => {
    if (formula) {
      dispatch(entryChanged({formula, constant}));
    }
  }, [constant, dispatch, formula]);

  return song &&
    chart &&
    entry.formula === formula &&
    (!constant || entry.constant === constant)
    ? t('tools.rating.chart', {
        title: songTitle(song, t),
        difficulty: chart.difficulty,
        level: chart.level,
      })
    : null;
};

export default useOpenedChart;
