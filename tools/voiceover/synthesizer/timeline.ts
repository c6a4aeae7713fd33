import type { Formants, Sound, Timeline } from './types';

/** Each segment fades out while the next fades in, so that their boundary does not click. */
const CROSSFADE_MS = 12;
/** Voicing dies away over this time as the mouth or the glottis closes. */
export const CLOSURE_RELEASE_MS = 35;
/** Some audio outputs drop the start of a clip while they power up. */
const LEADING_SILENCE_MS = 60;

export function createTimeline(): Timeline {
  return { pitch: [], formants: [], segments: [], cursorMs: LEADING_SILENCE_MS };
}

/** Adds a keyframe `offsetMs` after the cursor. */
export function addFormants(timeline: Timeline, value: Formants, offsetMs = 0): void {
  timeline.formants.push({ timeMs: timeline.cursorMs + offsetMs, value });
}

export function getLastFormants({ formants }: Timeline): Formants {
  return formants[formants.length - 1].value;
}

export function setLastRelease({ segments }: Timeline, releaseMs: number): void {
  segments[segments.length - 1].releaseMs = releaseMs;
}

/** Starts `sound` at the cursor and advances the cursor by `durationMs`. */
export function appendSound(
  timeline: Timeline,
  sound: Sound,
  durationMs: number,
  attackMs = CROSSFADE_MS,
): void {
  const startMs = timeline.cursorMs;
  timeline.cursorMs += durationMs;
  const endMs = timeline.cursorMs + CROSSFADE_MS;
  timeline.segments.push({ ...sound, startMs, endMs, attackMs, releaseMs: CROSSFADE_MS });
}

/** Appends the silence of a voiceless stop, except at the start of the utterance. */
export function appendClosure(timeline: Timeline, durationMs: number): void {
  if (timeline.segments.length > 0) {
    setLastRelease(timeline, CLOSURE_RELEASE_MS);
    timeline.cursorMs += durationMs;
  }
}
