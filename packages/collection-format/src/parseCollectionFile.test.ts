import fc from 'fast-check';
import { InvalidCollectionFileError, parseCollectionFile } from './index';

const AUDIO = { mime: 'audio/m4a', base64: 'AAEC' };
const WORD = { thai: 'แมว', romanization: 'mɛɛo', meaning: 'cat', audio: AUDIO };
const FILE = { format: 'thai-collection', version: 1, name: 'Pets', topic: 'Home', words: [WORD] };

const buildText = (overrides: object): string => JSON.stringify({ ...FILE, ...overrides });
const buildWordText = (overrides: object): string =>
  buildText({ words: [WORD, { ...WORD, ...overrides }] });
const buildWords = (length: number): object[] =>
  Array.from({ length }, (_, index) => ({ thai: 'แมว', meaning: `cat ${index}` }));

function getReason(text: string): string | null {
  try {
    parseCollectionFile(text);
    return null;
  } catch (error) {
    if (error instanceof InvalidCollectionFileError) {
      return error.reason;
    }
    throw error;
  }
}

test.each([
  ['compact JSON', buildText({})],
  ['a byte-order mark', `\uFEFF${buildText({})}`],
  ['CRLF line ends and tabs', JSON.stringify(FILE, null, '\t').replaceAll('\n', '\r\n')],
  ['unknown keys', buildText({ id: 1, words: [{ ...WORD, id: 2, audio: { ...AUDIO, id: 3 } }] })],
  ['unnormalized text', buildText({ name: ' Pets ', words: [{ ...WORD, thai: 'เเมว\u200B' }] })],
])('accepts %s', (_, text) => {
  expect(parseCollectionFile(text)).toStrictEqual(FILE);
});

function parseAudio(overrides: object): unknown {
  const words = [{ ...WORD, audio: { ...AUDIO, ...overrides } }];
  return parseCollectionFile(buildText({ words })).words[0].audio;
}

test.each(['audio/x-m4a', 'audio/mp4', 'AUDIO/M4A', 'audio/mp4; codecs="mp4a.40.2"'])(
  'reads the type %s as audio/m4a',
  mime => {
    expect(parseAudio({ mime })).toEqual(AUDIO);
  },
);

test.each([
  ['wrapped', '+/+/\r\nAA==\n'],
  ['unpadded', '+/+/AA'],
  ['URL-safe', '-_-_AA=='],
  ['data URL', 'data:audio/x-m4a;base64,+/+/AA=='],
])('reads %s base64 as standard base64', (_, base64) => {
  expect(parseAudio({ base64 })).toEqual({ mime: 'audio/m4a', base64: '+/+/AA==' });
});

test('puts the name and the topic on one line each', () => {
  const text = buildText({ name: 'Street\r\n\r\nfood', topic: 'Daily\tlife' });
  expect(parseCollectionFile(text)).toMatchObject({ name: 'Street food', topic: 'Daily life' });
});

test.each([undefined, null, ' '])('reads an optional text of %p as null', value => {
  const text = buildText({
    topic: value,
    words: [{ thai: 'แมว', meaning: 'cat', romanization: value }],
  });
  expect(parseCollectionFile(text)).toStrictEqual({
    ...FILE,
    topic: null,
    words: [{ thai: 'แมว', romanization: null, meaning: 'cat', audio: null }],
  });
});

test('merges a repeated word without losing its audio or romanization', () => {
  const text = buildText({ words: [{ thai: 'เเมว', meaning: 'Cat' }, WORD] });
  expect(parseCollectionFile(text).words).toEqual([{ ...WORD, meaning: 'Cat' }]);
});

test.each([0, 2000])('accepts %i words', wordCount => {
  const text = buildText({ words: buildWords(wordCount) });
  expect(parseCollectionFile(text).words).toHaveLength(wordCount);
});

test.each([
  ['The file is empty', '\uFEFF \n'],
  ['The file is incomplete, damaged or not JSON', 'hello'],
  ['The file is incomplete, damaged or not JSON', buildText({}).slice(0, -9)],
  ['The file is not in the word collection format', 'null'],
  ['The file is not in the word collection format', buildText({ format: 'anki' })],
  ['The file needs a newer version of Akson', buildText({ version: 2, words: undefined })],
  ['The file has no valid version number', buildText({ version: '1' })],
  ['The file has no valid version number', buildText({ version: undefined })],
  ['The collection has no name', buildText({ name: undefined })],
  ['The collection has no name', buildText({ name: '\u200B\u202E' })],
  ['The collection has no list of words', buildText({ words: {} })],
  ['The collection has no list of words', buildText({ words: undefined })],
  ['The collection has something other than text as its topic', buildText({ topic: 3 })],
  ['A collection file can hold up to 2,000 words', buildText({ words: buildWords(2001) })],
  ['Word 2 has no Thai text or meaning', buildText({ words: [WORD, null] })],
  ['Word 2 has no meaning', buildWordText({ meaning: undefined })],
  ['Word 2 has no meaning', buildWordText({ meaning: ' \u200B' })],
  ['Word 2 has something other than text as its meaning', buildWordText({ meaning: 7 })],
  ['Word 2 is not written in Thai script only', buildWordText({ thai: 'maeo' })],
  ['Word 2 has Thai text longer than 60 characters', buildWordText({ thai: 'ก'.repeat(61) })],
  ['Word 2 has audio that is not M4A', buildWordText({ audio: { ...AUDIO, mime: 'audio/ogg' } })],
  ['Word 2 has damaged audio', buildWordText({ audio: { ...AUDIO, base64: 'AA!C' } })],
  ['Word 2 has damaged audio', buildWordText({ audio: { ...AUDIO, base64: 'AAECA' } })],
  ['Word 2 has damaged audio', buildWordText({ audio: { ...AUDIO, base64: '' } })],
  ['Word 2 has damaged audio', buildWordText({ audio: '../clip.m4a' })],
])('refuses with "%s" (%#)', (expectedReason, text) => {
  expect(getReason(text)).toBe(expectedReason);
});

test('refuses text over 50 MB before parsing it', () => {
  expect(getReason('x'.repeat(52_428_801))).toBe('A collection file can be up to 50 MB');
});

test('names the cause in the error message', () => {
  expect(() => parseCollectionFile(buildWordText({ meaning: '' }))).toThrow(
    'Not a valid collection file: Word 2 has no meaning',
  );
});

test('any JSON value in any field is accepted or refused with a complete reason', () => {
  const key = fc.constantFrom(...Object.keys({ ...FILE, ...WORD, ...AUDIO }));
  fc.assert(
    fc.property(key, fc.jsonValue(), (name, value) => {
      const field = { [name]: value };
      const audio = { ...AUDIO, ...field };
      for (const text of [buildText(field), buildWordText(field), buildWordText({ audio })]) {
        expect(getReason(text) ?? '').not.toContain('undefined');
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
