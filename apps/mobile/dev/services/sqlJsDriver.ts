import type { Database } from 'sql.js';
import { createSerialQueue } from '../../src/lib/serialQueue';
import type { SqlConnection, SqlDriver, SqlExecutor, SqlValue } from '../../src/services/types';

export interface SqlJsDriver extends SqlDriver {
  /** Waits for queued calls, so the bytes never contain part of a transaction. */
  exportDatabase(): Promise<Uint8Array>;
}

const ENABLE_FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';
const READ_ONLY_STATEMENT = /^\s*SELECT\b/i;

function executeStatement<Row>(database: Database, sql: string, parameters?: SqlValue[]): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * Like the phone's driver, this queues calls and runs only the first statement of a string.
 * `onWrite` is called after each commit and each other statement that may have written.
 */
export function createSqlJsDriver(database: Database, onWrite?: () => void): SqlJsDriver {
  const enqueue = createSerialQueue();
  const executor: SqlExecutor = {
    execute: async (sql, parameters) => executeStatement(database, sql, parameters),
  };
  const connection: SqlConnection = {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueue(async () => {
        const rows = executeStatement<Row>(database, sql, parameters);
        if (!READ_ONLY_STATEMENT.test(sql)) {
          onWrite?.();
        }
        return rows;
      }),
    runTransaction: async operation => {
      const result = await enqueue(async () => {
        database.run('BEGIN');
        try {
          const value = await operation(executor);
          database.run('COMMIT');
          return value;
        } catch (error) {
          database.run('ROLLBACK');
          throw error;
        }
      });
      onWrite?.();
      return result;
    },
  };

  database.run(ENABLE_FOREIGN_KEYS);
  return {
    openConnection: async () => connection,
    exportDatabase: () =>
      enqueue(async () => {
        const bytes = database.export();
        // export() reopens the database, which resets its pragmas.
        database.run(ENABLE_FOREIGN_KEYS);
        return bytes;
      }),
  };
}
