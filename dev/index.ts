// Fast Refresh on the web requires this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DevelopmentApp } from './development-app';

// The server's CORS policy allows only the origin that `npm run dev` prints.
if (Platform.OS === 'web' && window.location.hostname === '127.0.0.1') {
  window.location.hostname = 'localhost';
} else {
  registerRootComponent(DevelopmentApp);
}
