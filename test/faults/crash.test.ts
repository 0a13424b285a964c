import { request as sendRequest } from 'node:http';
import { DAY_MS } from '@diario/core/rules/clock';
import { cleanUpMedia } from '@diario/server/features/media/cleanup';
import { expect, test } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createDeployment } from '../support/deployment';
import { createPaddedVideo, listFiles } from '../support/media-files';
import { sendRequestsDuringFault } from './request-load';

const video = createPaddedVideo(2_000_000);

test('after SIGKILL during writes and a retry of the unanswered ones, each is stored once', async () => {
  const { startProcess, user } = await createDeployment();
  const killed = await startProcess();
  const { acknowledgedIds, failures } = await sendRequestsDuringFault({
    sendRequest: killed.client.saveTechnique,
    faultAfterCount: 100,
    injectFault: () => killed.stop('SIGKILL'),
  });

  const { client } = await startProcess();
  const retriedIds = failures.map(({ id }) => id);
  for (const id of retriedIds) await requireSuccess(client.saveTechnique(id));

  const storedIds = (await client.listRows('techniques')).map(({ id }) => id);
  expect(storedIds.sort()).toEqual([user.techniqueId, ...acknowledgedIds, ...retriedIds].sort());
});

test('after SIGKILL during uploads and a retry of the unanswered ones, each file is whole', async () => {
  const { startProcess } = await createDeployment();
  const killed = await startProcess();
  const { acknowledgedIds, failures } = await sendRequestsDuringFault({
    sendRequest: (id) => killed.client.uploadFile('video', video, id),
    faultAfterCount: 4,
    injectFault: () => killed.stop('SIGKILL'),
  });

  const { client } = await startProcess();
  for (const { id } of failures) await requireSuccess(client.uploadFile('video', video, id));

  const rows = await client.listRows('media');
  expect(rows).toHaveLength(acknowledgedIds.length + failures.length);
  for (const { storagePath, sizeBytes } of rows) {
    expect((await client.downloadFile(storagePath)).bytes).toHaveLength(sizeBytes);
  }
});

test('the cleanup deletes the partial file of an upload that SIGKILL interrupted', async () => {
  const { startProcess, setupServer, user } = await createDeployment();
  const { MEDIA_DIR } = setupServer.services.settings;
  const server = await startProcess();
  const request = sendRequest(`${server.url}/media/${user.techniqueId}/${crypto.randomUUID()}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, kind: 'video', sizeBytes: video.length },
  });
  request.on('error', () => request.destroy()).write(video.subarray(0, 1_000));
  await expect.poll(() => listFiles(MEDIA_DIR)).toHaveLength(1);
  await server.stop('SIGKILL');

  setupServer.clock.advanceTime(2 * DAY_MS);
  await cleanUpMedia(setupServer.services);

  expect(listFiles(MEDIA_DIR)).toEqual([]);
});
