import { toWordKey, type CatalogueEntry } from '@akson/collection-format';
import { createUniqueName } from '../../domain/words/collectionName';
import type { Collection } from '../../domain/words/types';
import type { SqlExecutor } from '../../services/types';
import {
  appendLinks,
  replaceCatalogueLinks,
  type CatalogueLink,
} from '../collections/collectionLinks';
import {
  insertCollection,
  queryCollections,
  type NewCollection,
} from '../collections/collectionRows';
import type { ClipWriter } from '../files/audioFiles';
import type { StoreContext } from '../storeContext';
import type { ImportRepository } from '../types';
import { upsertWords } from '../words/wordRows';
import { findDuplicateWords } from './findStoredWords';
import { prepareWords, type ImportRequest } from './prepareWords';

interface LinkContext {
  transaction: SqlExecutor;
  clips: ClipWriter;
  links: CatalogueLink[];
  now: Date;
}

async function insertWithUniqueName(
  { transaction, now }: LinkContext,
  collection: NewCollection,
): Promise<string> {
  const takenNames = (await queryCollections(transaction)).map(({ name }) => name);
  const name = createUniqueName(collection.name, takenNames);
  return (await insertCollection(transaction, { ...collection, name }, now)).id;
}

/** Resolves with the collection's id. */
async function linkFileWords(
  context: LinkContext,
  { file, destination }: ImportRequest,
): Promise<string> {
  const collectionId =
    destination.kind === 'merge'
      ? destination.collectionId
      : await insertWithUniqueName(context, { name: file.name, topic: file.topic, origin: 'file' });
  const wordIds = context.links.map(link => link.wordId);
  await appendLinks(context.transaction, collectionId, wordIds);
  return collectionId;
}

/** A word that has mastery of its own keeps it. */
async function copyMasteryFromPreviousWords({ transaction, links }: LinkContext): Promise<void> {
  await transaction.execute(
    `INSERT OR IGNORE INTO mastery
       (item_type, item_id, value, stability, difficulty, last_seen_at, due_at)
     SELECT 'word', link.value ->> 'wordId', mastery.value, stability, difficulty, last_seen_at, due_at
     FROM json_each(?) AS link
     CROSS JOIN mastery ON item_type = 'word' AND item_id = link.value ->> 'previousWordId'`,
    [JSON.stringify(links.filter(link => link.previousWordId))],
  );
}

async function deleteUnlinkedImportedWords(context: LinkContext, wordIds: string[]): Promise<void> {
  const deletedWords = await context.transaction.execute<{ audioPath: string | null }>(
    `DELETE FROM words WHERE source = 'imported' AND id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM collection_words WHERE word_id = words.id)
     RETURNING audio_path AS audioPath`,
    [JSON.stringify(wordIds)],
  );
  context.clips.releaseClips(deletedWords.map(word => word.audioPath));
}

/** Resolves with the collection's id. An installed collection keeps its name. */
async function linkCatalogueWords(context: LinkContext, entry: CatalogueEntry): Promise<string> {
  const { transaction, links } = context;
  const topic = entry.topic || null;
  const [installed] = await queryCollections(transaction, 'catalogue_id = ?', [entry.id]);
  const collectionId =
    installed?.id ??
    (await insertWithUniqueName(context, { name: entry.title, topic, origin: 'catalogue' }));
  await transaction.execute(
    'UPDATE collections SET catalogue_id = ?, catalogue_version = ?, topic = ? WHERE id = ?',
    [entry.id, entry.version, topic, collectionId],
  );
  const previousWordIds = await replaceCatalogueLinks(transaction, collectionId, links);
  await copyMasteryFromPreviousWords(context);
  await deleteUnlinkedImportedWords(context, previousWordIds);
  return collectionId;
}

function importFile(context: StoreContext, request: ImportRequest): Promise<Collection> {
  const { destination } = request;
  return context.audioFiles.runExclusively(async clips => {
    const { changedRows, links } = await prepareWords(context, clips, request);
    return context.connection.runTransaction(async transaction => {
      const linkContext = { transaction, clips, links, now: context.getCurrentTime() };
      await upsertWords(transaction, changedRows, linkContext.now);
      const collectionId =
        destination.kind === 'catalogue'
          ? await linkCatalogueWords(linkContext, destination.entry)
          : await linkFileWords(linkContext, request);
      const [collection] = await queryCollections(transaction, 'id = ?', [collectionId]);
      if (!collection) {
        throw new Error(`Collection "${collectionId}" does not exist`);
      }
      return collection;
    });
  });
}

export function createImportRepository(context: StoreContext): ImportRepository {
  return {
    async countDuplicateWords(file) {
      const duplicates = await findDuplicateWords(context.connection, file);
      return new Set(duplicates.map(toWordKey)).size;
    },
    importFile: (file, destination, onProgress) =>
      importFile(context, { file, destination, onProgress }),
  };
}
