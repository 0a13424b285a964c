import { migrateDatabase } from '@diario/server/db/migrate';
import { createDatabase, dropDatabase, getDatabaseUrl, runAdminQuery } from '../../dev/database';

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
    for (const { datname } of rows) await dropDatabase(datname);
  };
}

/** Returns the URL of a new, migrated database. */
export async function cloneTemplateDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `${templateName}_${createNameSuffix()}`;
  await createDatabase(databaseName, templateName);
  return getDatabaseUrl(databaseName);
}
