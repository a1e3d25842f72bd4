import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface FieldPairProps {
  children: ReactNode;
}

/** Short fields side by side, equally wide. */
const FieldPair = ({children}: FieldPairProps) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  cell: {flex: 1},
});

export default FieldPair;
