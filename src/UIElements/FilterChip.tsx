import {StyleSheet, View} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import useTheme from '../Hooks/useTheme';
import {RADIUS, SPACE} from '../styles/Theme';
import Icon, {type IconName} from './Icon';
import Label from './Label';
import Tappable from './Tappable';

const TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'borderColor'],
  transitionDuration: 200,
};

interface FilterChipProps {
  label: string;
  active: boolean;
  onPress: () => void;
  /** `button` for a chip that opens a picker or removes itself. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  /** A game's colour, in place of the icon. */
  dot?: string;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

const FilterChip = ({
  label,
  active,
  role = 'checkbox',
  icon,
  dot,
  trailingIcon,
  ...rest
}: FilterChipProps) => {
  const theme = useTheme();
  const moving = !useReducedMotion();
  const {fill, border, text} = active
    ? theme.accent
    : {fill: theme.card, border: theme.border, text: theme.text2};
  const checked = role === 'button' ? undefined : active;
  const leadingIcon = checked ? 'check' : icon;

  return (
    <Tappable
      role={role}
      aria-checked={checked}
      aria-label={label}
      {...rest}
      style={styles.target}>
      {/* An opaque base, since chips also float over the map. */}
      <View style={[styles.base, {backgroundColor: theme.card}]}>
        <Animated.View
          style={[
            styles.chip,
            {backgroundColor: fill, borderColor: border},
            moving && TRANSITION,
          ]}>
          {leadingIcon && <Icon name={leadingIcon} size={16} color={text} />}
          {!leadingIcon && !!dot && (
            <View style={[styles.dot, {backgroundColor: dot}]} />
          )}
          <Label variant="chip" color={text} numberOfLines={1}>
            {label}
          </Label>
          {trailingIcon && <Icon name={trailingIcon} size={16} color={text} />}
        </Animated.View>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: SPACE.touch,
    minWidth: SPACE.touch,
    maxWidth: 280,
    justifyContent: 'center',
  },
  base: {borderRadius: RADIUS.chip},
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  dot: {width: 10, height: 10, margin: 3, borderRadius: 5},
});

export default FilterChip;
