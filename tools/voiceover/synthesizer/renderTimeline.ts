import {
  applyBandPass,
  applyFixedFormants,
  applyFormantTracks,
  type ResonanceTrack,
} from './filters';
import {
  computeRms,
  convertToGain,
  convertToSampleCount,
  mixSamples,
  normalizeLevel,
  sampleKeyframes,
  selectSamples,
} from './signal';
import { createNoiseGenerator, generateGlottalSource } from './sources';
import type { Segment, Timeline } from './types';

const TRAILING_SILENCE_MS = 60;
const VOICING_BANDWIDTHS_HZ = [85, 100, 160];
/** The open glottis damps the formants of aspiration, F1 most of all. */
const ASPIRATION_BANDWIDTHS_HZ = [300, 140, 200];
const ASPIRATION_BAND = { frequencyHz: 500, bandwidthHz: 1000 };

/** Signals as long as the utterance, from which segments are cut. */
interface Signals {
  glottalSource: Float64Array;
  noise: Float64Array;
  voicing: Float64Array;
  aspiration: Float64Array;
}

function generateSignals(timeline: Timeline, sampleCount: number): Signals {
  const createTrack = (bandwidthHz: number, formantIndex: number): ResonanceTrack => {
    const keyframes = timeline.formants.map(({ timeMs, value }) => ({
      timeMs,
      value: value[formantIndex],
    }));
    return { frequenciesHz: sampleKeyframes(keyframes, sampleCount), bandwidthHz };
  };
  const generateNoise = createNoiseGenerator();
  const pitch = sampleKeyframes(timeline.pitch, sampleCount);
  const glottalSource = generateGlottalSource(pitch, generateNoise);
  const noise = new Float64Array(sampleCount).map(generateNoise);
  const voicing = applyFormantTracks(glottalSource, VOICING_BANDWIDTHS_HZ.map(createTrack));
  const aspiration = applyFormantTracks(
    applyBandPass(noise, ASPIRATION_BAND),
    ASPIRATION_BANDWIDTHS_HZ.map(createTrack),
  );
  return { glottalSource, noise, voicing: normalizeLevel(voicing), aspiration };
}

function renderSegment(segment: Segment, signals: Signals): Float64Array {
  switch (segment.source) {
    case 'murmur':
      return applyFixedFormants(selectSamples(signals.glottalSource, segment), segment.resonances);
    case 'frication': {
      // The second pass steepens the skirts of the band and barely narrows it.
      const wideBand = { ...segment.band, bandwidthHz: 2 * segment.band.bandwidthHz };
      return [segment.band, wideBand].reduce(applyBandPass, selectSamples(signals.noise, segment));
    }
    default:
      return selectSamples(signals[segment.source], segment);
  }
}

/** Returns the samples of `timeline`, scaled so that a level of 0 dB has an RMS of 1. */
export function renderTimeline(timeline: Timeline): Float64Array {
  const output = new Float64Array(convertToSampleCount(timeline.cursorMs + TRAILING_SILENCE_MS));
  const signals = generateSignals(timeline, output.length);
  for (const segment of timeline.segments) {
    const samples = renderSegment(segment, signals);
    mixSamples(output, samples, segment, convertToGain(segment.levelDb) / computeRms(samples));
  }
  return output;
}
