import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {StyleSheet, View} from 'react-native';
import type {Game} from '../../../core/games/Game';
import {difficultyParts, inGameOrder} from '../../../core/songs/Difficulty';
import {levelValue} from '../../../core/songs/Level';
import type {Chart} from '../../../core/songs/Song';
import useTheme from '../../Hooks/useTheme';
import {difficultyColor} from '../../styles/DifficultyColor';
import {RADIUS, type Trio} from '../../styles/Theme';
import {tintOf} from '../../styles/Tints';
import Label from '../Label';

const MAX_CHIPS = 12;

interface LevelChipsProps {
  charts: readonly Chart[];
  game: Game | undefined;
}

// Keyed by place, so that a recycled row keeps its views.
const chip = (place: number, text: string, trio: Trio) => (
  <Label
    key={place}
    variant="tag"
    color={trio.text}
    style={[styles.chip, tintOf(trio.fill, trio.border)]}>
    {text}
  </Label>
);

/** A line of chips for each way of playing. Of too many, the hardest show. */
const LevelChips = ({charts, game}: LevelChipsProps) => {
  const theme = useTheme();
  const shown =
    charts.length > MAX_CHIPS
      ? sortBy(charts, ({level}) => levelValue(level)).slice(1 - MAX_CHIPS)
      : charts;
  const hidden = charts.length - shown.length;
  const lines = Object.entries(
    groupBy(
      inGameOrder(shown, game),
      chart => difficultyParts(chart.difficulty).mode,
    ),
  );

  return (
    <View style={styles.lines}>
      {lines.map(([mode, line], row) => (
        <View key={row} style={styles.line}>
          {!!mode && (
            <Label
              variant="tag"
              color={theme.text3}
              style={[
                styles.mode,
                lines.some(([other]) => other.length > 3) && styles.longMode,
              ]}>
              {mode}
            </Label>
          )}
          {line.map(({difficulty, level}, place) =>
            chip(
              place,
              `${difficultyParts(difficulty).mark} ${level}`,
              theme.trioOf(difficultyColor(difficulty, game)),
            ),
          )}
          {hidden > 0 &&
            row === lines.length - 1 &&
            chip(MAX_CHIPS, `+${hidden}`, theme.neutral)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {gap: 4},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
  mode: {minWidth: 24, fontSize: 10},
  longMode: {minWidth: 32},
  chip: {
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

export default LevelChips;
