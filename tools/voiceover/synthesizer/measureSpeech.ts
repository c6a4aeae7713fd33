import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { computeRms, convertToSampleCount, SAMPLE_RATE_HZ } from './signal';

const FRAME_STEP_MS = 5;
const FRAME_LENGTH = convertToSampleCount(12);
/** Periods in samples, for 190 to 95 Hz. A range of one octave rules out octave errors. */
const CANDIDATE_PERIODS = range(116, 232);
const MIN_AUDIBLE_RMS = 0.003;
const MIN_VOICED_CORRELATION = 0.8;

interface Frame {
  timeMs: number;
  rms: number;
  /** The fundamental frequency, or null if the frame is not periodic. */
  pitchHz: number | null;
}

function computeCorrelation(samples: Float64Array, startIndex: number, period: number): number {
  let product = 0;
  let energy = 0;
  let delayedEnergy = 0;
  for (let index = startIndex; index < startIndex + FRAME_LENGTH; index++) {
    product += samples[index] * samples[index + period];
    energy += samples[index] ** 2;
    delayedEnergy += samples[index + period] ** 2;
  }
  return product / Math.sqrt(energy * delayedEnergy);
}

function measurePitch(samples: Float64Array, startIndex: number): number | null {
  const getCorrelation = (period: number): number =>
    computeCorrelation(samples, startIndex, period);
  const period = maxBy(CANDIDATE_PERIODS, getCorrelation);
  return period && getCorrelation(period) >= MIN_VOICED_CORRELATION
    ? SAMPLE_RATE_HZ / period
    : null;
}

/** Measures the audible frames of `samples` by autocorrelation, for the synthesizer's tests. */
export function measureSpeech(samples: Float64Array): Frame[] {
  const durationMs = (1000 * samples.length) / SAMPLE_RATE_HZ;
  return range(0, durationMs, FRAME_STEP_MS).flatMap(timeMs => {
    const startIndex = convertToSampleCount(timeMs);
    const rms = computeRms(samples.subarray(startIndex, startIndex + FRAME_LENGTH));
    return rms >= MIN_AUDIBLE_RMS
      ? [{ timeMs, rms, pitchHz: measurePitch(samples, startIndex) }]
      : [];
  });
}
