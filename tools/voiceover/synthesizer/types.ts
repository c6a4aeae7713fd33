/** F1, F2 and F3 in hertz. */
export type Formants = readonly [number, number, number];

/** A parameter's value at one time. Values between keyframes are interpolated linearly. */
export interface Keyframe<Value> {
  timeMs: number;
  value: Value;
}

/** An amplitude that is zero at `startMs` and `endMs`, with a fade at each end. */
export interface Envelope {
  startMs: number;
  endMs: number;
  attackMs: number;
  releaseMs: number;
}

export interface Resonance {
  frequencyHz: number;
  bandwidthHz: number;
}

/**
 * A source and its filter, with a `levelDb` relative to a vowel.
 * - voicing: the vocal folds, through the timeline's formants.
 * - aspiration: noise at the glottis, through the timeline's formants.
 * - murmur: the vocal folds while the mouth is closed, as in m or b, through `resonances`.
 * - frication: noise at a constriction, as in s or a stop's burst, through `band`.
 */
export type Sound =
  | { source: 'voicing' | 'aspiration'; levelDb: number }
  | { source: 'murmur'; levelDb: number; resonances: readonly Resonance[] }
  | { source: 'frication'; levelDb: number; band: Resonance };

export type Segment = Sound & Envelope;

/** The acoustic parameters of one utterance. Keyframes are added in time order. */
export interface Timeline {
  /** Semitones from the speaker's base frequency. */
  pitch: Keyframe<number>[];
  formants: Keyframe<Formants>[];
  segments: Segment[];
  /** The time at which the next phoneme starts. */
  cursorMs: number;
}
