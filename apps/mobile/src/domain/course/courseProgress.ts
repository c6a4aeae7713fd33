import { CHARACTERS } from '../../data/characters';
import { LESSONS } from '../../data/course';
import type { Lesson } from '../../data/course/types';
import { isMastered } from '../progress/mastery';
import { listReadableWordIndices } from './readableWords';

/** A character counts as known once it is mastered or excluded. */
export function getKnownCharacterIds(
  masteryById: Record<string, number>,
  excludedIds: string[],
): Set<string> {
  return new Set([
    ...excludedIds,
    ...Object.keys(masteryById).filter(id => isMastered(masteryById[id])),
  ]);
}

export function listEarlierGlyphs(lesson: Lesson): string[] {
  return LESSONS.slice(0, LESSONS.indexOf(lesson)).flatMap(({ glyphs }) => glyphs);
}

export function getLessonNumber(lesson: Lesson): number {
  return LESSONS.indexOf(lesson) + 1;
}

/** Continues after the furthest completed lesson, then returns to any that were skipped. */
export function findNextLesson(completedIds: string[]): Lesson | undefined {
  const furthestIndex = LESSONS.findLastIndex(({ id }) => completedIds.includes(id));
  return LESSONS[furthestIndex + 1] ?? LESSONS.find(({ id }) => !completedIds.includes(id));
}

function countReadableWords(glyphs: string[]): number {
  const characters = CHARACTERS.filter(({ glyph }) => glyphs.includes(glyph));
  return listReadableWordIndices(new Set(characters.map(({ id }) => id))).length;
}

/** Counts the common words that need `lesson` and no later one. */
export function countNewlyReadableWords(lesson: Lesson): number {
  const earlierGlyphs = listEarlierGlyphs(lesson);
  return (
    countReadableWords([...earlierGlyphs, ...lesson.glyphs]) - countReadableWords(earlierGlyphs)
  );
}

export function describeLesson(lesson: Lesson): string {
  return `Lesson ${getLessonNumber(lesson)} · ${lesson.title}`;
}

export function describeCourseProgress(completedIds: string[]): string {
  return `${completedIds.length} of ${LESSONS.length} lessons done`;
}
