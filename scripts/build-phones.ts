import { exportApp } from './export-app';
import { MOBILE_DIRECTORY, PHONE_BUILD_DIRECTORY } from './paths';

if (!process.env.EXPO_PUBLIC_API_URL)
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's URL");

// The Hermes compiler has no build for Linux on Arm.
exportApp(MOBILE_DIRECTORY, PHONE_BUILD_DIRECTORY, [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
]);
