import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { createApp } from './src/create-app';
import { createServices } from './src/platform/create-services';
import { registerServiceWorker } from './src/platform/web/service-worker';

registerRootComponent(createApp(ctx, createServices(window.location.origin)));
// A browser that refuses service workers still runs the app; it only cannot start offline.
registerServiceWorker().catch(() => undefined);
