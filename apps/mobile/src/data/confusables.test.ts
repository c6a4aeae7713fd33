import { CHARACTERS } from './characters';
import { CONFUSABLE_GROUPS, describeDifference, listLookAlikes } from './confusables';

const ORDERED_PAIRS = CONFUSABLE_GROUPS.flatMap(group =>
  group.flatMap(glyph =>
    group.filter(otherGlyph => otherGlyph !== glyph).map(otherGlyph => [glyph, otherGlyph]),
  ),
);

test('each group holds Character glyphs of one kind', () => {
  const kindByGlyph = new Map(CHARACTERS.map(({ glyph, kind }) => [glyph, kind]));

  const invalidGroups = CONFUSABLE_GROUPS.filter(group =>
    group.some(
      glyph => !kindByGlyph.has(glyph) || kindByGlyph.get(glyph) !== kindByGlyph.get(group[0]),
    ),
  );

  expect(invalidGroups).toEqual([]);
});

describe('listLookAlikes', () => {
  test('lists the most similar glyph first', () => {
    expect(listLookAlikes('ต')).toEqual(['ด', 'ฅ', 'ค', 'ศ']);
  });

  test('returns an empty array for a glyph in no group', () => {
    expect(listLookAlikes('ง')).toEqual([]);
  });

  test('yields exactly the pairs of the groups', () => {
    const actualPairs = CHARACTERS.flatMap(({ glyph }) =>
      listLookAlikes(glyph).map(otherGlyph => [glyph, otherGlyph]),
    );

    expect(actualPairs.sort()).toEqual([...ORDERED_PAIRS].sort());
  });
});

describe('describeDifference', () => {
  test('describes the expected glyph', () => {
    expect(describeDifference('ถ', 'ภ')).toBe('The head of ถ sits inside the letter, not outside.');
    expect(describeDifference('ภ', 'ถ')).toBe('The head of ภ sits outside the letter, not inside.');
  });

  test.each([
    ['ก', 'ง'],
    ['ง', 'ก'],
    ['ก', 'ก'],
  ])('returns null for %s and %s', (expectedGlyph, otherGlyph) => {
    expect(describeDifference(expectedGlyph, otherGlyph)).toBeNull();
  });

  test('names the expected glyph in under 80 characters for every ordered pair', () => {
    const invalidPairs = ORDERED_PAIRS.filter(([expectedGlyph, otherGlyph]) => {
      const sentence = describeDifference(expectedGlyph, otherGlyph);
      return !sentence?.includes(expectedGlyph) || sentence.length >= 80;
    });

    expect(invalidPairs).toEqual([]);
  });
});
