import type { FileSystem } from '../services/types';

/** Never rejects, so it cannot mask the transfer's outcome. The next launch removes what remains. */
export function discardTemporaryFile(fileSystem: FileSystem, path: string): Promise<void> {
  return fileSystem.removePath(path).catch(() => undefined);
}
