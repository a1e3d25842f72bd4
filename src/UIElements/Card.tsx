import {Children, Fragment, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Divider} from 'react-native-paper';
import {RADIUS, SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Tappable from './Tappable';

interface CardProps {
  /** For rows that bring their own padding; lines are drawn between them. */
  flush?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const withDividers = (children: ReactNode): ReactNode => {
  let drawn = 0;
  return Children.map(
    children,
    child =>
      child && (
        <Fragment>
          {drawn++ > 0 && <Divider bold />}
          {child}
        </Fragment>
      ),
  );
};

const Card = ({flush, onPress, style, children, ...rest}: CardProps) => {
  const styles = useStyles();
  const props = {
    ...rest,
    style: [styles.card, !flush && styles.padded, style],
    children: flush ? withDividers(children) : children,
  };
  return onPress ? (
    <Tappable onPress={onPress} {...props} />
  ) : (
    <View {...props} />
  );
};

const useStyles = themedStyles(theme => ({
  card: {
    backgroundColor: theme.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.softBorder,
    overflow: 'hidden',
  },
  padded: {padding: SPACE.card, gap: SPACE.between},
}));

export default Card;
