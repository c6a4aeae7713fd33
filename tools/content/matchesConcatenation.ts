import { isSamePronunciation } from '../romanization/pronunciationDictionary';

type Dictionary = ReadonlyMap<string, string[]>;

function matchesSyllables(thai: string, syllables: string[], dictionary: Dictionary): boolean {
  if (thai === '') {
    return syllables.length === 0;
  }
  return [...thai].some((_, index) =>
    dictionary.get(thai.slice(0, index + 1))?.some(variant => {
      const syllableCount = variant.split('-').length;
      return (
        isSamePronunciation(variant, syllables.slice(0, syllableCount).join('-')) &&
        matchesSyllables(thai.slice(index + 1), syllables.slice(syllableCount), dictionary)
      );
    }),
  );
}

/** Whether `thai` splits into `dictionary` words whose variants, in order, give `romanization`. */
export function matchesConcatenation(
  thai: string,
  romanization: string,
  dictionary: Dictionary,
): boolean {
  return matchesSyllables(thai.replaceAll(' ', ''), romanization.split(/[- ]/), dictionary);
}
