import { migrateDatabase } from '@diario/server/db/migrate';
import pg from 'pg';
import { createDatabase, dropDatabase, getDatabaseUrl, runAdminQuery } from '../../dev/database';

// Each drop waits for a checkpoint, which parallel drops share.
const PARALLEL_DROP_COUNT = 16;

function createNameSuffix() {
  return crypto.randomUUID().slice(0, 8);
}

/** Global setup: migrates one template database. The returned teardown drops it and its clones. */
export default async function createTemplateDatabase() {
  const templateName = `diario_test_${createNameSuffix()}`;
  await createDatabase(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  process.env.TEST_TEMPLATE_DATABASE = templateName;

  return async () => {
    const { rows } = await runAdminQuery(
      'select datname from pg_database where starts_with(datname, $1)',
      [templateName],
    );
    while (rows.length > 0) {
      const batch = rows.splice(0, PARALLEL_DROP_COUNT);
      await Promise.all(batch.map(({ datname }) => dropDatabase(datname)));
    }
  };
}

/** Returns the URL of a new, migrated database. */
export async function cloneTemplateDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `${templateName}_${createNameSuffix()}`;
  await createDatabase(databaseName, templateName);
  return getDatabaseUrl(databaseName);
}

/** Empties every table but the migration log, which is quicker than replacing the database. */
export async function truncateTables(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(
    `select quote_ident(tablename) as name from pg_tables
    where schemaname = 'public' and not starts_with(tablename, 'kysely_')`,
  );
  await client.query(`truncate ${rows.map(({ name }) => name).join(', ')}`);
  await client.end();
}
