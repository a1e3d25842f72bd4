import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {levelLabel} from '../../../core/songs/FilterChoices';
import type {SongFilter} from '../../../core/songs/SongFilter';
import {
  songFilterChanged,
  songFilterCleared,
} from '../../../features/songs/SongFilterSlice';
import {
  selectGamesWithSongs,
  selectHasGenres,
  selectLevelSteps,
  selectSongFilter,
  selectSongTest,
} from '../../../features/songs/SongSelectors';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useToday from '../../Hooks/useToday';
import {SPACE} from '../../styles/Theme';
import {themedStyles} from '../../styles/ThemedStyles';
import ChipStrip from '../ChipStrip';
import FilterChip from '../FilterChip';
import GameChips from '../GameChips';
import RoundButton from '../RoundButton';
import DifficultySheet from './DifficultySheet';
import GenreSheet from './GenreSheet';
import LevelSheet from './LevelSheet';

type SheetName = 'levels' | 'difficulties' | 'genres';

/** The song filters as a strip of chips. It reads and writes the store itself. */
const SongFilterBar = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useToday();
  const {gameIds, genres, difficulties, levels, onlyNew} =
    useAppSelector(selectSongFilter);
  const filtering = useAppSelector(state => !!selectSongTest(state, today));
  const games = useAppSelector(selectGamesWithSongs);
  const steps = useAppSelector(selectLevelSteps);
  const hasGenres = useAppSelector(selectHasGenres);
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const handleChange = (change: Partial<SongFilter>): void => {
    dispatch(songFilterChanged(change));
  };
  const handleClose = (): void => setSheet(null);

  const rangeLabel = (): string | null => {
    const [min, max] = [levels.min, levels.max].map(value =>
      value === null ? null : levelLabel(steps, value),
    );
    if (min && max) {
      return min === max
        ? t('songs.levelOnly', {level: min})
        : t('songs.levelRange', {min, max});
    }
    return min ? t('songs.levelFrom', {min}) : max && t('songs.levelTo', {max});
  };

  const listLabel = (
    name: 'difficulties' | 'genres',
    chosen: string[],
  ): string | undefined =>
    chosen.length > 1 ? t(`songs.${name}`, {count: chosen.length}) : chosen[0];

  const sheetChip = (name: SheetName, idle: string, chosen?: string | null) => (
    <FilterChip
      role="button"
      label={chosen ?? idle}
      trailingIcon="chevron-down"
      active={!!chosen}
      onPress={() => setSheet(name)}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.strip}>
        <ChipStrip>
          <GameChips
            compact
            games={games}
            chosen={gameIds}
            onChange={chosen => handleChange({gameIds: chosen})}
          />
          <FilterChip
            label={t('songs.new')}
            icon="creation"
            active={onlyNew}
            onPress={() => handleChange({onlyNew: !onlyNew})}
          />
          {sheetChip('levels', t('songs.level'), rangeLabel())}
          {sheetChip(
            'difficulties',
            t('songs.difficulty'),
            listLabel('difficulties', difficulties),
          )}
          {(hasGenres || genres.length > 0) &&
            sheetChip('genres', t('songs.genre'), listLabel('genres', genres))}
        </ChipStrip>
      </View>
      {filtering && (
        <View style={styles.clear}>
          <RoundButton
            icon="filter-remove-outline"
            label={t('common.clearFilters')}
            onPress={() => dispatch(songFilterCleared())}
          />
        </View>
      )}
      {sheet === 'levels' && (
        <LevelSheet
          steps={steps}
          range={levels}
          onChange={range => handleChange({levels: range})}
          onClose={handleClose}
        />
      )}
      {sheet === 'difficulties' && (
        <DifficultySheet
          chosen={difficulties}
          onChange={chosen => handleChange({difficulties: chosen})}
          onClose={handleClose}
        />
      )}
      {sheet === 'genres' && (
        <GenreSheet
          chosen={genres}
          onChange={chosen => handleChange({genres: chosen})}
          onClose={handleClose}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  bar: {flexDirection: 'row', alignItems: 'center'},
  strip: {flex: 1},
  clear: {
    paddingLeft: 8,
    paddingRight: SPACE.gutter,
    borderLeftWidth: 1,
    borderLeftColor: theme.border,
  },
}));

export default memo(SongFilterBar);
