import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface TagRowProps {
  children: ReactNode;
}

/** Tags or chips that wrap onto further lines. */
const TagRow = ({children}: TagRowProps) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
});

export default TagRow;
