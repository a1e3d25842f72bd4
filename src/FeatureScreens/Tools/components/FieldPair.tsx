import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import useLargeText from '../../../Hooks/useLargeText';

interface FieldPairProps {
  children: ReactNode;
}

/** Short fields side by side, equally wide. */
const FieldPair = ({children}: FieldPairProps) => {
  const large = useLargeText();
  return (
    <View style={[styles.pair, !large && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={!large && styles.cell}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {gap: 10},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});

export default FieldPair;
