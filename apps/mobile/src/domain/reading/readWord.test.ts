import { buildWord } from '../../../test/fixtures/practiceFixtures';
import { findToneDrillSyllable, readWord } from './readWord';

test('a built-in word has a checked reading, with its irregularities', () => {
  expect(readWord(buildWord('น้ำ', { source: 'builtin', romanization: 'náam' }))).toMatchObject({
    basis: 'checked',
    syllables: [{ irregularities: ['vowelLength'] }],
  });
});

test('an own word is labelled as read from its spelling, even with a fitting romanisation', () => {
  expect(readWord(buildWord('ม้า', { romanization: 'máa' }))?.basis).toBe('spelling');
});

test('a romanisation typed without its accent does not change the tone', () => {
  expect(readWord(buildWord('ม้า', { romanization: 'maa' }))?.syllables[0].tone).toBe('high');
});

test('a word with an irregular tone is not used for the tone exercise', () => {
  expect(
    findToneDrillSyllable(buildWord('ไหม', { source: 'builtin', romanization: 'mái' })),
  ).toBeNull();
});

test('an own word whose romanisation changes the vowel length is not used for the tone exercise', () => {
  expect(findToneDrillSyllable(buildWord('แชท', { romanization: 'chɛ́t' }))).toBeNull();
});
