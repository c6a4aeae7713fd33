import type { Articulation } from './articulation';
import {
  ASPIRATION,
  parseConsonants,
  VOICE_BAR,
  type Approximant,
  type Consonant,
  type Stop,
  type SustainedConsonant,
} from './consonants';
import { addFormants, appendClosure, appendSound, getLastFormants } from './timeline';
import type { Formants, Sound, Timeline } from './types';

const CLOSURE_MS = 60;
const BURST_ATTACK_MS = 2;
/** The gap between the voice bar of b or d and the vowel, which exposes the burst. */
const VOICED_RELEASE_MS = 8;
const MIN_ASPIRATED_VOICE_ONSET_MS = 50;
/** The fraction of an aspirated stop's burst after which the aspiration starts. */
const ASPIRATION_START_FRACTION = 0.7;
const NASAL_MS = 90;
const FRICATIVE_MS = 120;
const FRICATIVE_ATTACK_MS = 35;
const APPROXIMANT_MS = { single: 85, inCluster: 60 };
/** Levels of equal parts of the consonant. The two minima of the trill are its closures. */
const APPROXIMANT_LEVELS_DB = { glide: [-7, -3], lateral: [-6, -4], trill: [-5, -20, -5, -20] };
/** A glide starts to move towards the vowel this long before its end. */
const GLIDE_MOVEMENT_MS = 30;
/** How long the formants take to reach the vowel's, from the vowel's start. */
const TRANSITION_MS = { stop: 65, nasal: 70, fricative: 70, glide: 50, lateral: 28, trill: 28 };

/** A burst overlaps what follows it, so the cursor stays at its start. */
function addBurst(timeline: Timeline, burst: Sound[], durationMs: number): void {
  const envelope = {
    startMs: timeline.cursorMs,
    endMs: timeline.cursorMs + durationMs,
    attackMs: BURST_ATTACK_MS,
    releaseMs: durationMs / 2,
  };
  timeline.segments.push(...burst.map(sound => ({ ...sound, ...envelope })));
}

function appendRelease(timeline: Timeline, articulation: Articulation, durationMs: number): void {
  const { burst, burstMs, onsetFormants } = articulation;
  if (durationMs < MIN_ASPIRATED_VOICE_ONSET_MS) {
    addBurst(timeline, burst, burstMs.unaspirated);
    timeline.cursorMs += durationMs;
    addFormants(timeline, onsetFormants);
  } else {
    const aspirationDelayMs = ASPIRATION_START_FRACTION * burstMs.aspirated;
    addBurst(timeline, burst, burstMs.aspirated);
    timeline.cursorMs += aspirationDelayMs;
    addFormants(timeline, onsetFormants);
    appendSound(timeline, ASPIRATION, durationMs - aspirationDelayMs);
  }
}

function appendStop(timeline: Timeline, stop: Stop, next: Formants): void {
  if (stop.voiceOnsetTimeMs < 0) {
    appendSound(timeline, VOICE_BAR, -stop.voiceOnsetTimeMs);
    appendRelease(timeline, stop.getArticulation(next), VOICED_RELEASE_MS);
  } else {
    appendClosure(timeline, CLOSURE_MS);
    appendRelease(timeline, stop.getArticulation(next), stop.voiceOnsetTimeMs);
  }
}

function appendSustainedConsonant(
  timeline: Timeline,
  { manner, getArticulation, sound }: SustainedConsonant,
  next: Formants,
): void {
  const { onsetFormants } = getArticulation(next);
  if (manner === 'nasal') {
    appendSound(timeline, sound, NASAL_MS);
  } else {
    addFormants(timeline, onsetFormants, FRICATIVE_ATTACK_MS);
    appendSound(timeline, sound, FRICATIVE_MS, FRICATIVE_ATTACK_MS);
  }
  addFormants(timeline, onsetFormants);
}

function appendApproximant(
  timeline: Timeline,
  { manner, getFormants }: Approximant,
  next: Formants,
  durationMs: number,
): void {
  const formants = getFormants(next);
  const levelsDb = APPROXIMANT_LEVELS_DB[manner];
  addFormants(timeline, formants, durationMs / 3);
  for (const levelDb of levelsDb) {
    appendSound(timeline, { source: 'voicing', levelDb }, durationMs / levelsDb.length);
  }
  addFormants(timeline, formants, manner === 'glide' ? -GLIDE_MOVEMENT_MS : 0);
}

function appendInitial(timeline: Timeline, consonant: Consonant, next: Formants): void {
  if ('getFormants' in consonant) {
    appendApproximant(timeline, consonant, next, APPROXIMANT_MS.single);
    return;
  }
  // The previous syllable closes into this consonant, which is a second cue to its articulation.
  if (timeline.formants.length > 0) {
    addFormants(timeline, consonant.getArticulation(getLastFormants(timeline)).codaFormants);
  }
  if (consonant.manner === 'stop') {
    appendStop(timeline, consonant, next);
  } else {
    appendSustainedConsonant(timeline, consonant, next);
  }
}

/**
 * Appends the consonant or cluster `onset`. Returns the milliseconds that the formants then need
 * to reach `vowel`.
 */
export function appendOnset(timeline: Timeline, onset: string, vowel: Formants): number {
  // The romanization admits only r, l and w as the second consonant of a cluster.
  const [initial, medial] = parseConsonants(onset) as [Consonant, Approximant?];
  appendInitial(timeline, initial, medial?.getFormants(vowel) ?? vowel);
  if (medial) {
    appendApproximant(timeline, medial, vowel, APPROXIMANT_MS.inCluster);
  }
  return TRANSITION_MS[(medial ?? initial).manner];
}
