export interface CommonWord {
  id: string;
  thai: string;
  romanization: string;
  meaning: string;
}

export interface CommonWordList {
  version: number;
  /** Most useful first. */
  loadWords(): Promise<CommonWord[]>;
}

export const COMMON_WORD_COUNT = 2000;

export const commonWordList: CommonWordList = {
  // Increment after any edit to commonWords.json, or existing installations keep the old words.
  version: 1,
  loadWords: async () => (await import('./commonWords.json')).default,
};
