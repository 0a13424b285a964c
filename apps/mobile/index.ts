import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { createApp } from './src/create-app';
import { createServices } from './src/platform/create-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

registerRootComponent(createApp(ctx, createServices(new URL(apiUrl).origin)));
