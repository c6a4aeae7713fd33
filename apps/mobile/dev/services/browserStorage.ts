import { clear, del, entries, set } from 'idb-keyval';
import debounce from 'lodash/debounce';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { KeyValueStore, Services, SqlConnection, SqlDriver } from '../../src/services/types';
import { readPreviewOptions } from '../preview/previewOptions';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createSqlJsDriver } from './sqlJsDriver';

const DATABASE_KEY = 'database';
const SETTINGS_PREFIX = 'akson.';

const keyValueStore: KeyValueStore = {
  getString: key => localStorage.getItem(SETTINGS_PREFIX + key) ?? undefined,
  setString: (key, value) => localStorage.setItem(SETTINGS_PREFIX + key, value),
};

export async function clearBrowserStorage(): Promise<void> {
  await clear();
  Object.keys(localStorage)
    .filter(key => key.startsWith(SETTINGS_PREFIX))
    .forEach(key => localStorage.removeItem(key));
}

/** Makes every call wait or reject while the preview's controls say so. */
function addFaultControls(driver: SqlDriver): SqlDriver {
  async function getConnection(): Promise<SqlConnection> {
    while (readPreviewOptions().isDatabasePaused) {
      await new Promise(resolve => window.addEventListener('storage', resolve, { once: true }));
    }
    if (readPreviewOptions().isDatabaseFailing) {
      throw new Error('Simulated failure: isDatabaseFailing is true');
    }
    return driver.openConnection();
  }
  return {
    openConnection: async () => ({
      execute: async (sql, parameters) => (await getConnection()).execute(sql, parameters),
      runTransaction: async operation => (await getConnection()).runTransaction(operation),
    }),
  };
}

/** The database and the files are held in memory and copied to IndexedDB after every write. */
export async function createBrowserStorage(): Promise<
  Pick<Services, 'sqlDriver' | 'fileSystem' | 'keyValueStore'>
> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const files = new Map(await entries<string, Uint8Array>());
  const persistDatabase = debounce(async (): Promise<void> =>
    set(DATABASE_KEY, await sqlDriver.exportDatabase()),
  );
  const sqlDriver = createSqlJsDriver(new sqlJs.Database(files.get(DATABASE_KEY)), persistDatabase);
  files.delete(DATABASE_KEY);
  const fileSystem = createMemoryFileSystem(files, path =>
    files.has(path) ? set(path, files.get(path)) : del(path),
  );
  return { sqlDriver: addFaultControls(sqlDriver), fileSystem, keyValueStore };
}
