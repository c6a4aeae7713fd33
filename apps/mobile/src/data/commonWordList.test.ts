import { createHash } from 'node:crypto';
import { COMMON_WORD_COUNT, commonWordList } from './commonWordList';

/** After an edit to commonWords.json, increment the list's version and append its new hash. */
const CONTENT_HASHES = ['629815db34286de638315523c85f91d716f62505e168d45a7bdc8ac6bf24d435'];

test('the content changes only together with the version', async () => {
  const content = JSON.stringify(await commonWordList.loadWords());
  expect(createHash('sha256').update(content).digest('hex')).toBe(CONTENT_HASHES.at(-1));
  expect(commonWordList.version).toBe(CONTENT_HASHES.length);
});

test('COMMON_WORD_COUNT is the length of the list', async () => {
  expect(await commonWordList.loadWords()).toHaveLength(COMMON_WORD_COUNT);
});
