import { commonWordList, type CommonWordList } from '../data/commonWordList';
import type { Services } from '../services/types';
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

  // Android 12 and earlier give SQLite no temporary directory, so a statement whose journal or sort
  // spills to a file fails there. Installing the common words is one.
  await connection.execute('PRAGMA temp_store = MEMORY');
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
