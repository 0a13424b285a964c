import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/screens/**', 'test/bundles/**', 'test/restore/**', 'test/system/**'],
    globalSetup: ['test/support/template-database.ts', 'test/support/server-bundle.ts'],
    env: { TZ: 'America/Sao_Paulo' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
