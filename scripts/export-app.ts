import { execFileSync } from 'node:child_process';

/** Runs `expo export` on the production entry, with source maps. */
export function exportApp(appDirectory: string, outputDirectory: string, options: string[]): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--output-dir', outputDirectory, '--source-maps', ...options],
    {
      cwd: appDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}
