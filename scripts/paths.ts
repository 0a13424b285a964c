import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const WEB_BUILD_DIRECTORY = join(MOBILE_DIRECTORY, 'dist/web');
