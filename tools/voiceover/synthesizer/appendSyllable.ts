import type { SpokenSyllable } from '../../../apps/catalogue/src/parseSyllables';
import { appendOnset } from './appendOnset';
import { parseConsonants, type Consonant } from './consonants';
import { getPitchContour, getRimeDurations, isChecked } from './prosody';
import {
  addFormants,
  appendClosure,
  appendSound,
  CLOSURE_RELEASE_MS,
  getLastFormants,
  setLastRelease,
} from './timeline';
import type { Sound, Timeline } from './types';
import { getDiphthongEndFormants, getVowelFormants } from './vowels';

const VOWEL_SOUND: Sound = { source: 'voicing', levelDb: 0 };
/** Fractions of the vowel's duration between which a diphthong moves to its second target. */
const DIPHTHONG_MOVEMENT = { start: 0.48, end: 0.8 };
/** The most of a vowel that the formant transition at each of its ends may take. */
const MAX_TRANSITION_FRACTION = 0.45;
const CODA_TRANSITION_MS = 70;
/** The fraction of a final approximant's duration at which it reaches its target. */
const APPROXIMANT_TARGET_FRACTION = 0.6;
const CODA_CLOSURE_MS = 45;
const CODA_FRICATIVE_MS = 100;
const UTTERANCE_RELEASE_MS = 90;

function appendVowel(
  timeline: Timeline,
  nucleus: string,
  durationMs: number,
  onsetTransitionMs: number,
): void {
  const maxTransitionMs = MAX_TRANSITION_FRACTION * durationMs;
  const formants = getVowelFormants(nucleus);
  addFormants(timeline, formants, Math.min(onsetTransitionMs, maxTransitionMs));
  if (nucleus.length === 1) {
    addFormants(timeline, formants, durationMs - Math.min(CODA_TRANSITION_MS, maxTransitionMs));
  } else {
    addFormants(timeline, formants, DIPHTHONG_MOVEMENT.start * durationMs);
    addFormants(timeline, getDiphthongEndFormants(formants), DIPHTHONG_MOVEMENT.end * durationMs);
  }
  appendSound(timeline, VOWEL_SOUND, durationMs);
}

function appendCodaConsonant(timeline: Timeline, consonant: Consonant, sonorantMs: number): void {
  const previous = getLastFormants(timeline);
  if ('getFormants' in consonant) {
    const targetOffsetMs = APPROXIMANT_TARGET_FRACTION * sonorantMs;
    addFormants(timeline, consonant.getFormants(previous), targetOffsetMs);
    appendSound(timeline, VOWEL_SOUND, sonorantMs);
    return;
  }
  addFormants(timeline, consonant.getArticulation(previous).codaFormants);
  if (consonant.manner === 'stop') {
    // Thai final stops have no burst: only the formant transition identifies them.
    appendClosure(timeline, CODA_CLOSURE_MS);
  } else {
    const durationMs = consonant.manner === 'nasal' ? sonorantMs : CODA_FRICATIVE_MS;
    appendSound(timeline, consonant.sound, durationMs);
  }
}

/** Only a loanword's coda has more than one consonant. */
function appendCoda(timeline: Timeline, coda: string, sonorantMs: number): void {
  const consonants = coda === '' ? [] : parseConsonants(coda);
  const sonorants = consonants.filter(({ manner }) => manner !== 'stop' && manner !== 'fricative');
  for (const consonant of consonants) {
    appendCodaConsonant(timeline, consonant, sonorantMs / Math.max(1, sonorants.length));
  }
}

function addPitchContour(timeline: Timeline, contour: number[], durationMs: number): void {
  contour.forEach((value, index) => {
    const timeMs = timeline.cursorMs + (durationMs * index) / (contour.length - 1);
    timeline.pitch.push({ timeMs, value });
  });
}

/** `isFinal` marks the last syllable of the utterance, which is longer and has its full tone. */
export function appendSyllable(
  timeline: Timeline,
  syllable: SpokenSyllable,
  isFinal: boolean,
): void {
  const { onset, nucleus, coda } = syllable;
  const { vowelMs, sonorantMs } = getRimeDurations(syllable, isFinal);
  const transitionMs = appendOnset(timeline, onset, getVowelFormants(nucleus));
  addPitchContour(timeline, getPitchContour(syllable, isFinal), vowelMs + sonorantMs);
  appendVowel(timeline, nucleus, vowelMs, transitionMs);
  appendCoda(timeline, coda, sonorantMs);
  if (isFinal) {
    setLastRelease(timeline, isChecked(syllable) ? CLOSURE_RELEASE_MS : UTTERANCE_RELEASE_MS);
  }
}
