import uniq from 'lodash/uniq';
import { findCharacterByGlyph } from '../../data/characters';
import { describeDifference } from '../../data/confusables';
import type { Stroke } from '../../data/strokes/types';
import type { DrawingFault, DrawingGrade, DrawingTip } from '../handwriting/types';
import { toDisplayGlyph } from './items';

export interface GradedGlyph {
  glyph: string;
  strokes: Stroke[];
  grade: DrawingGrade;
}

const MAXIMUM_LISTED_GLYPHS = 2;

const TIP_MESSAGES: Record<DrawingTip, string> = {
  reversedDirection: 'Tip: write it in the other direction, from the numbered dot.',
  wrongStart: 'Tip: start at the numbered dot.',
  wrongLoopDirection: 'Tip: circle the head the other way.',
  tooManyStrokes: 'Tip: lift your finger less often. Each dot starts one stroke.',
};

function describeOtherCharacter(glyph: string, otherGlyph: string): string {
  const [expected, other] = [glyph, otherGlyph].map(
    text => findCharacterByGlyph(text)?.glyph ?? toDisplayGlyph(text),
  );
  const difference = describeDifference(expected, other);
  return difference
    ? `That is closer to ${other}. ${difference}`
    : `That is closer to ${other} than to ${expected}.`;
}

function describeFault(glyph: string, fault: DrawingFault): string {
  switch (fault.kind) {
    case 'otherCharacter':
      return describeOtherCharacter(glyph, fault.glyph);
    case 'mirrored':
      return 'That is a mirror image. It faces the other way.';
    case 'unfinished':
      return 'It isn’t finished. The dotted part is missing.';
    case 'scribble':
      return 'There is too much ink to read. Follow the green shape.';
    case 'offShape':
      return 'That is too far from the shape. Compare it with the green one.';
  }
}

/** Returns the cause of a miss, else the first tip, else null. */
export function describeGrade({ glyph, grade: { fault, tips } }: GradedGlyph): string | null {
  if (fault) {
    return describeFault(glyph, fault);
  }
  // A reversed stroke also starts in the wrong position, but its direction is the cause.
  const tip = tips.includes('reversedDirection') ? 'reversedDirection' : tips.at(0);
  return tip ? TIP_MESSAGES[tip] : null;
}

/** The glyph to review first: the first miss, else the first with a tip, else the last. */
export function findInitialReviewIndex(gradedGlyphs: GradedGlyph[]): number {
  const missIndex = gradedGlyphs.findIndex(({ grade }) => !grade.isCorrect);
  const tipIndex = gradedGlyphs.findIndex(({ grade }) => grade.tips.length > 0);
  return [missIndex, tipIndex].find(index => index >= 0) ?? gradedGlyphs.length - 1;
}

/** The title for a word whose average passed. */
export function describePass(gradedGlyphs: GradedGlyph[]): string {
  const missedGlyphs = gradedGlyphs
    .filter(({ grade }) => !grade.isCorrect)
    .map(({ glyph }) => toDisplayGlyph(glyph));
  return missedGlyphs.length === 0
    ? 'Correct'
    : `Correct, but check ${uniq(missedGlyphs).slice(0, MAXIMUM_LISTED_GLYPHS).join(' ')}`;
}
