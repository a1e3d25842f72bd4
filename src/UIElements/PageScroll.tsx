import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../styles/Theme';

interface PageScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Room after the last section, such as for a floating button. */
  clearance?: number;
}

/** A screen's scrolling body: sections between the gutters. */
const PageScroll = ({
  clearance = SPACE.section,
  contentContainerStyle,
  ...rest
}: PageScrollProps) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: clearance + bottom},
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.section,
    paddingHorizontal: SPACE.gutter,
    paddingTop: 8,
  },
});

export default PageScroll;
