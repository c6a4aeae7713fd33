import { SAMPLE_RATE_HZ } from './signal';
import type { Resonance } from './types';

/** A resonance with one frequency a sample. */
export interface ResonanceTrack {
  frequenciesHz: Float64Array;
  bandwidthHz: number;
}

/** Weights of the input and of the last two outputs, for a gain of 1 at 0 Hz. */
type Coefficients = [number, number, number];

/** The formants above F3, 1 kHz apart as in a uniform tube of 17 cm. */
const UPPER_FORMANTS: readonly Resonance[] = [
  { frequencyHz: 10600, bandwidthHz: 2120 },
  { frequencyHz: 9600, bandwidthHz: 1920 },
  { frequencyHz: 8600, bandwidthHz: 1720 },
  { frequencyHz: 7600, bandwidthHz: 1520 },
  { frequencyHz: 6600, bandwidthHz: 1320 },
  { frequencyHz: 5600, bandwidthHz: 1120 },
  { frequencyHz: 4600, bandwidthHz: 280 },
  { frequencyHz: 3600, bandwidthHz: 220 },
];

function computeCoefficients(frequencyHz: number, bandwidthHz: number): Coefficients {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE_HZ);
  const firstFeedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const secondFeedback = -radius * radius;
  return [1 - firstFeedback - secondFeedback, firstFeedback, secondFeedback];
}

function applyTwoPoleFilter(
  samples: Float64Array,
  getCoefficients: (index: number) => Coefficients,
): Float64Array {
  const output = new Float64Array(samples.length);
  let previous = 0;
  let secondPrevious = 0;
  for (let index = 0; index < samples.length; index++) {
    const weights = getCoefficients(index);
    output[index] =
      weights[0] * samples[index] + weights[1] * previous + weights[2] * secondPrevious;
    secondPrevious = previous;
    previous = output[index];
  }
  return output;
}

function applyResonator(samples: Float64Array, resonance: Resonance): Float64Array {
  const coefficients = computeCoefficients(resonance.frequencyHz, resonance.bandwidthHz);
  return applyTwoPoleFilter(samples, () => coefficients);
}

function applyResonanceTrack(samples: Float64Array, track: ResonanceTrack): Float64Array {
  return applyTwoPoleFilter(samples, index =>
    computeCoefficients(track.frequenciesHz[index], track.bandwidthHz),
  );
}

/** Filters `samples` through a vocal tract whose lower formants are the constant `resonances`. */
export function applyFixedFormants(
  samples: Float64Array,
  resonances: readonly Resonance[],
): Float64Array {
  return [...UPPER_FORMANTS, ...resonances].reduce(applyResonator, samples);
}

/** Filters `samples` through a vocal tract whose lower formants follow `tracks`, F1 first. */
export function applyFormantTracks(samples: Float64Array, tracks: ResonanceTrack[]): Float64Array {
  return tracks.reduceRight(applyResonanceTrack, applyFixedFormants(samples, []));
}

export function applyBandPass(samples: Float64Array, band: Resonance): Float64Array {
  const differences = samples.map((sample, index) => sample - (samples[index - 2] ?? 0));
  return applyResonator(differences, band);
}
