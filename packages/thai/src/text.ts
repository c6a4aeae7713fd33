const ZERO_WIDTH_CHARACTERS = /[\u00AD\u200B-\u200F\u2060\uFEFF]/g;
const THAI_TEXT = /^[\u0E00-\u0E7F ]+$/;
const COMBINING_MARK = /^[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]$/;
/** Everything stacked on one consonant, including ำ, and the า that may complete a typed ํ. */
const MARK_SEQUENCE = /[\u0E31\u0E33-\u0E3A\u0E47-\u0E4E]+\u0E32?/g;

const NIKHAHIT = '\u0E4D';
const SARA_AA = 'า';
const SARA_AM = 'ำ';
/** Marks that follow the upper and lower vowels: the four tone marks and ์. */
const TOP_MARK = /[\u0E48-\u0E4C]/;

function normalizeMarkSequence(sequence: string): string {
  if (sequence.length === 1) {
    return sequence;
  }
  const marks = new Set(sequence);
  if (marks.has(NIKHAHIT) && marks.has(SARA_AA)) {
    marks.delete(NIKHAHIT);
    marks.delete(SARA_AA);
    marks.add(SARA_AM);
  }
  const combiningMarks = [...marks].filter(isCombiningMark);
  return [
    ...combiningMarks.filter(mark => !TOP_MARK.test(mark)),
    ...combiningMarks.filter(mark => TOP_MARK.test(mark)),
    ...[SARA_AM, SARA_AA].filter(vowel => marks.has(vowel)),
  ].join('');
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
    .replace(MARK_SEQUENCE, normalizeMarkSequence);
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
