import lessons from '../lessons.json';
import { CONSONANT_CONCEPTS } from './concepts/consonantConcepts';
import { GENERAL_CONCEPTS } from './concepts/generalConcepts';
import { TONE_CONCEPTS } from './concepts/toneConcepts';
import { VOWEL_CONCEPTS } from './concepts/vowelConcepts';
import type { Concept, Lesson } from './types';

/** In teaching order. */
export const LESSONS: Lesson[] = lessons;

const CONCEPTS = [...GENERAL_CONCEPTS, ...CONSONANT_CONCEPTS, ...VOWEL_CONCEPTS, ...TONE_CONCEPTS];

export function getLesson(id: string): Lesson {
  const lesson = LESSONS.find(candidate => candidate.id === id);
  if (!lesson) {
    throw new Error(`Unknown lesson id "${id}"`);
  }
  return lesson;
}

export function getConcept(id: string): Concept {
  const concept = CONCEPTS.find(candidate => candidate.id === id);
  if (!concept) {
    throw new Error(`Unknown concept id "${id}"`);
  }
  return concept;
}
