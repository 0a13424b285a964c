export { RootLayout as default } from '../features/navigation/root-layout';
export { ErrorScreen as ErrorBoundary } from '../features/navigation/error-screen';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
