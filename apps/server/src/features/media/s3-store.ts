import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { S3 } from '@aws-sdk/client-s3';
import type { Settings } from '../../settings';
import type { MediaStore } from './media-store';
import { createStorageError } from './storage-error';

const CONNECT_TIMEOUT_MS = 5_000;
// Each download holds a socket at its viewer's pace, so the default of 50 would block the others.
const AGENT_OPTIONS = { maxSockets: Infinity };

async function createClient(settings: Settings): Promise<S3> {
  const sdk = await import('@aws-sdk/client-s3');
  return new sdk.S3({
    // With these four given, the SDK contacts no host but the endpoint.
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: 'standard',

    forcePathStyle: settings.S3_FORCE_PATH_STYLE,
    // Not every compatible store implements the trailing checksums that the SDK defaults to.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: settings.S3_TIMEOUT_SEC * 1000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

function ignoreMissingObject(error: Error): undefined {
  if (error.name !== 'NotFound') throw error;
}

/** Each path is an object key in `S3_BUCKET`. */
export function createS3Store(settings: Settings): MediaStore {
  const Bucket = settings.S3_BUCKET;
  const pendingClient = createClient(settings);

  async function sendRequest<Output>(send: (client: S3) => Promise<Output>): Promise<Output> {
    try {
      return await send(await pendingClient);
    } catch (error) {
      throw createStorageError(
        'O armazenamento de arquivos está indisponível. Tente de novo mais tarde.',
        error,
      );
    }
  }

  async function copyFile(Key: string, sourcePath: string): Promise<void> {
    const CopySource = `${Bucket}/${sourcePath}`;
    await sendRequest((client) => client.copyObject({ Bucket, Key, CopySource }));
  }

  async function deleteFile(Key: string): Promise<void> {
    await sendRequest((client) => client.deleteObject({ Bucket, Key }));
  }

  async function* listPaths(directory: string): AsyncIterable<string> {
    const Prefix = `${directory}/`;
    let ContinuationToken: string | undefined;
    do {
      const page = await sendRequest((client) =>
        client.listObjectsV2({ Bucket, Prefix, ContinuationToken }),
      );
      for (const { Key } of page.Contents ?? []) yield Key as string;
      ContinuationToken = page.NextContinuationToken;
    } while (ContinuationToken);
  }

  return {
    async saveFile(Key, sourceFile) {
      const handle = await open(sourceFile);
      try {
        const { size: ContentLength } = await handle.stat();
        const Body = handle.createReadStream();
        await sendRequest((client) => client.putObject({ Bucket, Key, Body, ContentLength }));
      } finally {
        await handle.close();
      }
    },
    copyFile,
    commitFile: copyFile,
    async findFile(Key) {
      const head = await sendRequest((client) =>
        client.headObject({ Bucket, Key }).catch(ignoreMissingObject),
      );
      return (
        head && { sizeBytes: head.ContentLength as number, modifiedAt: head.LastModified as Date }
      );
    },
    async openFile(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await sendRequest((client) => client.getObject({ Bucket, Key, Range }));
      return Body as Readable;
    },
    deleteFile,
    async deleteDirectory(directory) {
      for await (const path of listPaths(directory)) await deleteFile(path);
    },
    listPaths,
  };
}
