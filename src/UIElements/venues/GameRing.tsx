import sumBy from 'lodash/sumBy';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {GameTotal} from '../../../core/venues/MachineTotal';
import useTheme from '../../Hooks/useTheme';
import Label from '../Label';

const SIZE = 42;
const STROKE = 4;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE,
};

interface GameRingProps {
  totals: GameTotal[];
}

/** A machine total, in a ring that gives each game's colour its share. */
const GameRing = ({totals}: GameRingProps) => {
  const theme = useTheme();
  const total = sumBy(totals, 'count');
  const gap = totals.length > 1 ? GAP : 0;
  const share = (part: GameTotal[]): number =>
    (sumBy(part, 'count') / total) * ROUND;

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          {total === 0 && <Circle {...CIRCLE} stroke={theme.border} />}
          {totals.map((part, index) => (
            <Circle
              key={part.game.id}
              {...CIRCLE}
              stroke={part.game.color}
              strokeDasharray={[Math.max(1, share([part]) - gap), ROUND]}
              strokeDashoffset={-share(totals.slice(0, index)) - gap / 2}
            />
          ))}
        </Svg>
      </View>
      <Label variant="chip" maxFontSizeMultiplier={1.2}>
        {total}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default GameRing;
