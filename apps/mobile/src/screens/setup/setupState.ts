import { getCharacter } from '../../data/characters';
import { isConsonantExercise } from '../../domain/practice/eligibility';
import {
  ALL_CHARACTERS,
  type CharacterSource,
  type PracticeRequest,
  type PracticeSource,
  type WordSource,
} from '../../domain/practice/requests';
import type { ExerciseType } from '../../domain/progress/types';

export type SourceType = 'characters' | 'words';

/** Holds both sources, so that switching between them loses neither selection. */
export interface SetupState extends Pick<PracticeRequest, 'exerciseType' | 'length'> {
  sourceType: SourceType;
  characterSource: CharacterSource;
  wordSource: WordSource;
}

export function createSetupState({
  exerciseType = 'recognise',
  length = 10,
  source = ALL_CHARACTERS,
}: Partial<PracticeRequest> = {}): SetupState {
  const isCharacterSource = source.kind === 'characters';
  return {
    exerciseType,
    length,
    sourceType: isCharacterSource ? 'characters' : 'words',
    characterSource: isCharacterSource ? source : ALL_CHARACTERS,
    wordSource: isCharacterSource ? { kind: 'commonWords', bandIndex: 0 } : source,
  };
}

/** Returns null if the exercise works on both types. */
export function getRequiredSourceType(exerciseType: ExerciseType): SourceType | null {
  if (exerciseType === 'tone') {
    return 'words';
  }
  return isConsonantExercise(exerciseType) ? 'characters' : null;
}

function resolveSource({
  exerciseType,
  sourceType,
  characterSource,
  wordSource,
}: SetupState): PracticeSource {
  if ((getRequiredSourceType(exerciseType) ?? sourceType) === 'words') {
    return wordSource;
  }
  const { focusId } = characterSource;
  const hasConsonantFocus = focusId !== undefined && getCharacter(focusId).kind === 'consonant';
  return isConsonantExercise(exerciseType) && !hasConsonantFocus
    ? { kind: 'characters', characterKinds: ['consonant'] }
    : characterSource;
}

export function toPracticeRequest(state: SetupState): PracticeRequest {
  return {
    kind: 'practice',
    exerciseType: state.exerciseType,
    length: state.length,
    source: resolveSource(state),
  };
}
