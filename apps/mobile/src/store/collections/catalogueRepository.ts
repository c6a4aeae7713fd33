import type { StoreContext } from '../storeContext';
import type { CachedCatalogueEntry, CatalogueRepository } from '../types';

export function createCatalogueRepository(context: StoreContext): CatalogueRepository {
  const { connection, getCurrentTime } = context;
  return {
    listEntries: () =>
      connection.execute<CachedCatalogueEntry>(
        `SELECT entries.id, title, entries.topic, word_count AS wordCount, size_bytes AS sizeBytes,
           version, package_url AS packageUrl, voice,
           collections.catalogue_version AS installedVersion, collections.id AS collectionId
         FROM catalogue_entries AS entries
         LEFT JOIN collections ON collections.catalogue_id = entries.id
         ORDER BY position`,
      ),

    replaceEntries: entries =>
      connection.runTransaction(async transaction => {
        await transaction.execute('DELETE FROM catalogue_entries');
        await transaction.execute(
          `INSERT INTO catalogue_entries (id, position, title, topic, word_count, size_bytes,
             version, package_url, voice, fetched_at)
           SELECT value ->> 'id', key, value ->> 'title', value ->> 'topic', value ->> 'wordCount',
             value ->> 'sizeBytes', value ->> 'version', value ->> 'packageUrl', value ->> 'voice', ?
           FROM json_each(?)`,
          [getCurrentTime().getTime(), JSON.stringify(entries)],
        );
      }),
  };
}
