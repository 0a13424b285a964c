import { MOBILE_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';
import { buildWebApp } from './web-app';

await buildWebApp(MOBILE_DIRECTORY, WEB_BUILD_DIRECTORY);
