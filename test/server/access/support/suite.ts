import { setUpServer } from '../../../support/server-fixture';
import { createCaseClient } from './case-client';
import { createFixture } from './fixture';
import { createSnapshot } from './snapshot';

/** A server with the fixture and its cases. `sendRequest` undoes whatever the request changed. */
export async function setUpAccessSuite() {
  const server = await setUpServer();
  const fixture = await createFixture(server);
  const restoreSnapshot = await createSnapshot(server);
  const client = createCaseClient(server, fixture);

  async function sendRequest(request) {
    const reply = await client.sendRequest(request);
    const hasWritten = request.method !== 'GET' && reply.status < 300;
    if (hasWritten || reply.status === 429) await restoreSnapshot();
    return reply;
  }

  return { ...client, server, fixture, sendRequest };
}
