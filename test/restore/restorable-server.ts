import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { DAY_MS, MINUTE_MS } from '@diario/core/rules/clock';
import { markMissingFiles } from '@diario/server/features/media/missing-files';
import { afterAll, beforeEach, expect } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/database';
import { findFreePort } from '../../dev/ports';
import { NOW } from '../support/inputs';
import { openTestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const runCommand = promisify(execFile);

// Unique to the worker, and below the ephemeral range, where another server could take the port
// while a restore leaves it unbound.
const PREFERRED_PORT = 20_000 + (process.pid % 10_000);

/** One server for the test file, which is backed up and restored by the steps in docs/backup.md. */
export async function setUpRestorableServer() {
  const directory = await mkdtemp(join(tmpdir(), 'diario-restore-'));
  const environment = {
    JWT_SECRET: crypto.randomUUID(),
    MEDIA_DIR: join(directory, 'live'),
    PORT: String(await findFreePort(PREFERRED_PORT)),
  };
  await mkdir(environment.MEDIA_DIR);
  const server = await startTestServer({ environment });
  beforeEach(() => server.clock.setTime(NOW));
  afterAll(async () => {
    await server.close();
    await rm(directory, { recursive: true });
  });

  async function createBackup() {
    const backupDirectory = await mkdtemp(join(directory, 'backup-'));
    const dumpFile = join(backupDirectory, 'diario.dump');
    const mediaDirectory = join(backupDirectory, 'files');
    const { DATABASE_URL, MEDIA_DIR } = server.services.settings;
    await runCommand('pg_dump', ['--format=custom', '--file', dumpFile, DATABASE_URL]);
    await runCommand('cp', ['-a', `${MEDIA_DIR}/.`, mediaDirectory]);
    server.clock.advanceTime(MINUTE_MS);
    return { dumpFile, mediaDirectory };
  }

  /** The restored server has the same address and clock. */
  async function restoreBackup({ dumpFile, mediaDirectory }) {
    await server.close();
    const databaseName = `${process.env.TEST_TEMPLATE_DATABASE}_${crypto.randomUUID().slice(0, 8)}`;
    const DATABASE_URL = getDatabaseUrl(databaseName);
    await createDatabase(databaseName);
    const options = ['--no-owner', '--single-transaction', '--dbname', DATABASE_URL];
    await runCommand('pg_restore', [...options, dumpFile]);
    await rm(environment.MEDIA_DIR, { recursive: true });
    await runCommand('cp', ['-a', `${mediaDirectory}/.`, environment.MEDIA_DIR]);

    server.clock.advanceTime(DAY_MS);
    const restoredServer = await startTestServer({
      environment: { ...environment, DATABASE_URL },
      serviceOverrides: { clock: server.clock },
    });
    await markMissingFiles(restoredServer.services);
    Object.assign(server, restoredServer);
  }

  return Object.assign(server, { createBackup, restoreBackup });
}

export async function openSyncedDevice(server, user) {
  const device = await openTestDevice(server, user);
  await device.synchronize();
  return device;
}

/** One cycle notices the restore, and the next sends what was lost. */
export async function sendLostWrites(device) {
  await device.synchronize();
  await device.synchronize();
}

/** Also checks that the server accepted every lost write. */
export async function recoverDevice(device) {
  await sendLostWrites(device);
  expect(device.getView()).toMatchObject({ pendingWrites: [], refusedWrites: [] });
}
