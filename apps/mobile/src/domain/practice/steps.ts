import type { Tone } from '@akson/thai';
import type { Concept } from '../../data/course/types';
import type { DrawingMode } from '../handwriting/types';
import type { ExerciseType } from '../progress/types';
import type { CharacterItem, Item, SignItem, StudyItem } from './items';

export interface Choice {
  label: string;
  isCorrect: boolean;
  caption?: string;
  /** The character or word that the choice stands for. */
  item?: StudyItem;
  tone?: Tone;
}

export interface ChoiceQuestion {
  kind: 'choice';
  exerciseType: Exclude<ExerciseType, DrawingMode>;
  item: StudyItem;
  choices: Choice[];
  /** True if the choices are romanisations, so the prompt must not show one. */
  asksPronunciation?: boolean;
}

export interface DrawingQuestion {
  kind: 'drawing';
  exerciseType: DrawingMode;
  item: Item;
  /** True if another word has the same meaning, so the prompt needs the romanisation. */
  hasSharedMeaning?: boolean;
}

export interface ConceptQuestion {
  kind: 'conceptCheck';
  concept: Concept;
  choices: Choice[];
}

export type Question = ChoiceQuestion | DrawingQuestion | ConceptQuestion;

export interface Introduction {
  kind: 'introduction';
  item: CharacterItem | SignItem;
}

interface ConceptCard {
  kind: 'concept';
  concept: Concept;
}

/** One page of a session. */
export type Step = (Question | Introduction | ConceptCard) & {
  /** True for a step that was added after a miss. It does not count towards the session's score. */
  isRetry?: boolean;
};

export function isQuestion(step: Step): step is Step & Question {
  return step.kind !== 'introduction' && step.kind !== 'concept';
}

/** Identifies what a step is about. Adjacent questions never have the same subject. */
export function getSubjectId(step: Step): string {
  return 'item' in step ? step.item.itemId : step.concept.id;
}
