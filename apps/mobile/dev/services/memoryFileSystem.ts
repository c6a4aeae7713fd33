import type { FileSystem } from '../../src/services/types';

const DOCUMENTS_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';
/** Keeps String.fromCharCode below the engines' argument limit. */
const ENCODING_CHUNK_BYTES = 8192;

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_BYTES) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + ENCODING_CHUNK_BYTES));
  }
  return btoa(binary);
}

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

function getParentDirectory(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/**
 * A file system over `files`, keyed by absolute path. Like a phone's, it rejects a write into a
 * missing directory and a copy onto an existing file. `onChange` receives each written or removed
 * file's path.
 */
export function createMemoryFileSystem(
  files = new Map<string, Uint8Array>(),
  onChange?: (path: string) => void,
): FileSystem {
  const directories = new Set([DOCUMENTS_DIRECTORY, CACHE_DIRECTORY]);

  function listDescendants(directory: string): string[] {
    return [...directories, ...files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  function assertDirectoryExists(directory: string): void {
    if (!directories.has(directory) && listDescendants(directory).length === 0) {
      throw new Error(`ENOENT: no such directory: ${directory}`);
    }
  }

  function readBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    assertDirectoryExists(getParentDirectory(path));
    files.set(path, bytes);
    onChange?.(path);
  }

  return {
    documentsDirectory: DOCUMENTS_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    hasFile: async path => files.has(path),
    getFileSize: async path => readBytes(path).length,
    async listFileNames(directory) {
      assertDirectoryExists(directory);
      const relativePaths = listDescendants(directory).map(path =>
        path.slice(directory.length + 1),
      );
      return [...new Set(relativePaths.map(path => path.split('/')[0]))];
    },
    async createDirectory(directory) {
      for (let path = directory; path !== ''; path = getParentDirectory(path)) {
        directories.add(path);
      }
    },
    async removePath(rootPath) {
      for (const path of files.has(rootPath)
        ? [rootPath]
        : [rootPath, ...listDescendants(rootPath)]) {
        directories.delete(path);
        if (files.delete(path)) {
          onChange?.(path);
        }
      }
    },
    async copyFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: file exists: ${destinationPath}`);
      }
      writeBytes(destinationPath, readBytes(sourcePath));
    },
    async readBase64(path, range) {
      const bytes = readBytes(path);
      return encodeBase64(
        range ? bytes.subarray(range.position, range.position + range.length) : bytes,
      );
    },
    writeBase64: async (path, base64) => writeBytes(path, decodeBase64(base64)),
    async appendBase64(path, base64) {
      writeBytes(path, concatenateBytes(files.get(path) ?? new Uint8Array(), decodeBase64(base64)));
    },
  };
}
