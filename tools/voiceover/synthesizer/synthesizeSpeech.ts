import { parseSyllables } from '../../../apps/catalogue/src/parseSyllables';
import { appendSyllable } from './appendSyllable';
import { renderTimeline } from './renderTimeline';
import { createTimeline } from './timeline';

/** The RMS of every vowel. It leaves headroom for the peaks of the most impulsive vowel. */
const VOWEL_RMS = 0.17;

/** Returns the samples, from -1 to 1, of a word or phrase in the app's romanization. */
export function synthesizeSpeech(romanization: string): Float64Array {
  const syllables = parseSyllables(romanization);
  const timeline = createTimeline();
  syllables.forEach((syllable, index) => {
    appendSyllable(timeline, syllable, index === syllables.length - 1);
  });
  return renderTimeline(timeline).map(sample => sample * VOWEL_RMS);
}
