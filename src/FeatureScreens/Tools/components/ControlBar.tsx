import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../styles/Theme';
import ActionBar from '../../../UIElements/ActionBar';
import Button, {type Action} from '../../../UIElements/Button';
import RoundButton from '../../../UIElements/RoundButton';

interface SideAction extends Required<Action> {
  disabled: boolean;
}

interface ControlBarProps {
  left: SideAction;
  main: Action;
  right: SideAction;
}

/** A tool's three controls, under the thumb. */
const ControlBar = ({left, main, right}: ControlBarProps) => (
  <ActionBar>
    <View style={styles.row}>
      <RoundButton large {...left} style={styles.side} />
      <Button {...main} style={styles.main} />
      <RoundButton large {...right} style={styles.side} />
    </View>
  </ActionBar>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  side: {width: 56, height: 56, borderRadius: RADIUS.card},
  main: {flex: 1, paddingHorizontal: 8},
});

export default ControlBar;
