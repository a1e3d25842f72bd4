import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {createContext, useMemo, type ReactNode} from 'react';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {
  configureFonts,
  // Its Babel plugin does not know the MD3 themes' names, and would bundle all of it.
  DefaultTheme as paperBase,
  ThemeProvider as PaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import mapValues from 'lodash/mapValues';
import {useAppSelector} from '../../redux/hooks';
import {DARK_THEME, FONT, LIGHT_THEME, type Theme} from '../styles/Theme';

export const ThemeContext = createContext(DARK_THEME);

const toPaperTheme = (theme: Theme): MD3Theme => ({
  ...paperBase,
  dark: theme.dark,
  fonts: configureFonts({config: {fontFamily: FONT}}),
  colors: {
    ...paperBase.colors,
    primary: theme.accent.solid,
    onPrimary: theme.onAccent,
    secondaryContainer: theme.accent.fill,
    onSecondaryContainer: theme.accent.text,
    background: theme.page,
    surface: theme.card,
    surfaceVariant: theme.border,
    onSurface: theme.text,
    onSurfaceVariant: theme.text2,
    outline: theme.border,
    outlineVariant: theme.softBorder,
    error: theme.danger.text,
    elevation: mapValues(paperBase.colors.elevation, () => theme.raised),
  },
});

export const toNavigationTheme = (theme: Theme): NavigationTheme => ({
  ...(theme.dark ? DarkTheme : DefaultTheme),
  colors: {
    primary: theme.accent.text,
    background: theme.page,
    card: theme.page,
    text: theme.text,
    border: theme.softBorder,
    notification: theme.accent.solid,
  },
});

interface ThemeProviderProps {
  children: ReactNode;
}

const ThemeProvider = ({children}: ThemeProviderProps) => {
  const choice = useAppSelector(state => state.appearance.theme);
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'dark'
      ? DARK_THEME
      : LIGHT_THEME;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* Screens fade over this. The window's own ground follows the system. */}
      <View style={[styles.ground, {backgroundColor: theme.page}]}>
        <PaperTheme theme={paperTheme}>{children}</PaperTheme>
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({ground: {flex: 1}});

export default ThemeProvider;
