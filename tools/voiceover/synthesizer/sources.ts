import { SAMPLE_RATE_HZ } from './signal';

/** Returns the next white noise sample, from -1 to 1. */
export type NoiseGenerator = () => number;

const BASE_FREQUENCY_HZ = 130;
/** The fraction of each period for which the glottis is open. */
const OPEN_QUOTIENT = 0.6;
/** Averaging over substeps limits the aliasing of the glottal closure. */
const OVERSAMPLING_FACTOR = 8;
/** Slow pitch variation at unrelated rates, without which a vowel sounds like a buzzer. */
const FLUTTER_RATES_HZ = [12.7, 7.1, 4.7];
const FLUTTER_SEMITONES = 0.03;
const BREATH_GAIN = { open: 0.015, closed: 0.004 };
/** Feedback of the one-pole low-pass filter. A higher value gives a softer voice. */
const SPECTRAL_TILT = 0.55;

/** A linear congruential generator with a fixed seed, so that synthesis is reproducible. */
export function createNoiseGenerator(): NoiseGenerator {
  let state = 1;
  return () => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 31 - 1;
  };
}

function computeFrequency(semitones: number, sampleIndex: number): number {
  const angle = (2 * Math.PI * sampleIndex) / SAMPLE_RATE_HZ;
  const flutter = FLUTTER_RATES_HZ.reduce((sum, rateHz) => sum + Math.sin(rateHz * angle), 0);
  return BASE_FREQUENCY_HZ * 2 ** ((semitones + FLUTTER_SEMITONES * flutter) / 12);
}

/** The derivative of the glottal flow in the KLGLOTT88 model, for `phase` from 0 to 1. */
function computeFlowDerivative(phase: number): number {
  const openFraction = phase / OPEN_QUOTIENT;
  return openFraction < 1 ? 2 * openFraction - 3 * openFraction ** 2 : 0;
}

/** Generates the vibration of the vocal folds for `pitch`, in semitones a sample. */
export function generateGlottalSource(
  pitch: Float64Array,
  generateNoise: NoiseGenerator,
): Float64Array {
  let phase = 0;
  let output = 0;
  return pitch.map((semitones, index) => {
    const phaseStep = computeFrequency(semitones, index) / SAMPLE_RATE_HZ / OVERSAMPLING_FACTOR;
    let pulse = 0;
    for (let step = 0; step < OVERSAMPLING_FACTOR; step++) {
      phase = (phase + phaseStep) % 1;
      pulse += computeFlowDerivative(phase) / OVERSAMPLING_FACTOR;
    }
    const breath = BREATH_GAIN[phase < OPEN_QUOTIENT ? 'open' : 'closed'] * generateNoise();
    output = SPECTRAL_TILT * output + (1 - SPECTRAL_TILT) * (pulse + breath);
    return output;
  });
}
