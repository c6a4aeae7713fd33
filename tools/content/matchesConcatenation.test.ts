import { matchesConcatenation } from './matchesConcatenation';

const dictionary = new Map([
  ['ตา', ['dtaa']],
  ['ตาก', ['dtàak']],
  ['ลม', ['lom']],
  ['น้ำ', ['nám', 'náam']],
]);

describe('matchesConcatenation', () => {
  it('accepts any variant of each word', () => {
    expect(matchesConcatenation('น้ำตา', 'náam-dtaa', dictionary)).toBe(true);
  });

  it('tries a longer word when a shorter prefix does not match', () => {
    expect(matchesConcatenation('ตากลม', 'dtàak lom', dictionary)).toBe(true);
  });

  it.each([
    ['a wrong tone', 'น้ำตา', 'nám-dtàa'],
    ['a wrong vowel length', 'น้ำตา', 'nám-dta'],
    ['a missing syllable', 'น้ำตา', 'nám'],
    ['an extra syllable', 'น้ำตา', 'nám-dtaa-lom'],
    ['an unlisted word', 'น้ำชา', 'nám-chaa'],
  ])('rejects %s', (_, thai, romanization) => {
    expect(matchesConcatenation(thai, romanization, dictionary)).toBe(false);
  });
});
