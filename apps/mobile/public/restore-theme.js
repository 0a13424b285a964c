// Applies the profile's theme before the first paint, so that a dark theme never flashes light.
/* global document */
try {
  document.documentElement.dataset.theme = localStorage.getItem('diario/theme') ?? 'system';
} catch {
  // Storage is blocked, which the app reports once it starts.
}
