import { once } from 'node:events';
import { truncate } from 'node:fs/promises';
import { get as sendGetRequest } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { requireSuccess } from '../../support/api-client';
import { createTechniqueOwner } from '../../support/media-api';
import { readFixture } from '../../support/media-files';
import { setUpServer } from '../../support/server-fixture';

/** More than the kernel's socket buffers hold. */
const FILE_SIZE_BYTES = 100_000_000;

const server = await setUpServer({ environment: { DOWNLOAD_STALL_TIMEOUT_SEC: '1' } });

test('a download that is not being read loses its connection', async () => {
  const owner = await createTechniqueOwner(server);
  const { path } = await requireSuccess(owner.upload('audio', readFixture('audio.mp3')));
  await truncate(join(server.services.settings.MEDIA_DIR, path), FILE_SIZE_BYTES);

  const headers = { authorization: `Bearer ${owner.token}` };
  const request = sendGetRequest(`${server.url}/media?path=${path}`, { headers }, (response) =>
    response.pause(),
  );
  onTestFinished(() => void request.destroy());
  const [, serverResponse] = await once(server.app.server, 'request');
  await once(serverResponse, 'close');

  expect(serverResponse).toMatchObject({ statusCode: 200, writableEnded: false });
});
