import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseEnv } from 'node:util';
import pg from 'pg';

const DEVELOPMENT_DATABASE_NAME = 'diario_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/**
 * `DATABASE_URL`, or the local server as `psql` reaches it. `.env` holds production settings, so it
 * supplies only the PostgreSQL server here: the stand-ins must never open its database.
 */
function getPostgresUrl(): string {
  const fileSettings = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  const { DATABASE_URL } = { ...fileSettings, ...process.env };
  if (DATABASE_URL) return DATABASE_URL;

  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const query = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER,
  });
  return `postgresql:///postgres?${query}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getPostgresUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on the `postgres` maintenance database. */
export async function runAdminQuery(text: string, values: unknown[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      'Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to a role that can create databases, as in postgresql://user:password@localhost:5432/diario',
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Creates the database in `DATABASE_URL`, or the default one, if it is missing. Returns its URL. */
export async function ensureDevelopmentDatabase(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl(DEVELOPMENT_DATABASE_NAME);
  const { database = DEVELOPMENT_DATABASE_NAME } = new pg.Client(databaseUrl);
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [
    database,
  ]);
  if (rowCount === 0) await createDatabase(database);
  return databaseUrl;
}
