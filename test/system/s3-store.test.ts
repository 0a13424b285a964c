import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createDeployment } from '../support/deployment';
import { createPortraitPhoto, listFiles } from '../support/media-files';
import { defineMediaStoreTests, listSortedPaths, saveContent } from '../support/media-store-suite';
import { setUpServer } from '../support/server-fixture';
import { OUTAGES, startTcpProxy } from '../support/tcp-proxy';
import { startSeaweedFs } from './seaweedfs';

const STORE_FAILURE_REPLY = {
  status: 503,
  body: { message: expect.stringContaining('armazenamento de arquivos está indisponível') },
};

const seaweedFs = await startSeaweedFs();
afterAll(() => seaweedFs.stop());
const { mediaStore } = (await setUpServer({ environment: seaweedFs.environment })).services;
const photo = await createPortraitPhoto();

async function startProcessBehindProxy(environment = {}) {
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: seaweedFs.port });
  const { startProcess, user } = await createDeployment();
  const server = await startProcess({
    ...seaweedFs.environment,
    S3_ENDPOINT: `http://127.0.0.1:${proxy.port}`,
    ...environment,
  });
  return { ...server, user, proxy };
}

describe('as a MediaStore', () => defineMediaStoreTests(mediaStore));

test('listPaths continues past a page of 1,000 keys', async () => {
  const paths = Array.from({ length: 1_001 }, (_, index) => `media/paged/${index}.jpg`);
  for (const path of paths) await saveContent(mediaStore, path, 'content');

  expect(await listSortedPaths(mediaStore, 'media/paged')).toEqual(paths.sort());
});

describe('through the routes', () => {
  test('an upload is kept in the bucket only, with its thumbnail', async () => {
    const { client, user, environment } = await startProcessBehindProxy();

    const { path } = await requireSuccess(client.uploadFile('photo', photo));

    expect(await listSortedPaths(mediaStore, `media/${user.id}`)).toEqual([path]);
    expect(await listSortedPaths(mediaStore, `thumbnails/${user.id}`)).toHaveLength(1);
    expect(listFiles(environment.MEDIA_DIR)).toEqual([]);
  });

  test('an upload is downloaded whole and by range', async () => {
    const { client } = await startProcessBehindProxy();
    const { path } = await requireSuccess(client.uploadFile('photo', photo));

    const { bytes } = await client.downloadFile(path);
    const rangeDownload = await client.downloadFile(path, { range: 'bytes=2-9' });

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 90, height: 120 });
    expect(rangeDownload).toEqual({ status: 206, bytes: bytes.subarray(2, 10) });
  });

  test('a deleted account leaves no object', async () => {
    const { client, user } = await startProcessBehindProxy();
    await requireSuccess(client.uploadFile('photo', photo));

    await requireSuccess(client.delete('/account'));

    expect(await listSortedPaths(mediaStore, `media/${user.id}`)).toEqual([]);
    expect(await listSortedPaths(mediaStore, `thumbnails/${user.id}`)).toEqual([]);
  });

  test('an upload with a wrong secret key gets a 503 and leaves no row', async () => {
    const { client } = await startProcessBehindProxy({ S3_SECRET_ACCESS_KEY: 'wrong' });

    expect(await client.uploadFile('photo', photo)).toMatchObject(STORE_FAILURE_REPLY);
    expect(await client.listRows('media')).toEqual([]);
  });

  test.each(OUTAGES)(
    'an upload gets a 503 while the store %s, and succeeds when it is back',
    async (_, injectFault) => {
      const { client, proxy } = await startProcessBehindProxy({ S3_TIMEOUT_SEC: '3' });
      const id = crypto.randomUUID();

      injectFault(proxy);
      expect(await client.uploadFile('photo', photo, id)).toMatchObject(STORE_FAILURE_REPLY);

      await proxy.restoreService();
      expect((await client.uploadFile('photo', photo, id)).status).toBe(200);
    },
  );

  test("uploads to a store that hangs hold neither the diary's lock nor the pool", async () => {
    const { client, proxy, environment } = await startProcessBehindProxy();
    const uploadCount = Number(environment.DATABASE_POOL_SIZE);
    proxy.dropPackets();
    const uploads = Array.from({ length: uploadCount }, () => client.uploadFile('photo', photo));
    await expect.poll(() => proxy.sockets.length).toBe(uploadCount);

    expect((await client.saveTechnique()).status).toBe(201);

    proxy.refuseConnections();
    await Promise.all(uploads);
  });

  test('a deletion is answered while the store hangs', async () => {
    const { client, proxy, user } = await startProcessBehindProxy();
    await requireSuccess(client.uploadFile('photo', photo));
    proxy.dropPackets();

    expect((await client.delete(`/techniques/${user.techniqueId}`)).status).toBe(200);
  });
});
