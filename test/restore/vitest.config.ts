import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';

// Apart from `npm test`, because these tests need pg_dump and pg_restore.
export default defineConfig({
  test: { ...baseConfig.test, include: ['test/restore/*.test.ts'], exclude: [] },
});
