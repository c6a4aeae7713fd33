import { commonWordList, type CommonWordList } from '../data/commonWordList';
import type { Services, SqlConnection } from '../services/types';
import { createCatalogueRepository } from './collections/catalogueRepository';
import { createCollectionRepository } from './collections/collectionRepository';
import { createAudioFiles } from './files/audioFiles';
import { createFileRepository } from './files/fileRepository';
import { createImportRepository } from './imports/importRepository';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { abandonActiveSessions, createPracticeRepository } from './progress/practiceRepository';
import { createProgressRepository } from './progress/progressRepository';
import type { Repository } from './types';
import { installCommonWords } from './words/installCommonWords';
import { createWordReader } from './words/wordReader';
import { createWordWriter } from './words/wordWriter';

/** Holds 20,000 words with their indexes. SQLite allocates only what it uses. */
const PAGE_CACHE_KIB = 16 * 1024;

async function configureConnection(connection: SqlConnection): Promise<void> {
  // Android 12 and earlier give SQLite no temporary directory, so a statement whose journal or sort
  // spills to a file fails there. Installing the common words is one.
  await connection.execute('PRAGMA temp_store = MEMORY');
  await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
}

/**
 * Call once per launch, and again only to retry after a rejection, which deletes nothing.
 * Rejects with `NewerDatabaseError` if a later release wrote the database.
 */
export async function openRepository(
  services: Pick<Services, 'sqlDriver' | 'fileSystem' | 'getCurrentTime'>,
  wordList: CommonWordList = commonWordList,
): Promise<Repository> {
  const { sqlDriver, fileSystem, getCurrentTime } = services;
  const connection = await sqlDriver.openConnection();
  const audioFiles = createAudioFiles(fileSystem, connection);
  const context = { connection, audioFiles, getCurrentTime };

  await configureConnection(connection);
  await migrateDatabase(connection, MIGRATIONS);
  await abandonActiveSessions(context);
  await installCommonWords(context, wordList);

  return {
    words: { ...createWordReader(context), ...createWordWriter(context) },
    collections: createCollectionRepository(context),
    practice: createPracticeRepository(context),
    progress: createProgressRepository(context),
    catalogue: createCatalogueRepository(context),
    imports: createImportRepository(context),
    files: createFileRepository(context, fileSystem),
  };
}
