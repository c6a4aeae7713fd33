import { createMemoryFileSystem } from '../../dev/services/memoryFileSystem';
import { createTextWriter, readTextFile, writeTextFile } from './textFiles';

const PATH = '/cache/text';
const CHUNK_LENGTH = 256 * 1024;

afterEach(() => jest.restoreAllMocks());

function readBytes(bytes: Uint8Array): Promise<string> {
  return readTextFile(createMemoryFileSystem(new Map([[PATH, bytes]])), PATH);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'reads multi-byte characters that start %i bytes before a chunk boundary',
  async byteCount => {
    const paddingLength = CHUNK_LENGTH - byteCount;
    const text = await readBytes(Buffer.from(`${'a'.repeat(paddingLength)}🐈กé`));
    expect(text.slice(paddingLength)).toBe('🐈กé');
  },
);

test('reads a UTF-16 surrogate pair that spans a chunk boundary', async () => {
  const paddingLength = CHUNK_LENGTH / 2 - 1;
  const text = await readBytes(Buffer.from(`${'\uFEFF'.padEnd(paddingLength)}🐈ก`, 'utf16le'));
  expect(text.slice(paddingLength)).toBe('🐈ก');
});

test('rejects a file that ends inside a character', async () => {
  await expect(readBytes(Buffer.from('แมว').subarray(0, 8))).rejects.toThrow(URIError);
});

test('writes a surrogate pair that spans a chunk boundary', async () => {
  const files = new Map<string, Uint8Array>();
  const paddingLength = CHUNK_LENGTH - 1;
  await writeTextFile(createMemoryFileSystem(files), PATH, `${'a'.repeat(paddingLength)}🐈ก`);
  expect(Buffer.from(files.get(PATH)!.subarray(paddingLength)).toString()).toBe('🐈ก');
});

test('lets timers run while it writes a long text', async () => {
  const fileSystem = createMemoryFileSystem();
  let elapsedMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => elapsedMs);
  jest.spyOn(fileSystem, 'appendBase64').mockImplementation(async () => {
    elapsedMs += 100;
  });
  const timerTime = new Promise(resolve => setTimeout(() => resolve(elapsedMs), 0));
  await writeTextFile(fileSystem, PATH, 'a'.repeat(3 * CHUNK_LENGTH));
  expect([await timerTime, elapsedMs]).toEqual([100, 300]);
});

test('writes UTF-8 across several chunks', async () => {
  const files = new Map<string, Uint8Array>();
  const writer = await createTextWriter(createMemoryFileSystem(files), PATH);
  const parts = ['ก'.repeat(100_000), '%41 %u0041 + # 🐈'];
  for (const part of parts) {
    await writer.writeText(part);
  }
  await writer.flushBuffer();
  expect(Buffer.from(files.get(PATH)!).toString()).toBe(parts.join(''));
});
