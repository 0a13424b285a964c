import type { ThemePreference } from '@diario/core/api/profile';

/** public/restore-theme.js reads this key before the first paint. */
const THEME_KEY = 'diario/theme';

export function applyAppearance(preference: ThemePreference, backgroundColor: string): void {
  document.documentElement.dataset.theme = preference;
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((meta) => meta.setAttribute('content', backgroundColor));
  try {
    localStorage.setItem(THEME_KEY, preference);
  } catch {
    // The screen that reports blocked or full storage must still render.
  }
}
