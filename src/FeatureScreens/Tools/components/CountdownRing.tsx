import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {writeCountdown} from '../../../../core/tools/Queue';
import useTheme from '../../../Hooks/useTheme';
import type {ToneName} from '../../../styles/Theme';
import Label from '../../../UIElements/Label';

const SIZE = 184;
const STROKE = 10;
const MIDDLE = SIZE / 2;
const RING = {
  cx: MIDDLE,
  cy: MIDDLE,
  r: MIDDLE - STROKE / 2,
  fill: 'none',
  strokeWidth: STROKE,
};
const LENGTH = 2 * Math.PI * RING.r;

interface CountdownRingProps {
  leftMs: number;
  wholeMs: number;
  tone: ToneName;
}

const CountdownRing = ({leftMs, wholeMs, tone}: CountdownRingProps) => {
  const {solid, border, text} = useTheme()[tone];
  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={leftMs ? border : solid} />
          <Circle
            {...RING}
            stroke={solid}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * leftMs) / wholeMs, LENGTH]}
            transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
          />
        </Svg>
      </View>
      <Label
        role="timer"
        variant="heroFigure"
        color={text}
        style={styles.figure}>
        {writeCountdown(leftMs)}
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
    marginTop: 6,
  },
  figure: {fontSize: 44},
});

export default CountdownRing;
