import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import type {Outlook} from '../../../../core/rating/Outlook';
import type {Result} from '../../../../core/rating/Rating';
import type {Formula} from '../../../../core/rating/Shapes';
import useTheme from '../../../Hooks/useTheme';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import useToolWords from '../useToolWords';
import RankMarks, {RANK_NAMES_HEIGHT} from './RankMarks';

const HEIGHT = 140;
// Keeps the play's dot inside the drawing, and the axis labels level with their lines.
const MARGIN = 8;

interface RatingPlotProps {
  formula: Formula;
  outlook: Outlook;
  result: Result | null;
  target: number | null;
}

/** Rating against score, with the play as a dot and the target as a dashed line. */
const RatingPlot = ({formula, outlook, result, target}: RatingPlotProps) => {
  const {t} = useTranslation();
  const {play, rating} = useToolWords();
  const {accent, success, card, softBorder} = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const {curve, marks, playX} = outlook.plot(result);
  const [first, last] = [curve[0].result, outlook.best];
  const ends = {
    low: rating(formula, first),
    high: rating(formula, last),
    from: play(formula, first),
    to: play(formula, last),
  };

  const across = (x: number): number => MARGIN + x * (width - 2 * MARGIN);
  const down = (value: number): number =>
    MARGIN +
    (HEIGHT - 2 * MARGIN) *
      (1 - (value - first.rating) / (last.rating - first.rating || 1));
  const level = (value: number): string => `M0 ${down(value)}H${width}`;
  const trace = `M${curve
    .map(point => `${across(point.x)} ${down(point.result.rating)}`)
    .join('L')}`;

  const renderEnds = (...texts: string[]) =>
    texts.map((text, index) => (
      <Label key={index} variant="tag" muted>
        {text}
      </Label>
    ));

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('tools.rating.plotSummary', ends)}
        style={styles.plot}>
        <View style={styles.ratings}>{renderEnds(ends.high, ends.low)}</View>
        <View
          style={styles.drawing}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT + RANK_NAMES_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={accent.solid} stopOpacity={0.35} />
                <Stop offset="1" stopColor={accent.solid} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path
              d={level(first.rating) + level(last.rating)}
              stroke={softBorder}
            />
            <RankMarks
              marks={marks.map(({x, result: {rank, lamp}}) => ({
                x: across(x),
                name: formula.score ? (rank ?? '') : lamp,
              }))}
              width={width}
              top={MARGIN}
              bottom={HEIGHT - MARGIN}
            />
            <Path
              d={`${trace}V${down(first.rating)}Z`}
              fill={`url(#${gradientId})`}
            />
            <Path
              d={trace}
              fill="none"
              stroke={accent.solid}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {target !== null && target >= first.rating && (
              <Path
                d={level(target)}
                stroke={success.solid}
                strokeWidth={1.5}
                strokeDasharray={[4, 4]}
              />
            )}
            {result && playX !== null && (
              <Circle
                cx={across(playX)}
                cy={down(result.rating)}
                r={6.5}
                fill={accent.text}
                stroke={card}
                strokeWidth={3}
              />
            )}
          </Svg>
          {formula.score && (
            <View style={styles.scores}>{renderEnds(ends.from, ends.to)}</View>
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  plot: {flexDirection: 'row', gap: 8},
  ratings: {
    height: HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  drawing: {flex: 1},
  scores: {flexDirection: 'row', justifyContent: 'space-between'},
});

export default RatingPlot;
