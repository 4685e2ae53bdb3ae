import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, typography, type Colors } from './tokens.ts';

/** Maps our tokens onto every Material color that a Paper component shows. */
export function createPaperTheme(colors: Colors): MD3Theme {
  const isDark = colors === darkColors;
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      error: colors.attention,
      background: colors.background,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.line,
      onSurfaceVariant: colors.softText,
      outline: colors.outline,
      outlineVariant: colors.line,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: (isDark ? lightColors : darkColors).accent,
      backdrop: colors.backdrop,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}
