import { test as base, expect } from '@playwright/test';
import { WEB_BUILD_DIRECTORY } from '../../scripts/paths';
import { createAppContext } from '../support/browser';
import { NOW } from '../support/inputs';
import { cloneTemplateDatabase, truncateTables } from '../support/template-database';
import { startTestServer } from '../support/test-server';

export { expect };

// A worker runs one test at a time, so its tests can share a database.
let workerDatabaseUrl;

export const test = base.extend({
  /** Options of `startTestServer`, set with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** The real server and the web build, with an empty database and a clock that starts at `NOW`. */
  async server({ serverOptions }, use) {
    workerDatabaseUrl ??= await cloneTemplateDatabase();
    await truncateTables(workerDatabaseUrl);
    const server = await startTestServer({
      environment: { DATABASE_URL: workerDatabaseUrl },
      webDirectory: WEB_BUILD_DIRECTORY,
      ...serverOptions,
    });
    server.clock.startAt(NOW);
    await use(server);
    await server.close();
  },

  /**
   * `openApp(user, { path, time, ...contextOptions })` resolves with a page on a new device.
   * The page's clock starts at the server's time, and `time` sets both. An uncaught error or a
   * violation of the content security policy fails the test.
   */
  async openApp({ browser, server }, use) {
    const contexts = [];
    const pageErrors = [];

    await use(async (user, { path = '/', time, ...contextOptions } = {}) => {
      if (time) server.clock.startAt(time);
      const now = server.clock.now();
      const account = user && { ...user, issuedAt: now };
      const context = await createAppContext(browser, server.url, account, {
        reducedMotion: 'reduce',
        // `page.route` cannot intercept a request that a service worker handles.
        serviceWorkers: 'block',
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
      });
      await context.clock.install({ time: now });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
