import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE_DIRECTORY } from '../scripts/paths';

// Expo accepts only a public directory inside its project, so the app's is copied here.
const PUBLIC_DIRECTORY = '.expo/public';

/** Runs `expo start` on this workspace, whose entry is index.ts. */
export function startExpo(appPort: number, apiPort: number): ChildProcess {
  cpSync(join(MOBILE_DIRECTORY, 'public'), join(import.meta.dirname, PUBLIC_DIRECTORY), {
    recursive: true,
  });
  return spawn('expo', ['start', '--port', String(appPort)], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}
