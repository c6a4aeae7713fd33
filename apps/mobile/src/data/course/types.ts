export interface Lesson {
  /** Stored with lesson progress, so it never changes. */
  id: string;
  title: string;
  /** The section heading on the course screen. Lessons of one unit are consecutive. */
  unit: string;
  /** The `glyph` of each new Character or Sign, in teaching order. */
  glyphs: string[];
  /** The Thai text of 3 to 6 common words. The first is the one to write. */
  words: string[];
  /** Concepts may use the lesson's new glyphs, so they follow the glyphs and precede the words. */
  conceptIds: string[];
}

interface ConceptExample {
  thai: string;
  romanization: string;
  note: string;
}

/** A multiple-choice question on a concept. */
interface ConceptCheck {
  question: string;
  /** Thai text to display with the question. */
  thai: string | null;
  choices: string[];
  answerIndex: number;
  /** Feedback for both a correct and an incorrect answer. */
  explanation: string;
}

/** A reading rule, presented as one card and one question. */
export interface Concept {
  id: string;
  /** True for a card that opens its lesson, because the glyphs make no sense without it. */
  isOpening?: boolean;
  title: string;
  explanation: string;
  examples: ConceptExample[];
  check: ConceptCheck;
}
