import { collectionFieldsSchema } from '@akson/collection-format';
import type { StoreContext } from '../storeContext';
import type { CollectionRepository } from '../types';
import { queryWords, WORD_COLUMNS } from '../words/wordRows';
import { appendLinks } from './collectionLinks';
import { insertCollection, queryCollections } from './collectionRows';

/** Holds for an imported word that is in collection ?1 and in no other. */
const IS_DELETED_WITH_COLLECTION = `source = 'imported'
  AND id IN (SELECT word_id FROM collection_words WHERE collection_id = ?1)
  AND NOT EXISTS (SELECT 1 FROM collection_words WHERE word_id = words.id AND collection_id <> ?1)`;

function parseName(name: string): string {
  return collectionFieldsSchema.parse({ name }).name;
}

function deleteCollection(context: StoreContext, collectionId: string): Promise<void> {
  return context.audioFiles.runExclusively(clips =>
    context.connection.runTransaction(async transaction => {
      const deletedWords = await transaction.execute<{ audioPath: string | null }>(
        `DELETE FROM words WHERE ${IS_DELETED_WITH_COLLECTION} RETURNING audio_path AS audioPath`,
        [collectionId],
      );
      clips.releaseClips(deletedWords.map(word => word.audioPath));
      await transaction.execute('DELETE FROM collections WHERE id = ?', [collectionId]);
    }),
  );
}

export function createCollectionRepository(context: StoreContext): CollectionRepository {
  const { connection, getCurrentTime } = context;
  return {
    listCollections: () => queryCollections(connection),

    getCollection: async collectionId =>
      (await queryCollections(connection, 'id = ?', [collectionId]))[0] ?? null,

    createCollection: async name =>
      insertCollection(
        connection,
        { name: parseName(name), topic: null, origin: 'user' },
        getCurrentTime(),
      ),

    async renameCollection(collectionId, name) {
      await connection.execute('UPDATE collections SET name = ? WHERE id = ?', [
        parseName(name),
        collectionId,
      ]);
    },

    async countWordsDeletedWithCollection(collectionId) {
      const [{ wordCount }] = await connection.execute<{ wordCount: number }>(
        `SELECT count(*) AS wordCount FROM words WHERE ${IS_DELETED_WITH_COLLECTION}`,
        [collectionId],
      );
      return wordCount;
    },

    deleteCollection: collectionId => deleteCollection(context, collectionId),

    addWords: (collectionId, wordIds) => appendLinks(connection, collectionId, wordIds),

    async removeWord(collectionId, wordId) {
      await connection.execute(
        'DELETE FROM collection_words WHERE collection_id = ? AND word_id = ?',
        [collectionId, wordId],
      );
    },

    listCollectionWords: collectionId =>
      queryWords(
        context,
        `SELECT ${WORD_COLUMNS} FROM collection_words JOIN words ON words.id = word_id
         WHERE collection_id = ? ORDER BY position`,
        [collectionId],
      ),

    listWordCollections: wordId =>
      queryCollections(
        connection,
        'id IN (SELECT collection_id FROM collection_words WHERE word_id = ?)',
        [wordId],
      ),
  };
}
