import type { ThemePreference } from '@diario/core/api/profile';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export function applyAppearance(preference: ThemePreference, backgroundColor: string): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  void setBackgroundColorAsync(backgroundColor);
}
