import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const WEB_BUILD_DIRECTORY = join(MOBILE_DIRECTORY, 'dist/web');
export const PHONE_BUILD_DIRECTORY = join(MOBILE_DIRECTORY, 'dist/phones');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server');
export const SERVER_BUNDLE_PATH = join(SERVER_DIRECTORY, 'dist/main.js');
