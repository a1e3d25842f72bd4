import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import useTheme from '../Hooks/useTheme';
import {RADIUS, SPACE, type Theme, type Trio} from '../styles/Theme';
import {tintOf} from '../styles/Tints';
import Icon, {type IconName} from './Icon';
import Label from './Label';
import Tappable from './Tappable';

export type ButtonLook = 'solid' | 'soft' | 'plain' | 'danger';

/** A button that another part draws for its owner. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  look?: ButtonLook;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

type ButtonColors = Pick<Trio, 'fill' | 'border' | 'text'>;

export const buttonColors = (theme: Theme, look: ButtonLook): ButtonColors =>
  ({
    solid: {
      fill: theme.accent.solid,
      border: theme.accent.solid,
      text: theme.onAccent,
    },
    soft: {...theme.accent, fill: theme.accent.opaqueFill},
    plain: {fill: theme.raised, border: theme.border, text: theme.text},
    danger: {...theme.danger, fill: theme.danger.opaqueFill},
  })[look];

const Button = ({
  label,
  icon,
  onPress,
  look = 'solid',
  small,
  busy,
  disabled,
  style,
}: ButtonProps) => {
  const {fill, border, text} = buttonColors(useTheme(), look);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        small && styles.small,
        tintOf(fill, border),
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={text} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={text} />
      )}
      <Label variant={small ? 'chip' : 'cardTitle'} color={text} centered>
        {label}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACE.card,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  small: {
    minHeight: SPACE.touch,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
});

export default Button;
