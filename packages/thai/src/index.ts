export { analyzeWord, romanizeWord } from './analyzeWord';
export { getConsonantClass, getFinalSound, getInitialSound } from './consonants';
export { formatPronunciation, parsePronunciation } from './romanization';
export { toRomanizationSearchKey } from './searchKey';
export { isCombiningMark, isThaiText, normalizeThaiText } from './text';
export { TONE_RULES } from './toneRules';
export * from './types';
