import type { SqlExecutor } from '../../services/types';

export interface CatalogueLink {
  wordId: string;
  catalogueWordKey: string;
  /** The word that this link replaces, if the update reworded its meaning. */
  previousWordId?: string;
}

/** Links the words as the learner's own additions. A word that is already linked is unchanged. */
export async function appendLinks(
  executor: SqlExecutor,
  collectionId: string,
  wordIds: string[],
): Promise<void> {
  await executor.execute(
    `INSERT OR IGNORE INTO collection_words (collection_id, word_id, position)
     SELECT ?1, value,
       key + (SELECT coalesce(max(position) + 1, 0) FROM collection_words WHERE collection_id = ?1)
     FROM json_each(?2)`,
    [collectionId, JSON.stringify(wordIds)],
  );
}

/** Links that stay keep their position and origin. */
export async function setWordCollections(
  transaction: SqlExecutor,
  wordId: string,
  collectionIds: string[],
): Promise<void> {
  await transaction.execute(
    `DELETE FROM collection_words
     WHERE word_id = ? AND collection_id NOT IN (SELECT value FROM json_each(?))`,
    [wordId, JSON.stringify(collectionIds)],
  );
  for (const collectionId of collectionIds) {
    await appendLinks(transaction, collectionId, [wordId]);
  }
}

/**
 * Replaces the catalogue's previous links with `links`, ordered before those that remain. A link to
 * an own word always remains, so that an edit or a recording never leaves the collection.
 * Resolves with the ids of the words whose links it deleted.
 */
export async function replaceCatalogueLinks(
  transaction: SqlExecutor,
  collectionId: string,
  links: CatalogueLink[],
): Promise<string[]> {
  const deletedLinks = await transaction.execute<{ wordId: string }>(
    `DELETE FROM collection_words WHERE collection_id = ? AND catalogue_word_key IS NOT NULL
       AND (SELECT source FROM words WHERE id = word_id) <> 'user'
     RETURNING word_id AS wordId`,
    [collectionId],
  );
  await transaction.execute(
    'UPDATE collection_words SET position = position + ? WHERE collection_id = ?',
    [links.length, collectionId],
  );
  await transaction.execute(
    `INSERT INTO collection_words (collection_id, word_id, position, catalogue_word_key)
     SELECT ?, value ->> 'wordId', key, value ->> 'catalogueWordKey' FROM json_each(?) WHERE TRUE
     ON CONFLICT (collection_id, word_id) DO UPDATE
       SET position = excluded.position, catalogue_word_key = excluded.catalogue_word_key
       WHERE catalogue_word_key IS NOT NULL`,
    [collectionId, JSON.stringify(links)],
  );
  return deletedLinks.map(link => link.wordId);
}
