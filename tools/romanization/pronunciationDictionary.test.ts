import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isSamePronunciation, readPronunciationDictionary } from './pronunciationDictionary';

const directory = mkdtempSync(path.join(tmpdir(), 'pronunciations-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readDictionaryText(text: string): Map<string, string[]> {
  const filePath = path.join(directory, 'pronunciations.tsv');
  writeFileSync(filePath, text);
  return readPronunciationDictionary(filePath);
}

describe('readPronunciationDictionary', () => {
  test.each([
    ['kaː˧.kʰaː˩˩˦', 'gaa-kǎa'],
    ['t͡ɕɤː˧.t͡ɕʰɯa̯k̚˥˩', 'jəə-chʉ̂ʉak'],
    ['tua̯j˧.pliw˦˥', 'dtuai-bplíu'],
    ['ʔia̯ʔ˨˩.ŋɔːŋ˧', 'ìa-ngɔɔng'],
  ])('converts %s to %s', (ipa, expected) => {
    expect(readDictionaryText(`thai\tipa\nก\t${ipa}\n`).get('ก')).toEqual([expected]);
  });

  test('collects the distinct variants of a word', () => {
    const dictionary = readDictionaryText('thai\tipa\r\nก\tka˨˩\r\nก\tkaʔ˨˩\r\nก\tkaː˧\r\n');
    expect(dictionary.get('ก')).toEqual(['gà', 'gaa']);
  });

  test('rejects a file with other columns', () => {
    expect(() => readDictionaryText('thai\tcount\nก\t1\n')).toThrow('columns thai, ipa');
  });

  test('rejects a syllable without a tone', () => {
    expect(() => readDictionaryText('thai\tipa\nก\tkaː\n')).toThrow('"kaː" is not a Thai syllable');
  });
});

test.each([
  ['mâi pèt', 'mâi-pèt', true],
  ['na\u0301am', 'náam', true],
  ['náam', 'nám', false],
  ['kâao', 'kàao', false],
])('isSamePronunciation(%s, %s) is %s', (first, second, expected) => {
  expect(isSamePronunciation(first, second)).toBe(expected);
});
