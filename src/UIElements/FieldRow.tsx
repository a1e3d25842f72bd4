import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import useLargeText from '../Hooks/useLargeText';

interface FieldRowProps {
  /** A round button beside the inputs. */
  button?: ReactNode;
  children: ReactNode;
}

/** Short fields side by side and equally wide, or stacked under large text. */
const FieldRow = ({button, children}: FieldRowProps) => {
  const large = useLargeText();
  return (
    <View style={styles.row}>
      <View style={[styles.fields, !large && styles.row]}>
        {Children.map(
          children,
          child => child && <View style={!large && styles.cell}>{child}</View>,
        )}
      </View>
      {!!button && <View style={styles.button}>{button}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  fields: {flex: 1, gap: 10},
  cell: {flex: 1},
  button: {marginTop: 30, marginHorizontal: -6},
});

export default FieldRow;
