import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { findFreePort } from '../../dev/ports';
import { buildS3Environment } from '../support/s3-environment';

// Below the ephemeral range, where another test's server could take a port before `weed` binds it.
const PREFERRED_S3_PORT = 18_333;
const PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];

async function buildArguments(directory, s3Port) {
  const portArguments = PORT_FLAGS.map(
    async (flag, index) => `-${flag}=${await findFreePort(PREFERRED_S3_PORT + index + 1)}`,
  );
  return [
    'server',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=32',
    `-dir=${directory}`,
    `-filer.localSocket=${directory}/filer.sock`,
    '-s3',
    `-s3.config=${directory}/s3.json`,
    `-s3.localSocket=${directory}/s3.sock`,
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
    ...(await Promise.all(portArguments)),
  ];
}

/** Runs the `weed` on `PATH`, on loopback and with one empty bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'diario-seaweedfs-'));
  const port = await findFreePort(PREFERRED_S3_PORT);
  const environment = buildS3Environment(port);
  const { S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey } = environment;
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const child = spawn('weed', await buildArguments(directory, port), {
    cwd: directory,
    env: { PATH: process.env.PATH, TMPDIR: directory },
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  const client = new S3({
    endpoint: environment.S3_ENDPOINT,
    region: environment.S3_REGION,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  try {
    await vi.waitFor(() => client.createBucket({ Bucket: environment.S3_BUCKET }), {
      timeout: 90_000,
      interval: 500,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { port, environment, stop };
}
