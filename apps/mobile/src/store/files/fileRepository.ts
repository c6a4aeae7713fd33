import { createUuid } from '../../lib/createUuid';
import type { FileSystem } from '../../services/types';
import type { StoreContext } from '../storeContext';
import type { FileRepository } from '../types';

export function createFileRepository(
  { connection, audioFiles }: StoreContext,
  fileSystem: FileSystem,
): FileRepository {
  // Each launch has its own directory, so the clean-up cannot remove a recording in progress or
  // an export that another app is still reading.
  const temporaryDirectory = `${fileSystem.cacheDirectory}/temporary`;
  const launchId = createUuid();

  async function createTemporaryPath(fileName: string): Promise<string> {
    const directory = `${temporaryDirectory}/${launchId}/${createUuid()}`;
    await fileSystem.createDirectory(directory);
    return `${directory}/${fileName}`;
  }

  async function removeEarlierTemporaryFiles(): Promise<void> {
    await fileSystem.createDirectory(temporaryDirectory);
    const launchIds = await fileSystem.listFileNames(temporaryDirectory);
    for (const earlierLaunchId of launchIds.filter(id => id !== launchId)) {
      await fileSystem.removePath(`${temporaryDirectory}/${earlierLaunchId}`);
    }
  }

  return {
    createTemporaryPath,
    createRecordingPath: () => createTemporaryPath('recording.m4a'),

    async removeUnusedFiles() {
      await audioFiles.runExclusively(async clips => {
        clips.releaseClips(await audioFiles.listClipPaths());
      });
      await removeEarlierTemporaryFiles();
    },

    clearMissingAudio: () =>
      audioFiles.runExclusively(async () => {
        const changedWords = await connection.execute(
          `UPDATE words SET audio_path = NULL, audio_source = NULL
           WHERE audio_path IS NOT NULL AND audio_path NOT IN (SELECT value FROM json_each(?))
           RETURNING id`,
          [JSON.stringify(await audioFiles.listClipPaths())],
        );
        return changedWords.length;
      }),
  };
}
