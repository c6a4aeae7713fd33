import type { Tone } from '@akson/thai';
import clamp from 'lodash/clamp';
import type { SpokenSyllable } from '../../../apps/catalogue/src/parseSyllables';

/** Semitones from the speaker's base frequency at 0, 25, 50, 75 and 100% of the rime. */
const TONE_CONTOURS: Record<Tone, number[]> = {
  mid: [0.8, 0.4, 0, -0.4, -1.4],
  low: [-0.3, -1.9, -2.9, -3.6, -4.2],
  falling: [3.6, 4.8, 4.3, 1.2, -3.2],
  high: [1.6, 1.4, 2, 3.4, 4.4],
  rising: [-0.5, -2.4, -2.8, -0.8, 3.8],
};
const CONTOUR_POINT_COUNT = 21;
/** The part of its contour that a non-final syllable, or a checked falling one, completes. */
const TRUNCATED_CONTOUR_FRACTION = 0.85;

export interface RimeDurations {
  vowelMs: number;
  /** The duration of the coda's nasals and approximants, which carry the end of the tone. */
  sonorantMs: number;
}

/** In a final syllable. A sonorant is longer after a short vowel, which is a cue to length. */
const RIME_DURATIONS = {
  open: { short: { vowelMs: 150, sonorantMs: 0 }, long: { vowelMs: 440, sonorantMs: 0 } },
  obstruent: { short: { vowelMs: 150, sonorantMs: 0 }, long: { vowelMs: 330, sonorantMs: 0 } },
  sonorant: { short: { vowelMs: 150, sonorantMs: 250 }, long: { vowelMs: 330, sonorantMs: 140 } },
};
const NON_FINAL_DURATION_SCALE = 0.72;

function classifyCoda(coda: string): keyof typeof RIME_DURATIONS {
  if (coda === '') {
    return 'open';
  }
  return /^[mniol]/.test(coda) ? 'sonorant' : 'obstruent';
}

/** A checked syllable ends abruptly: in an obstruent, or in the glottal stop after a short vowel. */
export function isChecked({ coda, length }: SpokenSyllable): boolean {
  return classifyCoda(coda) === 'obstruent' || (coda === '' && length === 'short');
}

export function getRimeDurations(syllable: SpokenSyllable, isFinal: boolean): RimeDurations {
  const { vowelMs, sonorantMs } = RIME_DURATIONS[classifyCoda(syllable.coda)][syllable.length];
  const scale = isFinal ? 1 : NON_FINAL_DURATION_SCALE;
  return { vowelMs: vowelMs * scale, sonorantMs: sonorantMs * scale };
}

/** Evaluates the Catmull-Rom spline through evenly spaced `values` at `fraction`, from 0 to 1. */
function interpolateSpline(values: number[], fraction: number): number {
  const position = fraction * (values.length - 1);
  const index = Math.floor(position);
  const t = position - index;
  const [p0, p1, p2, p3] = [-1, 0, 1, 2].map(
    offset => values[clamp(index + offset, 0, values.length - 1)],
  );
  const linear = p2 - p0;
  const quadratic = 2 * p0 - 5 * p1 + 4 * p2 - p3;
  const cubic = 3 * (p1 - p2) + p3 - p0;
  return p1 + 0.5 * (linear * t + quadratic * t ** 2 + cubic * t ** 3);
}

/** Returns the pitch in semitones at evenly spaced times from the rime's start to its end. */
export function getPitchContour(syllable: SpokenSyllable, isFinal: boolean): number[] {
  const isTruncated = !isFinal || (syllable.tone === 'falling' && isChecked(syllable));
  const endFraction = isTruncated ? TRUNCATED_CONTOUR_FRACTION : 1;
  return Array.from({ length: CONTOUR_POINT_COUNT }, (_, index) =>
    interpolateSpline(
      TONE_CONTOURS[syllable.tone],
      (endFraction * index) / (CONTOUR_POINT_COUNT - 1),
    ),
  );
}
