import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {RADIUS} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Icon, {type IconName} from '../UIElements/Icon';
import Label from '../UIElements/Label';
import Tappable from '../UIElements/Tappable';
import type {TabRoutes} from './Routes';

const ICONS: Record<keyof TabRoutes, [idle: IconName, active: IconName]> = {
  Map: ['map-marker-radius-outline', 'map-marker-radius'],
  Songs: ['music-box-multiple-outline', 'music-box-multiple'],
  Scores: ['trophy-outline', 'trophy'],
  Tools: ['view-grid-outline', 'view-grid'],
  Me: ['account-outline', 'account'],
  Maintain: ['wrench-outline', 'wrench'],
};

const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const color = active ? theme.accent.text : theme.text3;
        const handlePress = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!active && !event.defaultPrevented) {
            navigation.navigate(name);
          }
        };
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={t(`tabs.${name}`)}
            onPress={handlePress}
            style={styles.tab}>
            <View style={[styles.tile, active && styles.activeTile]}>
              <Icon
                name={ICONS[name][active ? 1 : 0]}
                size={22}
                color={color}
              />
            </View>
            <Label
              variant="tag"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.name}>
              {t(`tabs.${name}`)}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: theme.page,
    borderTopWidth: 1,
    borderTopColor: theme.softBorder,
  },
  tab: {flex: 1, alignItems: 'center', gap: 1, paddingTop: 6, paddingBottom: 5},
  tile: {
    width: 46,
    height: 30,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeTile: {backgroundColor: theme.accent.fill},
  // With a line height, iOS can shrink fitted text to a speck over a rounding error.
  name: {
    fontSize: 10.5,
    fontWeight: '700',
    lineHeight: undefined,
    minHeight: 16,
  },
}));

export default TabBar;
