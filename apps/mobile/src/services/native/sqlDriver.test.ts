import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';
import type { SqlConnection, SqlDriver, SqlValue } from '../types';

// The library's JavaScript runs unchanged. Only its native object is replaced, by sql.js.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeObject },
}));

let sqlJs: SqlJsStatic;
let database: Database | null;

const mockNativeObject = {
  open() {
    if (database) {
      throw new Error('Database is already open.');
    }
    database = new sqlJs.Database();
  },
  close() {
    if (!database) {
      throw new Error('Database is not open.');
    }
    database = null;
  },
  execute(_name: string, sql: string, parameters?: SqlValue[]) {
    const results: unknown[] = [];
    database!.each(sql, parameters ?? [], row => results.push(row), jest.fn());
    return { results };
  },
  async executeAsync(name: string, sql: string, parameters?: SqlValue[]) {
    return this.execute(name, sql, parameters);
  },
};

/** Loads the modules again, as an app launch or a JavaScript reload does. */
function loadDriver(): SqlDriver {
  jest.resetModules();
  return require('./sqlDriver').createSqlDriver();
}

let driver: SqlDriver;
let connection: SqlConnection;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(async () => {
  database = null;
  driver = loadDriver();
  connection = await driver.openConnection();
  await connection.execute('CREATE TABLE word (id INTEGER PRIMARY KEY, thai TEXT)');
});

const selectIds = () => connection.execute('SELECT id FROM word');

test('binds parameters and returns rows keyed by column name', async () => {
  await connection.execute('INSERT INTO word VALUES (?, ?), (?, ?)', [1, 'ไก่', 2, null]);

  expect(await connection.execute('SELECT * FROM word')).toEqual([
    { id: 1, thai: 'ไก่' },
    { id: 2, thai: null },
  ]);
});

test('enables foreign keys', async () => {
  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('returns the same connection on a second call', async () => {
  expect(await driver.openConnection()).toBe(connection);
});

test('opens after a JavaScript reload has left the native connection open', async () => {
  const reopenedConnection = await loadDriver().openConnection();

  expect(await reopenedConnection.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test("commits a transaction and returns the operation's result", async () => {
  const result = await connection.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO word (id) VALUES (1)');
    return 'saved';
  });

  expect(result).toBe('saved');
  expect(await selectIds()).toEqual([{ id: 1 }]);
});

test("rolls back and rethrows the operation's own error object", async () => {
  const error = new RangeError('duplicate word');

  const result = connection.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO word (id) VALUES (1)');
    throw error;
  });

  await expect(result).rejects.toBe(error);
  expect(await selectIds()).toEqual([]);
});

test('rolls back a failed COMMIT before it runs a queued statement', async () => {
  await connection.execute('CREATE TABLE link (id REFERENCES word DEFERRABLE INITIALLY DEFERRED)');

  const result = connection.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO word (id) VALUES (1)');
    await transaction.execute('INSERT INTO link VALUES (99)');
  });
  const queuedInsert = connection.execute('INSERT INTO word (id) VALUES (2)');

  await expect(result).rejects.toThrow('FOREIGN KEY constraint failed');
  await queuedInsert;
  expect(await selectIds()).toEqual([{ id: 2 }]);
});

test('keeps the original error when SQLite has already rolled back', async () => {
  const result = connection.runTransaction(transaction =>
    transaction.execute('INSERT OR ROLLBACK INTO word (id) VALUES (1), (1)'),
  );

  await expect(result).rejects.toThrow('UNIQUE constraint failed: word.id');
});
