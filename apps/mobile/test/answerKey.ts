import { CHARACTERS, SIGNS } from '../src/data/characters';
import commonWords from '../src/data/commonWords.json';
import { getConcept, LESSONS } from '../src/data/course';

const CHECKS = LESSONS.flatMap(lesson => lesson.conceptIds).map(id => getConcept(id).check);

/** Returns the character or sign that a drawing prompt names, given the prompt's lines of text. */
export function findNamedGlyph(promptLines: string[]) {
  return [...CHARACTERS, ...SIGNS].find(({ name }) => promptLines.includes(name))?.glyph;
}

/** Returns the index of the right choice, given the prompt's lines and each choice's first line. */
export function findCorrectChoiceIndex(promptLines: string[], choiceLabels: string[]) {
  const answerTexts = [
    ...CHECKS.map(check => [check.question, check.choices[check.answerIndex]]),
    ...CHARACTERS.map(({ glyph, name }) => [glyph, name]),
    ...commonWords.map(({ thai, meaning, romanization }) => [thai, meaning, romanization]),
  ].find(
    texts => texts.includes(promptLines[0]) && choiceLabels.some(label => texts.includes(label)),
  );
  if (!answerTexts) {
    throw new Error(`No answer is known for prompt "${promptLines[0]}"`);
  }
  return choiceLabels.findIndex(label => answerTexts.includes(label));
}
