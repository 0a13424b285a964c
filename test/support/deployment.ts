import { onTestFinished } from 'vitest';
import { createApiClient, requireSuccess } from './api-client';
import { buildTechniqueInput } from './inputs';
import { createTechniqueOwner, downloadMedia, uploadMedia } from './media-api';
import { startServerProcess } from './server-process';
import { startTestServer } from './test-server';

function createUserClient(serverUrl, user) {
  const client = createApiClient(serverUrl, user.token);

  async function listRows(table) {
    const rows = [];
    let page = { cursor: '', more: true };
    while (page.more) {
      page = await requireSuccess(client.get(`/sync?cursor=${encodeURIComponent(page.cursor)}`));
      rows.push(...page.rows[table]);
    }
    return rows;
  }

  return {
    ...client,
    listRows,
    /** `id` is also the idempotency key, so a second call is a retry. */
    saveTechnique: (id = crypto.randomUUID()) =>
      client.post('/techniques', buildTechniqueInput({ id }), { 'idempotency-key': id }),
    uploadFile: (kind, bytes, id?) =>
      uploadMedia(serverUrl, user, user.techniqueId, kind, bytes, { id }),
    async downloadFile(path, headers?) {
      const response = await downloadMedia(serverUrl, user, path, headers);
      return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
    },
  };
}

/**
 * A database and a media directory for one test, with one user who has one technique.
 * `setupServer` runs in the test's process and is never given a fault.
 */
export async function createDeployment() {
  const setupServer = await startTestServer();
  onTestFinished(() => setupServer.close());
  const user = await createTechniqueOwner(setupServer);
  const { DATABASE_URL, JWT_SECRET, MEDIA_DIR } = setupServer.services.settings;

  /** Starts a production process on the deployment. Its `client` is signed in as `user`. */
  async function startProcess(environment = {}) {
    const server = await startServerProcess({
      DATABASE_URL,
      DATABASE_POOL_SIZE: '3',
      JWT_SECRET,
      MEDIA_DIR,
      ...environment,
    });
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, client: createUserClient(server.url, user) };
  }

  return { setupServer, user, startProcess };
}
