import type {
  ConsonantClass,
  SyllableEnding,
  Tone,
  ToneCondition,
  ToneRule,
  VowelLength,
} from './types';

type ToneByClass = Readonly<{ mid: Tone; high: Tone | null; low: Tone | null }>;

/** The tone chart, with rows in teaching order. Null marks what standard spelling never uses. */
export const TONE_RULES: Readonly<Record<ToneCondition, ToneByClass>> = {
  live: { mid: 'mid', high: 'rising', low: 'mid' },
  deadShort: { mid: 'low', high: 'low', low: 'high' },
  deadLong: { mid: 'low', high: 'low', low: 'falling' },
  maiEk: { mid: 'low', high: 'low', low: 'falling' },
  maiTho: { mid: 'falling', high: 'falling', low: 'high' },
  maiTri: { mid: 'high', high: null, low: null },
  maiChattawa: { mid: 'rising', high: null, low: null },
};

const CONDITION_BY_TONE_MARK: Readonly<Record<string, ToneCondition>> = {
  '\u0E48': 'maiEk',
  '\u0E49': 'maiTho',
  '\u0E4A': 'maiTri',
  '\u0E4B': 'maiChattawa',
};

export function isToneMark(character: string): boolean {
  return character in CONDITION_BY_TONE_MARK;
}

export function getToneCondition(
  toneMark: string | null,
  ending: SyllableEnding,
  vowelLength: VowelLength,
): ToneCondition {
  if (toneMark !== null) {
    return CONDITION_BY_TONE_MARK[toneMark];
  }
  if (ending === 'live') {
    return 'live';
  }
  return vowelLength === 'short' ? 'deadShort' : 'deadLong';
}

export function getToneRule(consonantClass: ConsonantClass, condition: ToneCondition): ToneRule {
  const tones = TONE_RULES[condition];
  // Informal spelling puts ๊ and ๋ on any class, where they sound as they do on the mid class.
  return { consonantClass, condition, tone: tones[consonantClass] ?? tones.mid };
}
