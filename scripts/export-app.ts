import { execFileSync } from 'node:child_process';
import { MOBILE_DIRECTORY } from './paths';

/** Runs `expo export` on the production entry, with source maps. */
export function exportApp(outputDirectory: string, options: string[]): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--output-dir', outputDirectory, '--source-maps', ...options],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}
