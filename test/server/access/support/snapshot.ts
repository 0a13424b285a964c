import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { listFiles } from '../../../support/media-files';

/** In order of creation, so a table comes after those that it references. */
const TABLE_QUERY = `
  select quote_ident(relname) as name, string_agg(quote_ident(attname), ',') as columns
  from pg_class join pg_attribute on attrelid = pg_class.oid
  where relnamespace = 'public'::regnamespace and relkind = 'r'
    and attnum > 0 and attgenerated = '' and not attisdropped
  group by pg_class.oid order by pg_class.oid`;

function buildTableCopy({ name }) {
  return `create table snapshot.${name} as table ${name}`;
}

function buildChangedRowDeletion({ name }) {
  return `delete from ${name} live
    where live::text not in (select saved::text from snapshot.${name} saved)`;
}

function buildMissingRowInsertion({ name, columns }) {
  return `insert into ${name} (${columns})
    select ${columns} from snapshot.${name} on conflict do nothing`;
}

/** Copies the server's rows and media files, and returns a function that restores them. */
export async function createSnapshot({ services: { pool, settings } }) {
  const { rows: tables } = await pool.query(TABLE_QUERY);
  const buildScript = (buildStatement) => tables.map(buildStatement).join(';');
  const files = listFiles(settings.MEDIA_DIR)
    .map((name) => join(settings.MEDIA_DIR, name))
    .map((path) => ({ path, bytes: readFileSync(path) }));

  // Deleting media rows fills `pending_file_deletions`. A procedure plans its statements only once.
  await pool.query(`
    create schema snapshot;
    ${buildScript(buildTableCopy)};
    create procedure snapshot.restore() language plpgsql as $$ begin
      set local synchronous_commit = off;
      ${buildScript(buildChangedRowDeletion)};
      delete from pending_file_deletions;
      ${buildScript(buildMissingRowInsertion)};
    end $$`);

  return async function restoreSnapshot() {
    await pool.query('call snapshot.restore()');
    for (const { path, bytes } of files.filter((file) => !existsSync(file.path))) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, bytes);
    }
  };
}
