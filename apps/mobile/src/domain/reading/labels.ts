import type { ConsonantClass, Tone, ToneCondition, ToneRule } from '@akson/thai';

export const CONSONANT_CLASSES: ConsonantClass[] = ['low', 'mid', 'high'];

export const TONES: Tone[] = ['mid', 'low', 'falling', 'high', 'rising'];

export const CLASS_LABELS: Record<ConsonantClass, string> = {
  low: 'Low class',
  mid: 'Mid class',
  high: 'High class',
};

export const TONE_LABELS: Record<Tone, string> = {
  mid: 'Mid',
  low: 'Low',
  falling: 'Falling',
  high: 'High',
  rising: 'Rising',
};

export const CONDITION_LABELS: Record<ToneCondition, string> = {
  live: 'live ending',
  deadShort: 'dead ending, short vowel',
  deadLong: 'dead ending, long vowel',
  maiEk: 'máai-èek',
  maiTho: 'máai-too',
  maiTri: 'máai-dtrii',
  maiChattawa: 'máai-jàt-dtà-waa',
};

export function describeToneRule({ consonantClass, condition }: ToneRule): string {
  return `${CLASS_LABELS[consonantClass]} + ${CONDITION_LABELS[condition]}`;
}
