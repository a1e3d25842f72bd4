import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACE} from '../styles/Theme';

interface ChipStripProps {
  children: ReactNode;
}

const ChipStrip = ({children}: ChipStripProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.chips}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  chips: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 4,
  },
});

export default ChipStrip;
