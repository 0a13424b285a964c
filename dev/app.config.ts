// Lets Expo load the app's config, which is TypeScript.
import 'tsx/cjs';

export { default } from '../apps/mobile/app.config';
