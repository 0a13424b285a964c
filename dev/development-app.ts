import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '../apps/mobile/src/create-app';
import { createServices } from '../apps/mobile/src/platform/create-services';

function getExpoHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

const routes = require.context('../apps/mobile/src/app', true, /\.tsx$/);
const serverUrl = `http://${getExpoHostname()}:${process.env.EXPO_PUBLIC_API_PORT}`;

// Exported from its own module, so that Fast Refresh can update the routes.
export const DevelopmentApp = createApp(routes, createServices(serverUrl));
