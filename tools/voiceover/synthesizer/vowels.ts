import type { Formants } from './types';

const VOWEL_FORMANTS: Record<string, Formants> = {
  i: [280, 2300, 3050],
  e: [400, 2150, 2750],
  ɛ: [660, 1930, 2600],
  ʉ: [310, 1520, 2450],
  ə: [440, 1380, 2550],
  a: [850, 1400, 2600],
  u: [300, 700, 2450],
  o: [440, 790, 2600],
  ɔ: [600, 930, 2650],
};

/** For a diphthong, returns the formants of its first part. */
export function getVowelFormants(nucleus: string): Formants {
  return VOWEL_FORMANTS[nucleus[0]];
}

/** The diphthongs ia, ʉa and ua end short of a full a, with an F2 that depends on their start. */
export function getDiphthongEndFormants([, startF2]: Formants): Formants {
  return [600, 0.4 * startF2 + 850, 2550];
}
