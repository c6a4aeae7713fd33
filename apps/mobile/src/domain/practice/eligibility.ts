import countBy from 'lodash/countBy';
import { hasStrokeTemplate } from '../../data/strokes';
import type { ExerciseType } from '../progress/types';
import { findToneDrillSyllable } from '../reading/readWord';
import type { CharacterItem, Item, StudyItem, WordItem } from './items';
import { KIND_LABELS } from './labels';
import { CHARACTER_KINDS } from './requests';

const MINIMUM_ITEM_COUNT = 4;

export interface Eligibility {
  items: StudyItem[];
  /** Why the session cannot start, or null if it can. */
  error: string | null;
  /** Why some items of the source were left out. */
  note: string | null;
}

export function isConsonantExercise(exerciseType: ExerciseType): boolean {
  return exerciseType === 'class' || exerciseType === 'fonts';
}

/** A word is drawn one code point at a time, without its spaces and unassigned code points. */
export function listGlyphsToDraw(item: Item): string[] {
  return item.itemType === 'word' ? [...item.thai].filter(hasStrokeTemplate) : [item.thai];
}

export function hasGlyphToDraw(item: WordItem): boolean {
  return listGlyphsToDraw(item).length > 0;
}

export function checkCharacterEligibility(
  characters: CharacterItem[],
  exerciseType: ExerciseType,
): Eligibility {
  const isDrawing = exerciseType === 'trace' || exerciseType === 'free';
  const candidates = characters.filter(
    ({ character }) => character.kind === 'consonant' || !isConsonantExercise(exerciseType),
  );
  const countByKind = countBy(candidates, ({ character }) => character.kind);
  const shortKinds = isDrawing
    ? []
    : CHARACTER_KINDS.filter(kind => countByKind[kind] < MINIMUM_ITEM_COUNT);
  const items = candidates.filter(({ character }) => !shortKinds.includes(character.kind));
  const shortCounts = shortKinds.map(kind => `${KIND_LABELS[kind]}: only ${countByKind[kind]}.`);
  return {
    items,
    error: items.length < MINIMUM_ITEM_COUNT ? 'Include at least 4 characters' : null,
    note:
      shortKinds.length > 0
        ? `Multiple choice needs 4 from a group. ${shortCounts.join(' ')}`
        : null,
  };
}

export function checkWordEligibility(words: WordItem[], exerciseType: ExerciseType): Eligibility {
  const isToneDrill = exerciseType === 'tone';
  const items = words.filter(item =>
    isToneDrill ? findToneDrillSyllable(item.word) !== null : hasGlyphToDraw(item),
  );
  return {
    items,
    error: items.length < MINIMUM_ITEM_COUNT ? 'Choose a set with at least 4 words' : null,
    note: isToneDrill
      ? `Tone uses regular one-syllable words: ${items.length} of these ${words.length}.`
      : null,
  };
}
