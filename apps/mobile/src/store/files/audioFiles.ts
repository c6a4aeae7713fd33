import compact from 'lodash/compact';
import once from 'lodash/once';
import { createUuid } from '../../lib/createUuid';
import { createSerialQueue } from '../../lib/serialQueue';
import type { FileSystem, SqlConnection } from '../../services/types';

const AUDIO_DIRECTORY_NAME = 'audio';

/** A clip path is relative to the documents directory, whose location changes between iOS builds. */
export interface ClipWriter {
  /** Resolves with the new clip's path. */
  writeClip(base64: string): Promise<string>;
  /** Resolves with the new clip's path. */
  copyClip(absoluteSourcePath: string): Promise<string>;
  /** Marks clips for removal, which happens afterwards and only if no word refers to them. */
  releaseClips(clipPaths: (string | null)[]): void;
}

export interface AudioFiles {
  toAbsolutePath(clipPath: string): string;
  listClipPaths(): Promise<string[]>;
  /**
   * Runs operations that change words or clips one at a time. Whether `operation` resolves or
   * rejects, the clips that it wrote or released are then removed unless a word refers to them.
   */
  runExclusively<Result>(operation: (clips: ClipWriter) => Promise<Result>): Promise<Result>;
}

export function createAudioFiles(fileSystem: FileSystem, connection: SqlConnection): AudioFiles {
  const enqueue = createSerialQueue();
  const toAbsolutePath = (path: string): string => `${fileSystem.documentsDirectory}/${path}`;
  const audioDirectory = toAbsolutePath(AUDIO_DIRECTORY_NAME);

  function createClipWriter(affectedPaths: string[]): ClipWriter {
    const createDirectoryOnce = once(() => fileSystem.createDirectory(audioDirectory));
    async function createClip(writeFile: (path: string) => Promise<void>): Promise<string> {
      await createDirectoryOnce();
      const clipPath = `${AUDIO_DIRECTORY_NAME}/${createUuid()}.m4a`;
      affectedPaths.push(clipPath);
      await writeFile(toAbsolutePath(clipPath));
      return clipPath;
    }
    return {
      writeClip: base64 => createClip(path => fileSystem.writeBase64(path, base64)),
      copyClip: sourcePath => createClip(path => fileSystem.copyFile(sourcePath, path)),
      releaseClips: clipPaths => compact(clipPaths).forEach(path => affectedPaths.push(path)),
    };
  }

  async function removeUnreferencedClips(clipPaths: string[]): Promise<void> {
    const unreferencedClips = await connection.execute<{ clipPath: string }>(
      `SELECT value AS clipPath FROM json_each(?)
       WHERE NOT EXISTS (SELECT 1 FROM words WHERE audio_path = value)`,
      [JSON.stringify(clipPaths)],
    );
    for (const { clipPath } of unreferencedClips) {
      await fileSystem.removePath(toAbsolutePath(clipPath));
    }
  }

  return {
    toAbsolutePath,
    async listClipPaths() {
      await fileSystem.createDirectory(audioDirectory);
      const fileNames = await fileSystem.listFileNames(audioDirectory);
      return fileNames.map(fileName => `${AUDIO_DIRECTORY_NAME}/${fileName}`);
    },
    runExclusively: operation =>
      enqueue(async () => {
        const affectedPaths: string[] = [];
        try {
          return await operation(createClipWriter(affectedPaths));
        } finally {
          // A failure here must not mask the outcome of `operation`. The next launch retries.
          await removeUnreferencedClips(affectedPaths).catch(() => undefined);
        }
      }),
  };
}
