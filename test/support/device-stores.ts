import { join } from 'node:path';
import { build } from 'esbuild';
import initSqlJs from 'sql.js';
import { createSqliteStore } from '../../apps/mobile/src/platform/phone/sqlite-store';
import { MOBILE_DIRECTORY } from '../../scripts/paths';

export const STORE_QUOTA_BYTES = 512 * 1024;
const SQLITE_PAGE_BYTES = 4096;

/** The phones' store on SQLite compiled to WebAssembly, behind the expo-sqlite methods it calls. */
export async function openSqliteStore() {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run(`pragma max_page_count = ${STORE_QUOTA_BYTES / SQLITE_PAGE_BYTES}`);

  return createSqliteStore({
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
    async withTransactionAsync(task) {
      try {
        database.run('begin');
        await task();
        database.run('commit');
      } catch (error) {
        database.run('rollback');
        throw error;
      }
    },
  });
}

/** A proxy for the web's store, which runs in `page` on real IndexedDB. */
export async function openChromiumStore(page, origin) {
  const { outputFiles } = await build({
    entryPoints: [join(MOBILE_DIRECTORY, 'src/platform/web/indexed-db-store.ts')],
    bundle: true,
    write: false,
    globalName: 'storeModule',
  });
  await page.addInitScript(`${outputFiles[0].text}; globalThis.storeModule = storeModule;`);
  await page.goto(`${origin}/manifest.json`);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: STORE_QUOTA_BYTES });
  const handle = await page.evaluateHandle(() => globalThis.storeModule.openIndexedDbStore('test'));

  return {
    load: async (prefix) =>
      new Map(
        await handle.evaluate(async (store, prefix) => [...(await store.load(prefix))], prefix),
      ),
    commit: (changes) =>
      handle.evaluate((store, entries) => store.commit(new Map(entries)), [...changes]),
    clear: (prefix) => handle.evaluate((store, prefix) => store.clear(prefix), prefix),
  };
}
