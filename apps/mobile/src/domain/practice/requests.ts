import * as z from 'zod/mini';
import { CHARACTERS } from '../../data/characters';
import { EXERCISE_TYPES } from '../progress/types';
import type { Question } from './steps';

export const SESSION_LENGTHS = [10, 20, 30] as const;

export const CHARACTER_KINDS = ['consonant', 'vowel', 'tone', 'digit'] as const;

/** The number of common words in one study band. */
export const BAND_SIZE = 100;

const practiceSourceSchema = z.union([
  z.object({
    kind: z.literal('characters'),
    characterKinds: z.array(z.enum(CHARACTER_KINDS)),
    focusId: z.optional(z.enum(CHARACTERS.map(({ id }) => id))),
  }),
  z.object({ kind: z.literal('collection'), collectionId: z.string() }),
  z.object({ kind: z.literal('commonWords'), bandIndex: z.int() }),
]);

/** A schema, because the last request is stored in the settings and read back. */
export const practiceRequestSchema = z.object({
  kind: z.literal('practice'),
  exerciseType: z.enum(EXERCISE_TYPES),
  source: practiceSourceSchema,
  length: z.literal(SESSION_LENGTHS),
});

export type PracticeSource = z.infer<typeof practiceSourceSchema>;
export type CharacterSource = Extract<PracticeSource, { kind: 'characters' }>;
export type WordSource = Exclude<PracticeSource, CharacterSource>;
export type PracticeRequest = z.infer<typeof practiceRequestSchema>;

export const ALL_CHARACTERS: CharacterSource = {
  kind: 'characters',
  characterKinds: [...CHARACTER_KINDS],
};

/** Every way to start a session. */
export type SessionRequest =
  | PracticeRequest
  | { kind: 'lesson'; lessonId: string }
  | { kind: 'review' }
  | { kind: 'pair'; characterIds: [string, string] }
  | { kind: 'word'; wordId: string }
  | { kind: 'repeat'; questions: Question[] };
