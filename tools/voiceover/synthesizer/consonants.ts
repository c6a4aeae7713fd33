import {
  createFrication,
  getAlveolarArticulation,
  getGlottalArticulation,
  getLabialArticulation,
  getPalatalArticulation,
  getVelarArticulation,
  type GetArticulation,
} from './articulation';
import type { Formants, Sound } from './types';

export interface Stop {
  manner: 'stop';
  getArticulation: GetArticulation;
  /** From the release to the start of voicing: negative if voiced, long if aspirated. */
  voiceOnsetTimeMs: number;
}

/** A consonant that holds one sound. */
export interface SustainedConsonant {
  manner: 'nasal' | 'fricative';
  getArticulation: GetArticulation;
  sound: Sound;
}

export interface Approximant {
  manner: 'glide' | 'lateral' | 'trill';
  getFormants: (vowel: Formants) => Formants;
}

export type Consonant = Stop | SustainedConsonant | Approximant;

const NASAL_LEVEL_DB = -4;

function createMurmur(formants: Formants, bandwidthsHz: number[], levelDb: number): Sound {
  const resonances = formants.map((frequencyHz, index) => ({
    frequencyHz,
    bandwidthHz: bandwidthsHz[index],
  }));
  return { source: 'murmur', levelDb, resonances };
}

function createStop(getArticulation: GetArticulation, voiceOnsetTimeMs: number): Consonant {
  return { manner: 'stop', getArticulation, voiceOnsetTimeMs };
}

function createNasal(
  getArticulation: GetArticulation,
  formants: Formants,
  bandwidthsHz: number[],
): Consonant {
  const sound = createMurmur(formants, bandwidthsHz, NASAL_LEVEL_DB);
  return { manner: 'nasal', getArticulation, sound };
}

function createFricative(getArticulation: GetArticulation, sound: Sound): Consonant {
  return { manner: 'fricative', getArticulation, sound };
}

/** The voicing during the closure of b and d. */
export const VOICE_BAR = createMurmur([190, 800, 2200], [110, 220, 300], -10);
export const ASPIRATION: Sound = { source: 'aspiration', levelDb: -16 };

/** By romanized spelling. A syllable without a written onset starts with a glottal stop. */
const CONSONANTS: Record<string, Consonant> = {
  '': createStop(getGlottalArticulation, 0),
  b: createStop(getLabialArticulation, -95),
  bp: createStop(getLabialArticulation, 5),
  p: createStop(getLabialArticulation, 80),
  d: createStop(getAlveolarArticulation, -80),
  dt: createStop(getAlveolarArticulation, 15),
  t: createStop(getAlveolarArticulation, 80),
  j: createStop(getPalatalArticulation, 40),
  ch: createStop(getPalatalArticulation, 120),
  g: createStop(getVelarArticulation, 25),
  k: createStop(getVelarArticulation, 100),
  m: createNasal(getLabialArticulation, [250, 1200, 2150], [110, 120, 100]),
  n: createNasal(getAlveolarArticulation, [250, 1900, 2900], [110, 120, 300]),
  ng: createNasal(getVelarArticulation, [270, 900, 3000], [110, 520, 100]),
  f: createFricative(getLabialArticulation, createFrication(5000, 9000, -24)),
  s: createFricative(getAlveolarArticulation, createFrication(5800, 1800, -12)),
  h: createFricative(getGlottalArticulation, ASPIRATION),
  y: { manner: 'glide', getFormants: () => [280, 2250, 2950] },
  w: { manner: 'glide', getFormants: () => [310, 680, 2400] },
  l: { manner: 'lateral', getFormants: ([, f2]) => [320, 0.3 * f2 + 1050, 2800] },
  r: { manner: 'trill', getFormants: ([, f2]) => [420, 0.35 * f2 + 950, 2350] },
};

/** Splits an onset or a coda, such as `bpl`, into its consonants. */
export function parseConsonants(spelling: string): Consonant[] {
  // In a coda, the romanization spells the glides y and w with vowel letters.
  const letters = spelling.replace('i', 'y').replace('o', 'w');
  return (letters.match(/bp|dt|ch|ng|./g) ?? ['']).map(letter => CONSONANTS[letter]);
}
