import { createMemoryFileSystem } from '../../dev/services/memoryFileSystem';
import { createTextWriter, readTextFile } from './textFiles';

const PATH = '/cache/text';
const CHUNK_LENGTH = 256 * 1024;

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

test('rejects a file that ends inside a character', async () => {
  await expect(readBytes(Buffer.from('แมว').subarray(0, 8))).rejects.toThrow(URIError);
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
