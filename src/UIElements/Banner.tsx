import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import useLargeText from '../Hooks/useLargeText';
import useTheme from '../Hooks/useTheme';
import {RADIUS, SPACE, type ToneName} from '../styles/Theme';
import {tintOf} from '../styles/Tints';
import Icon, {type IconName} from './Icon';
import Label from './Label';

const ICONS: Record<ToneName, IconName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: ToneName;
  text: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** A button at the right. */
  children?: ReactNode;
}

/** Opaque, so that it can lie over the map or drop in as a toast. */
const Banner = ({
  tone,
  text,
  icon = ICONS[tone],
  style,
  children,
}: BannerProps) => {
  const theme = useTheme();
  const large = useLargeText();
  const trio = theme[tone];
  return (
    <View style={[styles.base, {backgroundColor: theme.card}, style]}>
      <View
        style={[
          styles.banner,
          large && styles.wrapping,
          tintOf(trio.fill, trio.border),
        ]}>
        <Icon name={icon} size={18} color={trio.text} />
        <Label
          variant="meta"
          role="alert"
          color={trio.text}
          style={[
            styles.text,
            large && styles.wideText,
            !children && styles.lastText,
          ]}>
          {text}
        </Label>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  base: {borderRadius: RADIUS.tile},
  banner: {
    minHeight: SPACE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.between,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  text: {flex: 1, paddingVertical: 10, paddingLeft: 8},
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  wideText: {minWidth: '60%'},
  lastText: {paddingRight: SPACE.between},
});

export default Banner;
