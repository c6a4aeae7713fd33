import noop from 'lodash/noop';
import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { createSerialQueue } from '../../lib/serialQueue';
import type { SqlConnection, SqlDriver, SqlExecutor, SqlValue } from '../types';

/** QuotaBackupAgent.kt identifies the database by this name. */
const DATABASE_NAME = 'akson.sqlite';

function openDatabase(): NitroSQLiteConnection {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // Not open. Only a JavaScript reload leaves a native connection, which would make open() throw.
  }
  const database = open({ name: DATABASE_NAME });
  database.execute('PRAGMA foreign_keys = ON');
  return database;
}

/**
 * The library's own transaction() replaces the operation's error with its own class, commits on
 * the JavaScript thread, and leaves the transaction open after a failed COMMIT.
 */
async function runTransaction<Result>(
  executor: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN');
  try {
    const result = await operation(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
    await executor.execute('ROLLBACK').catch(noop);
    throw error;
  }
}

function createConnection(database: NitroSQLiteConnection): SqlConnection {
  const enqueue = createSerialQueue();
  const executor: SqlExecutor = {
    async execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
      const { rows } = await database.executeAsync(sql, parameters);
      return rows._array as Row[];
    },
  };
  return {
    execute: (sql, parameters) => enqueue(() => executor.execute(sql, parameters)),
    runTransaction: operation => enqueue(() => runTransaction(executor, operation)),
  };
}

export function createSqlDriver(): SqlDriver {
  let connection: SqlConnection | undefined;
  return {
    async openConnection() {
      connection ??= createConnection(openDatabase());
      return connection;
    },
  };
}
