import { fileSystem } from './fileSystem';

const mockFiles = new Map<string, Buffer>();

// Like the library, this defaults to UTF-8. Length 0 reads the remainder, as on iOS.
jest.mock('@dr.pogodin/react-native-fs', () => {
  function readBytes(path: string) {
    if (!mockFiles.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return mockFiles.get(path)!;
  }
  return {
    exists: async (path: string) => mockFiles.has(path),
    stat: async (path: string) => ({ size: readBytes(path).length }),
    unlink: async (path: string) => readBytes(path) && mockFiles.delete(path),
    readFile: async (path: string, encoding?: BufferEncoding) => readBytes(path).toString(encoding),
    read: async (path: string, length: number, position: number, encoding?: BufferEncoding) =>
      readBytes(path).toString(encoding, position, length ? position + length : undefined),
    writeFile: async (path: string, content: string, encoding?: BufferEncoding) =>
      mockFiles.set(path, Buffer.from(content, encoding)),
    appendFile: async (path: string, content: string, encoding?: BufferEncoding) =>
      mockFiles.set(path, Buffer.concat([readBytes(path), Buffer.from(content, encoding)])),
  };
});

const PATH = '/documents/clip.m4a';

beforeEach(() => {
  mockFiles.set(PATH, Buffer.from([0, 1, 2, 253, 254, 255]));
});

test('reads a whole file as base64', async () => {
  expect(await fileSystem.readBase64(PATH)).toBe('AAEC/f7/');
});

test('reads a byte range', async () => {
  expect(await fileSystem.readBase64(PATH, { position: 1, length: 3 })).toBe('AQL9');
});

test('reads nothing for a range of length 0', async () => {
  expect(await fileSystem.readBase64(PATH, { position: 1, length: 0 })).toBe('');
});

test('writes and appends the decoded bytes', async () => {
  await fileSystem.writeBase64(PATH, '/w==');
  await fileSystem.appendBase64(PATH, 'AAE=');

  expect([...mockFiles.get(PATH)!]).toEqual([255, 0, 1]);
});

test('returns the file size in bytes', async () => {
  expect(await fileSystem.getFileSize(PATH)).toBe(6);
});

test('removes an existing file', async () => {
  await fileSystem.removePath(PATH);

  expect(await fileSystem.hasFile(PATH)).toBe(false);
});

test('resolves when the path to remove is missing', async () => {
  await expect(fileSystem.removePath('/documents/missing.m4a')).resolves.toBeUndefined();
});
