import times from 'lodash/times';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_IMAGES} from '../../../../core/reports/ReportSchema';

interface PictureRowProps {
  pictures: ReactNode[];
}

/** Four equal slots, so that a picture's size does not depend on their number. */
const PictureRow = ({pictures}: PictureRowProps) => (
  <View style={styles.row}>
    {times(MAX_IMAGES, slot => (
      <View key={slot} style={styles.slot}>
        {pictures[slot]}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  slot: {flex: 1},
});

export default PictureRow;
