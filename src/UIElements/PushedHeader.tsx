import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../styles/Theme';
import BackButton from './BackButton';
import Label from './Label';

interface PushedHeaderProps {
  title?: string;
  /** In place of a title: the page's own heading, once that has scrolled away. */
  echo?: string;
  /** Round buttons at the right. */
  children?: ReactNode;
}

const PushedHeader = ({title, echo, children}: PushedHeaderProps) => {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + SPACE.between}]}>
      <BackButton />
      <View style={styles.title}>
        {!!title && (
          <Label variant="barTitle" role="heading" centered numberOfLines={2}>
            {title}
          </Label>
        )}
        {!!echo && (
          <Label variant="cardTitle" aria-hidden centered numberOfLines={2}>
            {echo}
          </Label>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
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
  title: {flex: 1},
  actions: {minWidth: SPACE.touch, flexDirection: 'row', gap: 8},
});

export default PushedHeader;
