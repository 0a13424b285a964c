import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseSettings, type Settings } from '@diario/server/settings';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { ensureDevelopmentDatabase } from './database';

const DATA_DIRECTORY = join(ROOT_DIRECTORY, '.data');

/** The secret is stored, so that sign-ins survive a restart. */
async function loadOrCreateSecret(): Promise<string> {
  const secretPath = join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

/** Fills in what the environment leaves unset, and creates the database if it is missing. */
export async function loadDevelopmentSettings(
  overrides: Record<string, string>,
): Promise<Settings> {
  const { env } = process;
  return parseSettings({
    ...env,
    DATABASE_URL: await ensureDevelopmentDatabase(),
    JWT_SECRET: env.JWT_SECRET || (await loadOrCreateSecret()),
    MEDIA_DIR: env.MEDIA_DIR || DATA_DIRECTORY,
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
    MAIL_FROM: 'Diário de Treino <diario@example.com>',
    ...overrides,
  });
}
