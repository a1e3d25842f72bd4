import sumBy from 'lodash/sumBy';
import {View} from 'react-native';
import type {GameTotal} from '../../../core/venues/MachineTotal';
import useTheme from '../../Hooks/useTheme';
import Label from '../Label';
import Ring from '../Ring';

interface GameRingProps {
  totals: GameTotal[];
}

/** A machine total, in a ring that gives each game's colour its share. */
const GameRing = ({totals}: GameRingProps) => {
  const theme = useTheme();
  const total = sumBy(totals, 'count');

  return (
    <View aria-hidden>
      <Ring
        size={42}
        thickness={4}
        gap={totals.length > 1 ? 2 : 0}
        track={total ? undefined : theme.border}
        arcs={totals.map(({game, count}) => ({
          color: game.color,
          share: count / total,
        }))}>
        <Label variant="chip" maxFontSizeMultiplier={1.2}>
          {total}
        </Label>
      </Ring>
    </View>
  );
};

export default GameRing;
