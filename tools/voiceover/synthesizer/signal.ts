import type { Envelope, Keyframe } from './types';

export const SAMPLE_RATE_HZ = 22050;

/** Four passes with this time constant span a few pitch periods, so the level does not ripple. */
const LEVEL_TIME_CONSTANT_MS = 6;

export function convertToSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function convertToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function computeRms(samples: Float64Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

function computeMovingAverage(values: Float64Array): Float64Array {
  const weight = 1 / convertToSampleCount(LEVEL_TIME_CONSTANT_MS);
  let average = 0;
  return values.map(value => (average += weight * (value - average)));
}

/** Averages forwards and then backwards, so that the result has no delay. */
function smoothValues(values: Float64Array): Float64Array {
  return computeMovingAverage(computeMovingAverage(values).reverse()).reverse();
}

/** Holds the RMS at 1. Without this, the level swells whenever a harmonic crosses a formant. */
export function normalizeLevel(samples: Float64Array): Float64Array {
  const power = smoothValues(smoothValues(samples.map(sample => sample * sample)));
  return samples.map((sample, index) => sample / Math.sqrt(power[index]));
}

/** Returns one value a sample. `keyframes` are in time order; the first and last are held. */
export function sampleKeyframes(keyframes: Keyframe<number>[], sampleCount: number): Float64Array {
  const values = new Float64Array(sampleCount);
  let startIndex = 0;
  let startValue = keyframes[0].value;
  for (const { timeMs, value } of keyframes) {
    const endIndex = convertToSampleCount(timeMs);
    for (let index = startIndex; index < endIndex; index++) {
      const fraction = (index - startIndex) / (endIndex - startIndex);
      values[index] = startValue + (value - startValue) * fraction;
    }
    startIndex = endIndex;
    startValue = value;
  }
  return values.fill(startValue, startIndex);
}

/** A raised cosine, so that a fade has no corner and two overlapping fades sum to 1. */
function computeFadeGain(fraction: number): number {
  return fraction >= 1 ? 1 : 0.5 - 0.5 * Math.cos(Math.PI * fraction);
}

/** Returns the view of `samples` that `envelope` covers. */
export function selectSamples(samples: Float64Array, envelope: Envelope): Float64Array {
  return samples.subarray(
    convertToSampleCount(envelope.startMs),
    convertToSampleCount(envelope.endMs),
  );
}

/** Adds `samples`, faded and scaled by `gain`, to the part of `output` that `envelope` covers. */
export function mixSamples(
  output: Float64Array,
  samples: Float64Array,
  envelope: Envelope,
  gain: number,
): void {
  const target = selectSamples(output, envelope);
  const attackLength = convertToSampleCount(envelope.attackMs);
  const releaseLength = convertToSampleCount(envelope.releaseMs);
  for (let index = 0; index < target.length; index++) {
    const attackGain = computeFadeGain(index / attackLength);
    const releaseGain = computeFadeGain((target.length - index) / releaseLength);
    target[index] += samples[index] * gain * attackGain * releaseGain;
  }
}
