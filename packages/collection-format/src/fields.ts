import { isThaiText, normalizeThaiText } from '@akson/thai';
import * as z from 'zod/mini';
import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_ROMANIZATION_LENGTH,
  MAX_THAI_LENGTH,
} from './limits';

/** SQLite bindings truncate text at U+0000, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
/** Anything but whitespace, control characters and format characters such as U+200B. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/**
 * `message` appears under a form field. `reasonPhrase` completes a sentence about a file, whose
 * subject is "Word 12" or "The collection".
 */
function createRule(
  isValid: (text: string) => boolean,
  message: string,
  reasonPhrase: string,
): z.core.$ZodCheck<string> {
  return z.refine<string>(isValid, { error: message, params: { reasonPhrase }, abort: true });
}

function hasAtMostCodePoints(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) {
    return true;
  }
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}

function createTextRules(label: string, maxLength: number): z.core.$ZodCheck<string>[] {
  return [
    createRule(
      text => hasAtMostCodePoints(text, maxLength),
      `Use ${maxLength} characters or fewer`,
      `has ${label} longer than ${maxLength} characters`,
    ),
    createRule(
      text => !UNSTORABLE_CHARACTER.test(text),
      'Remove the unreadable character',
      `has ${label} with an unreadable character`,
    ),
  ];
}

function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The rules for a word, shared by the editor's form, the repository and the file parser. */
export const wordFieldsSchema = z.object({
  thai: z
    .string()
    .check(
      z.overwrite(normalizeThaiText),
      createRule(hasVisibleCharacter, 'Enter the Thai text', 'has no Thai text'),
      createRule(isThaiText, 'Use Thai script only', 'is not written in Thai script only'),
      ...createTextRules('Thai text', MAX_THAI_LENGTH),
    ),
  romanization: z
    .string()
    .check(z.trim(), z.normalize(), ...createTextRules('a romanisation', MAX_ROMANIZATION_LENGTH)),
  meaning: z
    .string()
    .check(
      z.trim(),
      createRule(hasVisibleCharacter, 'Enter a meaning', 'has no meaning'),
      ...createTextRules('a meaning', MAX_MEANING_LENGTH),
    ),
});

export type WordFields = z.infer<typeof wordFieldsSchema>;

export const collectionFieldsSchema = z.object({
  name: z
    .string()
    .check(
      z.overwrite(collapseWhitespace),
      createRule(hasVisibleCharacter, 'Enter a name', 'has no name'),
      ...createTextRules('a name', MAX_COLLECTION_NAME_LENGTH),
    ),
});

export type CollectionFields = z.infer<typeof collectionFieldsSchema>;

export const topicSchema = z
  .string()
  .check(
    z.overwrite(collapseWhitespace),
    ...createTextRules('a topic', MAX_COLLECTION_NAME_LENGTH),
  );
