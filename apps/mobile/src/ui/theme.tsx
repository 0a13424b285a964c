import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const lightColors = {
  background: '#F6F3EC',
  card: '#FFFFFF',
  text: '#1C1B19',
  muted: '#676258',
  /** Decorative separators only; controls use `outline`, which has a contrast of 3:1. */
  line: '#E4DFD3',
  outline: '#8F897C',
  accent: '#28397A',
  onAccent: '#FFFFFF',
  accentTint: '#E7EAF6',
  accentMuted: '#8691BC',
  streak: '#C2410C',
  done: '#246B45',
  error: '#B3261E',
  scrim: 'rgba(18, 19, 23, 0.55)',
  media: '#2F385C',
  onMedia: '#FFFFFF',
  beltDegree: '#FFFFFF',
  beltDegreeOnLight: '#1C1B19',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#121317',
  card: '#1D1F25',
  text: '#EDEBE5',
  muted: '#A3A098',
  line: '#31343C',
  outline: '#70747F',
  accent: '#A5B5F7',
  onAccent: '#121317',
  accentTint: '#262C45',
  accentMuted: '#626C9B',
  streak: '#FB9A62',
  done: '#7CCB9E',
  error: '#F2A49E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { md: 12, lg: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  dialogWidth: 520,
  contentWidth: 680,
  wideContentWidth: 1080,
  wideBreakpoint: 900,
} as const;

export const typography = {
  display: { fontSize: 48, lineHeight: 54, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;

export type ThemePreference = 'system' | 'light' | 'dark';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Call at module level. The returned hook builds the style sheet once for each scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (cache[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}

/** One style for each of `tokens`, so that a prop selects a precompiled style by name. */
export function mapToStyles<Name extends string, Value, Style>(
  tokens: Record<Name, Value>,
  buildStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, buildStyle(value)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
