import {StyleSheet, View} from 'react-native';
import {writeCountdown} from '../../../../core/tools/Queue';
import useTheme from '../../../Hooks/useTheme';
import type {ToneName} from '../../../styles/Theme';
import Label from '../../../UIElements/Label';
import Ring from '../../../UIElements/Ring';

interface CountdownRingProps {
  leftMs: number;
  wholeMs: number;
  tone: ToneName;
}

const CountdownRing = ({leftMs, wholeMs, tone}: CountdownRingProps) => {
  const {solid, border, text} = useTheme()[tone];
  return (
    <View style={styles.ring}>
      <Ring
        rounded
        size={184}
        thickness={10}
        track={leftMs ? border : solid}
        arcs={[{color: solid, share: leftMs / wholeMs}]}>
        <Label
          role="timer"
          variant="heroFigure"
          color={text}
          style={styles.figure}>
          {writeCountdown(leftMs)}
        </Label>
      </Ring>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {marginTop: 6},
  figure: {fontSize: 44},
});

export default CountdownRing;
