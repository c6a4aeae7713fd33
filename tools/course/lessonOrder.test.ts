import difference from 'lodash/difference';
import { findCharacterByGlyph, findSign } from '../../apps/mobile/src/data/characters';
import commonWords from '../../apps/mobile/src/data/commonWords.json';
import { getConcept, LESSONS } from '../../apps/mobile/src/data/course';
import { listRequiredConceptIds } from './requiredConcepts';
import { listWordCharacters, type RomanizedWord } from './wordCharacters';

function listTaughtValues(field: 'glyphs' | 'conceptIds', lessonCount: number): string[] {
  return LESSONS.slice(0, lessonCount).flatMap(lesson => lesson[field]);
}

function listUntaughtCodePoints(text: string, taughtGlyphs: string[]): string[] {
  return difference(text.match(/[\u0E00-\u0E7F]/g), [...taughtGlyphs.join('')]);
}

function listUntaughtGlyphs(word: RomanizedWord, taughtGlyphs: string[]): string[] {
  return difference(
    listWordCharacters(word).map(({ glyph }) => glyph),
    taughtGlyphs,
  );
}

describe.each(LESSONS.map((lesson, index) => ({ ...lesson, lessonNumber: index + 1 })))(
  'lesson $lessonNumber',
  lesson => {
    const taughtGlyphs = listTaughtValues('glyphs', lesson.lessonNumber);
    const words = commonWords.filter(({ thai }) => lesson.words.includes(thai));

    test('its words use only characters and signs taught so far', () => {
      expect(words.flatMap(word => listUntaughtGlyphs(word, taughtGlyphs))).toEqual([]);
      expect(listUntaughtCodePoints(lesson.words.join(''), taughtGlyphs)).toEqual([]);
    });

    test('its words use only concepts taught so far', () => {
      const taughtConceptIds = listTaughtValues('conceptIds', lesson.lessonNumber);

      expect(difference(words.flatMap(listRequiredConceptIds), taughtConceptIds)).toEqual([]);
    });

    test('its memory aids mention only characters taught so far', () => {
      const memoryAids = lesson.glyphs.map(
        glyph => (findCharacterByGlyph(glyph) ?? findSign(glyph))?.memoryAid,
      );

      expect(listUntaughtCodePoints(memoryAids.join(''), taughtGlyphs)).toEqual([]);
    });

    test('its concepts use only characters taught so far', () => {
      // The romanization card contrasts tones, which the first lesson's characters cannot spell.
      const concepts = difference(lesson.conceptIds, ['romanization']).map(getConcept);

      expect(listUntaughtCodePoints(JSON.stringify(concepts), taughtGlyphs)).toEqual([]);
    });
  },
);

describe('the first 10 lessons cover at least half of the common words', () => {
  const taughtGlyphs = listTaughtValues('glyphs', 10);

  test('counted by whole vowel forms', () => {
    const coveredWords = commonWords.filter(
      word => listUntaughtGlyphs(word, taughtGlyphs).length === 0,
    );

    expect(coveredWords.length).toBeGreaterThanOrEqual(commonWords.length / 2);
  });

  test('counted by code points', () => {
    const coveredWords = commonWords.filter(
      ({ thai }) => listUntaughtCodePoints(thai, taughtGlyphs).length === 0,
    );

    expect(coveredWords.length).toBeGreaterThanOrEqual(commonWords.length / 2);
  });
});
