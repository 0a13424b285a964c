import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/screens/**', 'test/bundles/**', 'test/restore/**', 'test/system/**'],
    globalSetup: ['test/support/template-database.ts', 'test/support/server-bundle.ts'],
    env: { TZ: 'America/Sao_Paulo' },
    // Importing the server again for each file would take longer than the tests do. Files
    // therefore share modules, so inject doubles through the services, never with `vi.mock`.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    // More workers could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(6, availableParallelism()),
    expect: { poll: { interval: 10, timeout: 20_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
