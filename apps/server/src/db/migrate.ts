import { Migrator, sql, type Migration } from 'kysely';
import { connectDatabase } from './connect';
import accounts from './migrations/001-accounts';
import diary from './migrations/002-diary';
import techniques from './migrations/003-techniques';
import media from './migrations/004-media';
import academies from './migrations/005-academies';
import timetable from './migrations/006-timetable';
import wall from './migrations/007-wall';
import wallTriggers from './migrations/007-wall-triggers';
import attendance from './migrations/008-attendance';
import imports from './migrations/009-imports';

function defineMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

const MIGRATIONS = {
  '001-accounts': defineMigration(accounts),
  '002-diary': defineMigration(diary),
  '003-techniques': defineMigration(techniques),
  '004-media': defineMigration(media),
  '005-academies': defineMigration(academies),
  '006-timetable': defineMigration(timetable),
  '007-wall': defineMigration(wall),
  '007-wall-triggers': defineMigration(wallTriggers),
  '008-attendance': defineMigration(attendance),
  '009-imports': defineMigration(imports),
};

/** Kysely holds an advisory lock meanwhile, so servers that start together migrate once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A connection with no timeout: a migration, or the wait for another server's, can be long.
  const { db, pool } = connectDatabase(databaseUrl, 1);
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await pool.end();
  if (error) throw new Error('The database at DATABASE_URL cannot be migrated', { cause: error });
}
