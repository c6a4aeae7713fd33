import type { SqlConnection } from '../services/types';
import { NewerDatabaseError } from './errors';
import type { Migration } from './migrations';

/** Applies every pending migration in one transaction, so a failure changes nothing. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: Migration[],
): Promise<void> {
  const [{ schemaVersion }] = await connection.execute<{ schemaVersion: number }>(
    'SELECT user_version AS schemaVersion FROM pragma_user_version',
  );
  const latestVersion = migrations[migrations.length - 1].version;
  if (schemaVersion > latestVersion) {
    throw new NewerDatabaseError(schemaVersion, latestVersion);
  }
  if (schemaVersion === latestVersion) {
    return;
  }
  const pendingStatements = migrations
    .filter(migration => migration.version > schemaVersion)
    .flatMap(migration => migration.statements);
  await connection.runTransaction(async transaction => {
    for (const statement of pendingStatements) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${latestVersion}`);
  });
}
