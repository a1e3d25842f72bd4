import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';

interface ActionBarProps {
  children: ReactNode;
}

/** Holds a pushed screen's main button at the foot, clear of the home bar. */
const ActionBar = ({children}: ActionBarProps) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[
        useStyles().bar,
        {paddingBottom: Math.max(bottom, SPACE.between)},
      ]}>
      {children}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  bar: {
    gap: 10,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.between,
    backgroundColor: theme.page,
    borderTopWidth: 1,
    borderTopColor: theme.separator,
  },
}));

export default ActionBar;
