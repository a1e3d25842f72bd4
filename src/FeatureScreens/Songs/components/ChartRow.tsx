import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Game} from '../../../../core/games/Game';
import type {Chart, Song} from '../../../../core/songs/Song';
import useFormats from '../../../Hooks/useFormats';
import useLargeText from '../../../Hooks/useLargeText';
import useTheme from '../../../Hooks/useTheme';
import {difficultyColor} from '../../../styles/DifficultyColor';
import {SPACE} from '../../../styles/Theme';
import FigureTile from '../../../UIElements/FigureTile';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import Tappable from '../../../UIElements/Tappable';

interface ChartRowProps {
  chart: Chart;
  song: Song;
  game: Game | undefined;
  onPress?: (chart: Chart) => void;
}

/** A row of a flush Card. */
const ChartRow = ({chart, song, game, onPress}: ChartRowProps) => {
  const {t} = useTranslation();
  const {day, constant} = useFormats();
  const theme = useTheme();
  const large = useLargeText();
  const trio = theme.trioOf(difficultyColor(chart.difficulty, game));
  const addedAt = chart.addedAt ?? song.addedAt;

  const constantFigure = chart.constant !== null && (
    <View style={!large && styles.constant}>
      <Label variant="tag" color={theme.text3} style={styles.caption}>
        {t('songs.constant')}
      </Label>
      <Label variant="rowFigure">{constant(chart.constant)}</Label>
    </View>
  );

  const content = (
    <>
      <FigureTile
        figure={chart.level}
        variant="rowFigure"
        trio={trio}
        style={styles.level}
      />
      <View style={styles.texts}>
        <Label variant="chip">{chart.difficulty}</Label>
        <View style={styles.facts}>
          {chart.notes !== null && (
            <Label variant="meta" muted>
              {t('songs.notes', {count: chart.notes})}
            </Label>
          )}
          {!!addedAt && (
            <View style={styles.date}>
              <Icon
                name="calendar-blank-outline"
                size={12}
                color={theme.text3}
              />
              <Label variant="tag" color={theme.text3} style={styles.caption}>
                {day(addedAt)}
              </Label>
            </View>
          )}
        </View>
        {large && constantFigure}
      </View>
      {!large && constantFigure}
      {onPress && <Icon name="chevron-right" size={18} />}
    </>
  );

  return onPress ? (
    <Tappable onPress={() => onPress(chart)} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACE.between,
    paddingVertical: 10,
  },
  level: {minWidth: 52, maxWidth: '40%'},
  texts: {flex: 1, paddingLeft: 8},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  date: {flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1},
  constant: {alignItems: 'flex-end'},
  caption: {fontSize: 11, fontWeight: '600'},
});

export default ChartRow;
