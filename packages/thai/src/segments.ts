import { findEndings } from './endings';
import { findInitials, isSyllabicVowel } from './initials';
import { isToneMark } from './toneRules';
import type { InitialConsonant } from './types';
import { isLeadingVowel, VOWEL_FORMS, type VowelForm } from './vowels';

/** One way of reading some letters as a syllable, before any sound or tone is worked out. */
export interface WrittenSyllable {
  spelling: string;
  initial: InitialConsonant;
  vowel: VowelForm;
  toneMark: string | null;
  /** Empty if the syllable has no final consonant. */
  finalLetter: string;
  silentLetters: string;
  /** Whether `finalLetter` is read again as the next syllable's initial. */
  isLinked: boolean;
  /** Whether the leading vowel is written before the previous syllable, as in เสมอ. */
  sharesVowel: boolean;
  startsWord: boolean;
  endsWord: boolean;
}

/** A run of letters that reads as one syllable, or as two that share a leading vowel (เสมอ). */
export interface Segment {
  syllables: WrittenSyllable[];
  /** The index in the text at which the next segment starts. */
  nextIndex: number;
}

/** A syllable up to the end of its vowel. */
type SyllableStart = Pick<
  WrittenSyllable,
  'spelling' | 'initial' | 'vowel' | 'toneMark' | 'startsWord'
>;

const WORD_BOUNDARY = /^[ ๆฯ]?$/;
const SEGMENT_START = /^[ก-ฮเ-ไ ๆฯ]?$/;
const UPPER_OR_LOWER_VOWEL = /^[\u0E31\u0E34-\u0E39]/;

export function isWordBoundary(text: string, index: number): boolean {
  return WORD_BOUNDARY.test(text.charAt(index));
}

export function hasUnwrittenA({ vowel }: WrittenSyllable): boolean {
  return vowel.form === '' && vowel.nucleus === 'a';
}

/** Whether the last letter of `syllable` is its final sound, and so can be read again. */
function canLink({ spelling, vowel, finalLetter }: WrittenSyllable): boolean {
  const linkingLetter = vowel.form === '◌รร' ? 'ร' : finalLetter;
  return linkingLetter !== '' && spelling.endsWith(linkingLetter);
}

function completeSyllable(text: string, vowelEndIndex: number, start: SyllableStart): Segment[] {
  const segments: Segment[] = [];
  for (const ending of findEndings(text.slice(vowelEndIndex), start.vowel)) {
    const nextIndex = vowelEndIndex + ending.letters.length;
    const syllable: WrittenSyllable = {
      ...start,
      spelling: start.spelling + ending.letters,
      finalLetter: ending.finalLetter,
      silentLetters: ending.silentLetters,
      isLinked: false,
      sharesVowel: false,
      endsWord: isWordBoundary(text, nextIndex),
    };
    if (SEGMENT_START.test(text.charAt(nextIndex))) {
      segments.push({ syllables: [syllable], nextIndex });
    }
    if (canLink(syllable)) {
      const linkedSyllable = { ...syllable, isLinked: true, endsWord: false };
      segments.push({ syllables: [linkedSyllable], nextIndex: nextIndex - 1 });
    }
  }
  return segments;
}

/** Matches the letters of `vowel` that follow the initial, and the tone mark among them. */
function matchVowel(
  text: string,
  index: number,
  { suffix }: VowelForm,
): { toneMark: string | null; endIndex: number } | null {
  const markOffset = UPPER_OR_LOWER_VOWEL.test(suffix) ? 1 : 0;
  const mark = text.charAt(index + markOffset);
  const toneMark = isToneMark(mark) ? mark : null;
  const letters = suffix.slice(0, markOffset) + (toneMark ?? '') + suffix.slice(markOffset);
  return text.startsWith(letters, index) ? { toneMark, endIndex: index + letters.length } : null;
}

/** Every syllable whose initial is at `initialIndex` and whose vowel starts with `prefix`. */
function findSyllables(
  text: string,
  initialIndex: number,
  prefix: string,
  startsWord: boolean,
): Segment[] {
  const segments: Segment[] = [];
  for (const initial of findInitials(text, initialIndex)) {
    const isOwnVowel = isSyllabicVowel(initial.letters);
    const vowelIndex = initialIndex + (isOwnVowel ? 0 : initial.letters.length);
    for (const vowel of VOWEL_FORMS) {
      const isCandidate = vowel.prefix === prefix && (!isOwnVowel || vowel.onset !== '');
      const match = isCandidate ? matchVowel(text, vowelIndex, vowel) : null;
      if (match !== null) {
        const spelling = prefix + text.slice(initialIndex, match.endIndex);
        const start = { spelling, initial, vowel, toneMark: match.toneMark, startsWord };
        segments.push(...completeSyllable(text, match.endIndex, start));
      }
    }
  }
  return segments;
}

/** Readings in which the leading vowel at `index` belongs to the second consonant: เสมอ is ส + เมอ. */
function findSharedVowelSegments(text: string, index: number, startsWord: boolean): Segment[] {
  const firstSyllable = findSyllables(text.charAt(index + 1), 0, '', startsWord)
    .map(segment => segment.syllables[0])
    .find(hasUnwrittenA);
  if (firstSyllable === undefined) {
    return [];
  }
  return findSyllables(text, index + 2, text[index], false).map(({ syllables, nextIndex }) => ({
    syllables: [
      { ...firstSyllable, endsWord: false },
      { ...syllables[0], sharesVowel: true },
    ],
    nextIndex,
  }));
}

/** Every segment that the spelling rules allow at `index` of `text`, however unlikely. */
export function findSegments(text: string, index: number): Segment[] {
  const startsWord = isWordBoundary(text, index - 1);
  if (!isLeadingVowel(text.charAt(index))) {
    return findSyllables(text, index, '', startsWord);
  }
  return [
    ...findSyllables(text, index + 1, text[index], startsWord),
    ...findSharedVowelSegments(text, index, startsWord),
  ];
}
