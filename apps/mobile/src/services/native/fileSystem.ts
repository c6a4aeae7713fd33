import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../types';

/** The only encoding that the library passes through without converting it in JavaScript. */
const ENCODING = 'base64';

export const fileSystem: FileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  hasFile: path => exists(path),
  getFileSize: async path => (await stat(path)).size,
  listFileNames: directory => readdir(directory),
  createDirectory: directory => mkdir(directory),
  async removePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  copyFile: (sourcePath, destinationPath) => copyFile(sourcePath, destinationPath),
  async readBase64(path, range) {
    if (!range) {
      return readFile(path, ENCODING);
    }
    // iOS treats length 0 as the remainder of the file.
    return range.length === 0 ? '' : read(path, range.length, range.position, ENCODING);
  },
  writeBase64: (path, base64) => writeFile(path, base64, ENCODING),
  appendBase64: (path, base64) => appendFile(path, base64, ENCODING),
};
