import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {SPACE} from '../styles/Theme';
import {tintOf} from '../styles/Tints';
import {buttonColors, type ButtonLook} from './Button';
import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

interface RoundButtonProps {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => void;
  look?: ButtonLook | 'bare';
  /** 48 wide, as when floating or in a tab header. */
  large?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const RoundButton = ({
  icon,
  label,
  look = 'plain',
  large,
  style,
  ...rest
}: RoundButtonProps) => {
  const theme = useTheme();
  const colors = look === 'bare' ? null : buttonColors(theme, look);
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[
        styles.circle,
        large && styles.large,
        colors && [styles.bordered, tintOf(colors.fill, colors.border)],
        style,
      ]}>
      <Icon name={icon} size={large ? 24 : 22} color={colors?.text} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: SPACE.touch,
    height: SPACE.touch,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {width: 48, height: 48},
  bordered: {borderWidth: 1},
});

export default RoundButton;
