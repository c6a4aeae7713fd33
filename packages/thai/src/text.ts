const ZERO_WIDTH_CHARACTERS = /[\u00AD\u200B-\u200F\u2060\uFEFF]/g;
const THAI_TEXT = /^[\u0E00-\u0E7F ]+$/;
const COMBINING_MARK = /^[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]$/;
/** The marks on one consonant, with the า that may complete a ํ among them. */
const MARKS_BEFORE_SARA_AA = /[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]+\u0E32?/g;
/** Two or more characters stacked on one consonant, counting ำ. */
const MARK_STACK = /[\u0E31\u0E33-\u0E3A\u0E47-\u0E4E]{2,}/g;
/** Upper and lower vowels, then tone marks and ์, then ำ. */
const STACK_ORDER = [/[\u0E31\u0E34-\u0E3A\u0E47\u0E4D\u0E4E]/, /[\u0E48-\u0E4C]/, /\u0E33/];
const NIKHAHIT = '\u0E4D';

function composeSaraAm(marks: string): string {
  return marks.endsWith('า') && marks.includes(NIKHAHIT)
    ? `${marks.slice(0, -1).split(NIKHAHIT).join('')}ำ`
    : marks;
}

function sortMarkStack(stack: string): string {
  const marks = [...new Set(stack)];
  return STACK_ORDER.flatMap(level => marks.filter(mark => level.test(mark))).join('');
}

/**
 * Gives one encoding to Thai text that looks the same however it was typed, which Unicode's
 * normalization forms do not. Idempotent, and linear in the length of `text`.
 */
export function normalizeThaiText(text: string): string {
  return text
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\u0E40\u0E40/g, 'แ')
    .replace(MARKS_BEFORE_SARA_AA, composeSaraAm)
    .replace(MARK_STACK, sortMarkStack);
}

/** Whether `text` is non-empty and holds only the Thai block (U+0E00 to U+0E7F) and spaces. */
export function isThaiText(text: string): boolean {
  return THAI_TEXT.test(text);
}

/** Whether `codePoint`, a number or a one-character string, is drawn above or below a consonant. */
export function isCombiningMark(codePoint: string | number): boolean {
  return COMBINING_MARK.test(
    typeof codePoint === 'number' ? String.fromCodePoint(codePoint) : codePoint,
  );
}
