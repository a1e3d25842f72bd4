import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../styles/Theme';
import Label from './Label';

interface TabHeaderProps {
  title: string;
  /** Every tab has one, so that the title keeps its place from tab to tab. */
  eyebrow: string;
  /** Round buttons at the right. */
  children?: ReactNode;
}

const TabHeader = ({title, eyebrow, children}: TabHeaderProps) => {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + SPACE.card}]}>
      <View style={styles.titles}>
        <Label variant="eyebrow" muted>
          {eyebrow}
        </Label>
        <Label variant="tabTitle" role="heading" numberOfLines={1}>
          {title}
        </Label>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: 10,
  },
  titles: {flex: 1},
});

export default TabHeader;
