import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { getConcept, LESSONS } from '.';
import { findCharacterByGlyph } from '../characters';
import type { Concept } from './types';

const THAI_BLOCK_START = 0x0e00;

export function listCourseExamples(): Concept['examples'] {
  return LESSONS.flatMap(lesson => lesson.conceptIds).flatMap(id => getConcept(id).examples);
}

/** The words of the lessons and their cards. Each has a bundled clip. */
export const listCourseWords = once((): string[] => {
  const texts = [
    ...LESSONS.flatMap(lesson => lesson.words),
    ...listCourseExamples().map(({ thai }) => thai),
  ];
  return uniq(texts).filter(thai => !findCharacterByGlyph(thai));
});

/** Android needs ASCII resource names, so each code point becomes its hexadecimal offset in the block. */
export function toCourseClipName(thai: string): string {
  const offsets = [...thai].map(codePoint =>
    (codePoint.charCodeAt(0) - THAI_BLOCK_START).toString(16).padStart(2, '0'),
  );
  return `word_${offsets.join('')}.m4a`;
}
