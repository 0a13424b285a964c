import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, PHONE_OPTIONS } from './test/support/browser';

/** What `npm test` has time for on two cores. `.ci/run` also runs the rest. */
const ESSENTIAL_TESTS = /acceptance check|(check-in|device-store|library|roll-call|transfer)\.spec/;

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/template-database.ts',
  projects: [
    { name: 'essential', grep: ESSENTIAL_TESTS },
    { name: 'extended', grepInvert: ESSENTIAL_TESTS },
  ],
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  retries: process.env.CI ? 2 : 0,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
