import initSqlJs, { type Database } from 'sql.js';
import { createMemoryFileSystem } from '../dev/services/memoryFileSystem';
import { createSqlJsDriver, type SqlJsDriver } from '../dev/services/sqlJsDriver';
import type { CommonWordList } from '../src/data/commonWordList';
import type { FileSystem } from '../src/services/types';
import { openRepository } from '../src/store/openRepository';
import type { Repository } from '../src/store/types';

export interface StorageOptions {
  databaseBytes?: Uint8Array;
  files?: Map<string, Uint8Array>;
  getCurrentTime?: () => Date;
}

/** What survives a restart. Pass it to `openRepository` again to simulate the next launch. */
export interface InMemoryStorage {
  database: Database;
  sqlDriver: SqlJsDriver;
  files: Map<string, Uint8Array>;
  fileSystem: FileSystem;
  getCurrentTime: () => Date;
}

export interface InMemoryRepository extends InMemoryStorage {
  repository: Repository;
}

export async function createInMemoryStorage({
  databaseBytes,
  files = new Map(),
  getCurrentTime = () => new Date(),
}: StorageOptions = {}): Promise<InMemoryStorage> {
  const sqlJs = await initSqlJs();
  // sql.js writes into the array that it is given.
  const database = new sqlJs.Database(databaseBytes && new Uint8Array(databaseBytes));
  const sqlDriver = createSqlJsDriver(database);
  return { database, sqlDriver, files, fileSystem: createMemoryFileSystem(files), getCurrentTime };
}

/** The app's own repository and SQL, over sql.js and an in-memory file system. */
export async function createInMemoryRepository(
  options: StorageOptions & { wordList?: CommonWordList } = {},
): Promise<InMemoryRepository> {
  const storage = await createInMemoryStorage(options);
  return { ...storage, repository: await openRepository(storage, options.wordList) };
}
