import type { Collection } from '../../domain/words/types';
import { createUuid } from '../../lib/createUuid';
import type { SqlExecutor, SqlValue } from '../../services/types';

export type NewCollection = Pick<Collection, 'name' | 'topic' | 'origin'>;

/** Returns the collections that satisfy the SQL expression `condition`, newest first. */
export function queryCollections(
  executor: SqlExecutor,
  condition = 'TRUE',
  parameters: SqlValue[] = [],
): Promise<Collection[]> {
  return executor.execute<Collection>(
    `SELECT id, name, topic, origin,
       catalogue_id AS catalogueId, catalogue_version AS catalogueVersion,
       (SELECT count(*) FROM collection_words WHERE collection_id = collections.id) AS wordCount
     FROM collections WHERE ${condition} ORDER BY created_at DESC, rowid DESC`,
    parameters,
  );
}

export async function insertCollection(
  executor: SqlExecutor,
  { name, topic, origin }: NewCollection,
  now: Date,
): Promise<Collection> {
  const id = createUuid();
  await executor.execute(
    'INSERT INTO collections (id, name, topic, origin, created_at) VALUES (?, ?, ?, ?, ?)',
    [id, name, topic, origin, now.getTime()],
  );
  return { id, name, topic, origin, catalogueId: null, catalogueVersion: null, wordCount: 0 };
}
