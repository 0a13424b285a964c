import { exportApp } from './export-app';
import { WEB_BUILD_DIRECTORY } from './paths';

exportApp(WEB_BUILD_DIRECTORY, ['--platform', 'web']);
