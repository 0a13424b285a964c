import { DefaultTheme, ThemeProvider as NavigatorThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useServices } from '../../data/contexts';
import { LargeTextProvider } from '../../ui/large-text';
import { ReducedMotionProvider } from '../../ui/reduced-motion';
import { ThemeProvider, useTheme, type ThemePreference } from '../../ui/theme';
import { UiProvider } from '../../ui/ui-provider';

interface AppThemeProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Provides the theme, toasts and dialogs. */
export function AppTheme({ preference, children }: AppThemeProps) {
  return (
    <ThemeProvider preference={preference}>
      <SystemTheme preference={preference}>
        <LargeTextProvider>
          <ReducedMotionProvider>
            <UiProvider>{children}</UiProvider>
          </ReducedMotionProvider>
        </LargeTextProvider>
      </SystemTheme>
    </ThemeProvider>
  );
}

/** Applies the theme to what the app does not draw: navigators, system bars and pickers. */
function SystemTheme({ preference, children }: AppThemeProps) {
  const { applyAppearance } = useServices();
  const { scheme, colors } = useTheme();
  useEffect(() => {
    applyAppearance(preference, colors.background);
  }, [applyAppearance, preference, colors]);

  const navigatorTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.card },
    }),
    [scheme, colors],
  );
  return (
    <NavigatorThemeProvider value={navigatorTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigatorThemeProvider>
  );
}
