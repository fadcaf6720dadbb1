import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';
import {darkColors, lightColors} from './colors';
import type {Theme} from './theme';

/** Both themes start from `DefaultTheme`: Paper's Babel plugin cannot map `MD3DarkTheme`, and would import the whole library. */
export function paperTheme({dark, colors, type}: Theme): MD3Theme {
  const inverse = dark ? lightColors : darkColors;
  // Each weight is a family of its own, so asking for a weight as well would embolden it twice.
  const plain = {fontWeight: 'normal', letterSpacing: 0} as const;
  return {
    ...DefaultTheme,
    dark,
    fonts: configureFonts({
      config: {
        default: {...type.body, ...plain},
        titleMedium: {...type.strong, ...plain},
        labelLarge: {...type.smallStrong, ...plain},
        bodyLarge: {...type.body, ...plain},
        bodyMedium: {...type.small, ...plain},
        bodySmall: {...type.caption, ...plain},
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.heading,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.heading,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.tint,
      onTertiaryContainer: colors.heading,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.soft,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      onError: colors.onDanger,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
