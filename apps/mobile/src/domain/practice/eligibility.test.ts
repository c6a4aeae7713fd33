import { buildWordItem, getCharacterItems } from '../../../test/fixtures/practiceFixtures';
import { checkCharacterEligibility, checkWordEligibility, listGlyphsToDraw } from './eligibility';

describe('checkCharacterEligibility', () => {
  test('refuses an empty selection', () => {
    expect(checkCharacterEligibility([], 'trace').error).toBe('Include at least 4 characters');
  });

  test('accepts four characters of mixed kinds for drawing', () => {
    expect(checkCharacterEligibility(getCharacterItems('ก ข ◌า ๑'), 'free').error).toBeNull();
  });

  test('names each group that is too small for multiple choice', () => {
    expect(checkCharacterEligibility(getCharacterItems('ก ข ค ๑'), 'recognise')).toEqual({
      items: [],
      error: 'Include at least 4 characters',
      note: 'Multiple choice needs 4 from a group. Consonants: only 3. Digits: only 1.',
    });
  });

  test('leaves a small group out of multiple choice', () => {
    const { items } = checkCharacterEligibility(getCharacterItems('ก ข ค ง ๑'), 'reverse');

    expect(items.map(({ thai }) => thai)).toEqual(['ก', 'ข', 'ค', 'ง']);
  });

  test.each(['class', 'fonts'] as const)('counts only consonants for %s', exerciseType => {
    expect(checkCharacterEligibility(getCharacterItems('๑ ๒ ๓ ๔'), exerciseType).items).toEqual([]);
  });
});

describe('checkWordEligibility', () => {
  const words = [
    buildWordItem('แมว', 'cat'),
    buildWordItem('หมา', 'dog'),
    buildWordItem('ตลาด', 'market'),
  ];

  test('refuses three words', () => {
    expect(checkWordEligibility(words, 'trace').error).toBe('Choose a set with at least 4 words');
  });

  test('counts only one-syllable words for the tone exercise', () => {
    expect(checkWordEligibility(words, 'tone').items.map(({ thai }) => thai)).toEqual([
      'แมว',
      'หมา',
    ]);
  });
});

test('listGlyphsToDraw keeps typing order and skips spaces and unassigned code points', () => {
  expect(listGlyphsToDraw(buildWordItem('ไก่ \u0E7Fดำ', 'black hen'))).toEqual([
    'ไ',
    'ก',
    '่',
    'ด',
    'ำ',
  ]);
});
