import { keepLocalCopy } from '@react-native-documents/picker';
import type { LocalFile } from '../types';
import { fileSystem } from './fileSystem';

/** The source's name can be null, or unsafe in a path. */
const COPY_FILE_NAME = 'import.json';

/** On iOS this moves the file at `uri`, which is always the app's own temporary copy. */
export async function copyToCache(uri: string): Promise<LocalFile> {
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(`Could not copy "${uri}" to the cache directory: ${result.copyError}`);
  }
  const path = decodeURIComponent(result.localUri.replace(/^file:\/\//, ''));
  // Each keepLocalCopy call creates its own directory.
  const directory = path.slice(0, path.lastIndexOf('/'));
  return { path, removeCopy: () => fileSystem.removePath(directory) };
}
