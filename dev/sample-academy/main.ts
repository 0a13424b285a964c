import { migrateDatabase } from '@diario/server/db/migrate';
import { findUser } from '@diario/server/features/accounts/users';
import { createServices } from '@diario/server/services';
import { exitWithError } from '@diario/server/startup-error';
import { loadDevelopmentSettings } from '../settings';
import { addSampleAcademy, SAMPLE_ACADEMY_NAME } from './add-sample-academy';

async function runSampleCommand(email: string | undefined): Promise<void> {
  if (!email) throw new Error('Usage: npm run sample -- <e-mail of your development account>');
  // Both URLs are required settings, but the sample sends no mail and builds no links.
  const services = createServices(
    await loadDevelopmentSettings({ PUBLIC_URL: 'http://localhost', SMTP_URL: 'smtp://localhost' }),
  );
  await migrateDatabase(services.settings.DATABASE_URL);
  const user = await findUser(services.db, { email: email.toLowerCase() });
  if (!user)
    throw new Error(`No account has the address ${email}. Sign up in \`npm run dev\` first.`);

  const { isNew } = await addSampleAcademy(services, user.id);
  console.log(
    isNew
      ? `Added ${SAMPLE_ACADEMY_NAME} to ${email}. Reload the app to see it.`
      : `${email} already has ${SAMPLE_ACADEMY_NAME}. Nothing was added.`,
  );
  await services.pool.end();
}

await runSampleCommand(process.argv[2]).catch(exitWithError);
