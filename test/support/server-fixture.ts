import { afterAll, beforeEach } from 'vitest';
import { NOW } from './inputs';
import { startTestServer } from './test-server';

/** One server for the test file, with its clock set to `NOW` before each test. */
export async function setUpServer(options?) {
  const server = await startTestServer(options);
  server.clock.setTime(NOW);
  beforeEach(() => server.clock.setTime(NOW));
  afterAll(() => server.close());
  return server;
}
