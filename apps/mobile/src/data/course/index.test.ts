import { analyzeWord, romanizeWord } from '@akson/thai';
import difference from 'lodash/difference';
import { CHARACTERS, findCharacterByGlyph } from '../characters';
import commonWords from '../commonWords.json';
import { getConcept, getLesson, LESSONS } from './index';

const CONCEPTS = LESSONS.flatMap(({ conceptIds }) => conceptIds).map(getConcept);

describe('LESSONS', () => {
  test('has 24 distinct ids', () => {
    expect(new Set(LESSONS.map(({ id }) => id)).size).toBe(24);
  });

  test('teaches each character and each of the five common signs once', () => {
    const expectedGlyphs = [...CHARACTERS.map(({ glyph }) => glyph), '◌ั', '◌็', '◌์', 'ๆ', 'ฯ'];

    expect(LESSONS.flatMap(({ glyphs }) => glyphs).sort()).toEqual(expectedGlyphs.sort());
  });

  test.each([
    ['glyphs', 2, 5],
    ['words', 3, 6],
    ['conceptIds', 1, 2],
  ] as const)('%s has %i to %i entries in each lesson', (field, minCount, maxCount) => {
    expect(
      LESSONS.filter(lesson => lesson[field].length < minCount || lesson[field].length > maxCount),
    ).toEqual([]);
  });

  test('uses only common words', () => {
    const lessonWords = LESSONS.flatMap(({ words }) => words);

    expect(
      difference(
        lessonWords,
        commonWords.map(({ thai }) => thai),
      ),
    ).toEqual([]);
  });

  test('keeps the lessons of a unit consecutive', () => {
    const units = LESSONS.map(({ unit }) => unit);

    expect(units.filter((unit, index) => unit !== units[index - 1])).toEqual([
      'First words',
      'Classes and tones',
      'More vowels',
      'Everyday reading',
      'Rare characters',
    ]);
  });
});

describe('getLesson', () => {
  test('returns the lesson with the id', () => {
    expect(getLesson('first-words').words).toEqual(['นา', 'ยา', 'งาน']);
  });

  test('throws for an unknown id', () => {
    expect(() => getLesson('missing')).toThrow('Unknown lesson id "missing"');
  });
});

describe('getConcept', () => {
  test('throws for an unknown id', () => {
    expect(() => getConcept('missing')).toThrow('Unknown concept id "missing"');
  });

  test('each check has 2 to 4 distinct choices and an answerIndex in range', () => {
    const invalidConcepts = CONCEPTS.filter(
      ({ check: { choices, answerIndex } }) =>
        choices.length < 2 ||
        choices.length > 4 ||
        new Set(choices).size !== choices.length ||
        choices[answerIndex] === undefined,
    );

    expect(invalidConcepts).toEqual([]);
  });

  test('the example words follow the reading rules, except those of irregular-words', () => {
    const wordExamples = CONCEPTS.flatMap(({ examples }) => examples).filter(
      ({ thai }) => !findCharacterByGlyph(thai) && !/[๐-๙]/.test(thai),
    );

    const irregularExamples = wordExamples.filter(({ thai, romanization }) => {
      const reading = analyzeWord(thai, romanization);
      return (
        reading?.basis !== 'checked' ||
        reading.syllables.some(({ irregularities }) => irregularities.length > 0)
      );
    });

    expect(irregularExamples.map(({ thai }) => thai)).toEqual(['น้ำ', 'เก้า', 'เงิน']);
  });

  const checks = CONCEPTS.map(({ check }) => check);

  test('each check explanation has under 90 characters, to fit two lines of feedback', () => {
    expect(checks.filter(({ explanation }) => explanation.length >= 90)).toEqual([]);
  });

  test.each(checks.filter(({ question }) => question === 'How is this word read?'))(
    'the answer for $thai is its romanization',
    ({ thai, choices, answerIndex }) => {
      expect(choices[answerIndex]).toBe(romanizeWord(thai!));
    },
  );

  test.each(checks.filter(({ question }) => question.startsWith('Which tone')))(
    'the answer for $thai is the tone of its last syllable',
    ({ thai, choices, answerIndex }) => {
      expect(choices[answerIndex].toLowerCase()).toBe(analyzeWord(thai!)?.syllables.at(-1)?.tone);
    },
  );
});
