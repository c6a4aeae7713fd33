import type { Formants, Sound } from './types';

/** The cues to one place of articulation, beside one vowel. */
export interface Articulation {
  /** The formants where the consonant opens into the vowel. */
  onsetFormants: Formants;
  /** The formants where the vowel closes into the consonant. */
  codaFormants: Formants;
  /** The noise at a stop's release. */
  burst: Sound[];
  /** The airflow of an aspirated stop sustains its burst. */
  burstMs: { unaspirated: number; aspirated: number };
}

/** A consonant's formants are linear in the vowel's, by the locus equations of phonetics. */
export type GetArticulation = (vowel: Formants) => Articulation;

/** A vowel with a lower F2 is rounded, and moves a velar closure back. */
const MIN_UNROUNDED_F2_HZ = 1100;

export function createFrication(frequencyHz: number, bandwidthHz: number, levelDb: number): Sound {
  return { source: 'frication', levelDb, band: { frequencyHz, bandwidthHz } };
}

/** The lips lower every formant. Their burst is weak and diffuse. */
export function getLabialArticulation([f1, f2, f3]: Formants): Articulation {
  return {
    onsetFormants: [0.4 * f1 + 180, 0.68 * f2 + 100, f3 - 150],
    codaFormants: [0.4 * f1 + 150, 0.64 * f2 + 80, f3 - 400],
    burst: [createFrication(400, 2300, -25), createFrication(3000, 5000, -36)],
    burstMs: { unaspirated: 8, aspirated: 30 },
  };
}

/** The tongue tip draws F2 towards 2 kHz. Its burst is strong and high. */
export function getAlveolarArticulation([f1, f2]: Formants): Articulation {
  return {
    onsetFormants: [0.4 * f1 + 150, 0.42 * f2 + 1200, 2750],
    codaFormants: [0.55 * f1 + 110, 0.4 * f2 + 1270, 2850],
    burst: [createFrication(f2 + 3300, 1200, -12)],
    burstMs: { unaspirated: 26, aspirated: 60 },
  };
}

/** The palatal stops are affricates: their frication lasts until voicing starts. */
export function getPalatalArticulation([f1, f2]: Formants): Articulation {
  const formants: Formants = [0.4 * f1 + 150, 0.35 * f2 + 1450, 2900];
  return {
    onsetFormants: formants,
    codaFormants: formants,
    burst: [createFrication(0.3 * f2 + 3000, 600, -10), createFrication(4800, 2500, -13)],
    burstMs: { unaspirated: 50, aspirated: 145 },
  };
}

/** The back of the tongue draws F2 and F3 together. Its burst is compact, at F2. */
export function getVelarArticulation([f1, f2, f3]: Formants): Articulation {
  const isRounded = f2 < MIN_UNROUNDED_F2_HZ;
  const onsetF2 = isRounded ? f2 + 120 : 0.8 * f2 + 640;
  return {
    onsetFormants: [0.4 * f1 + 120, onsetF2, Math.max(2300, onsetF2 + 550)],
    codaFormants: [0.85 * f1 + 40, isRounded ? f2 : f2 + 200, f3 - 250],
    burst: [createFrication(onsetF2, 300, -15), createFrication(4200, 1000, -30)],
    burstMs: { unaspirated: 30, aspirated: 45 },
  };
}

export function getGlottalArticulation(vowel: Formants): Articulation {
  return {
    onsetFormants: vowel,
    codaFormants: vowel,
    burst: [],
    burstMs: { unaspirated: 0, aspirated: 0 },
  };
}
