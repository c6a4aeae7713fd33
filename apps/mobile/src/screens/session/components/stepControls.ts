import type { Answer } from '../../../domain/practice/answers';

export interface StepControls {
  /** Null until the learner answers. */
  answer: Answer | null;
  onAnswer: (answer: Answer) => void;
  onNext: () => void;
}
