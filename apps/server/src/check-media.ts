import { migrateDatabase } from './db/migrate';
import { loadEnvironmentFile } from './environment-file';
import { markMissingFiles } from './features/media/missing-files';
import { createServices } from './services';
import { parseSettings } from './settings';
import { exitWithError } from './startup-error';

async function checkMedia(): Promise<void> {
  loadEnvironmentFile();
  const services = createServices(parseSettings(process.env));
  await migrateDatabase(services.settings.DATABASE_URL);
  const missingCount = await markMissingFiles(services);
  await services.pool.end();
  process.stdout.write(`Media files missing: ${missingCount}\n`);
}

await checkMedia().catch(exitWithError);
