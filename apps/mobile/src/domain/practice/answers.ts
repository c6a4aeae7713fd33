import meanBy from 'lodash/meanBy';
import { findCharacterByGlyph } from '../../data/characters';
import { PASSING_SCORES } from '../handwriting/gradeDrawing';
import type { DrawingGrade, Strictness } from '../handwriting/types';
import { toDisplayGlyph, type Item } from './items';
import type { Choice } from './steps';

export interface Answer {
  isCorrect: boolean;
  score: number;
  /** What a wrong answer was taken for. `itemId` is null if that has no mastery, such as a tone. */
  mistakenFor: { itemId: string | null; label: string } | null;
}

export function toChoiceAnswer({ isCorrect, item, label }: Choice): Answer {
  if (isCorrect) {
    return { isCorrect, score: 1, mistakenFor: null };
  }
  return {
    isCorrect,
    score: 0,
    mistakenFor: {
      itemId: item?.itemId ?? null,
      label: item?.itemType === 'character' ? item.thai : label,
    },
  };
}

/** `grades` has one entry for each glyph of `item`. */
export function toDrawingAnswer(
  item: Item,
  grades: DrawingGrade[],
  strictness: Strictness,
): Answer {
  const score = meanBy(grades, grade => grade.score);
  const { fault } = grades[0];
  const mistakenFor =
    item.itemType !== 'word' && fault?.kind === 'otherCharacter'
      ? {
          itemId: findCharacterByGlyph(fault.glyph)?.id ?? null,
          label: toDisplayGlyph(fault.glyph),
        }
      : null;
  return { isCorrect: score >= PASSING_SCORES[strictness], score, mistakenFor };
}
