import {DefaultTheme, type Theme} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import {COLORS, type Colors, type ColorScheme} from './colors';
import {FONTS} from './typography';

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS[scheme];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {fontFamily: FONTS.regular, fontWeight: 'normal'},
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.warning,
      tertiaryContainer: colors.warningContainer,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.secondaryText,
      outlineVariant: colors.divider,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorContainer,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.bar,
      text: colors.onBar,
      border: colors.divider,
      notification: colors.barWarning,
    },
  };
}

export function useAppColorScheme(): ColorScheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}

/** Builds a style sheet per colour scheme and returns the hook that picks one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useAppColorScheme()];
  };
}
