import { analyzeWord } from '@akson/thai';
import { explainTone, listSyllableParts } from './syllableParts';

function getLastSyllable(thai: string, romanization?: string) {
  return analyzeWord(thai, romanization)!.syllables.at(-1)!;
}

test.each([
  ['ข้าว', ['ข k', '◌้ máai-too', '◌า aa', 'ว o']],
  ['ปลา', ['ป bp', 'ล l', '◌า aa']],
  ['หมา', ['ห Silent', 'ม m', '◌า aa']],
  ['ทราบ', ['ทร s', '◌า aa', 'บ p']],
  ['ฤ', ['ฤ rʉ']],
  ['คน', ['ค k', '◌ o', 'น n']],
  ['สัตว์', ['ส s', '◌ั◌ a', 'ต t', 'ว์ Silent']],
])('%s has the parts %j', (thai, expectedParts) => {
  expect(
    listSyllableParts(getLastSyllable(thai)).map(({ glyph, sound }) => `${glyph} ${sound}`),
  ).toEqual(expectedParts);
});

test('a changed vowel form opens the traditional vowel', () => {
  expect(listSyllableParts(getLastSyllable('วัน'))[1].characterId).toBe('sara_a');
});

test('explainTone names the letter whose class is carried over', () => {
  expect(explainTone(getLastSyllable('ตลาด'))).toEqual([
    'Mid class + dead ending, long vowel',
    'The class carries over from ต',
  ]);
});

test('explainTone says what the rule would give for an irregular tone', () => {
  expect(explainTone(getLastSyllable('ไหม', 'mái'))).toEqual([
    'High class + live ending would give a rising tone',
    'Irregular tone: learn it by heart',
  ]);
});
