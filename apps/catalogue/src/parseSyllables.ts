import { parsePronunciation } from '@akson/thai';

export type SpokenSyllable = NonNullable<ReturnType<typeof parsePronunciation>>;

/** Parses a word or phrase in the app's romanization, and throws if a syllable is not valid. */
export function parseSyllables(romanization: string): SpokenSyllable[] {
  return romanization.split(/[- ]/).map(text => {
    const syllable = parsePronunciation(text);
    if (syllable === null) {
      throw new Error(`Invalid syllable "${text}" in romanization "${romanization}"`);
    }
    return syllable;
  });
}
