import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface FieldRowProps {
  /** A round button beside the inputs. */
  button?: ReactNode;
  children: ReactNode;
}

const FieldRow = ({button, children}: FieldRowProps) => (
  <View style={styles.row}>
    {children}
    {!!button && <View style={styles.button}>{button}</View>}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 10},
  button: {marginTop: 30, marginHorizontal: -6},
});

export default FieldRow;
