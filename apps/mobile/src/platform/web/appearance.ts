import type { ThemePreference } from '@diario/core/api/profile';

export function applyAppearance(preference: ThemePreference, backgroundColor: string): void {
  const { style } = document.documentElement;
  style.colorScheme = preference === 'system' ? 'light dark' : preference;
  style.backgroundColor = backgroundColor;
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((meta) => meta.setAttribute('content', backgroundColor));
}
