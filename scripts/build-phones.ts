import { exportApp } from './export-app';
import { MOBILE_DIRECTORY, PHONE_BUILD_DIRECTORY } from './paths';

if (!process.env.EXPO_PUBLIC_API_URL)
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's URL");

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const options = ['--platform', 'ios', '--platform', 'android'];
if (!hasHermesCompiler) options.push('--no-bytecode');

exportApp(MOBILE_DIRECTORY, PHONE_BUILD_DIRECTORY, options);
