import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { Platform } from 'react-native';
import { createApp } from './src/create-app';
import { createServices } from './src/platform/create-services';

function getServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  return new URL(apiUrl).origin;
}

registerRootComponent(createApp(ctx, createServices(getServerUrl())));
