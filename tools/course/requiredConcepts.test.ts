import { listRequiredConceptIds } from './requiredConcepts';

test.each([
  ['นา', 'naa', []],
  ['แมว', 'mɛɛo', ['leading-vowels', 'glide-finals']],
  ['ม้า', 'máa', ['tone-marks', 'low-class-tone-marks']],
  ['หมา', 'mǎa', ['classes', 'leading-ho']],
  [
    'ตลาด',
    'dtà-làat',
    ['vowel-length', 'final-sounds', 'live-and-dead', 'unwritten-a', 'carried-class'],
  ],
])('%s (%s) requires the concepts %j', (thai, romanization, expectedIds) => {
  expect(listRequiredConceptIds({ thai, romanization })).toEqual(expectedIds);
});
