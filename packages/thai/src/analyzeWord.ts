import type { WordReading } from './types';

export function analyzeWord(
  _thai: string,
  _checkedRomanization?: string | null,
): WordReading | null {
  return null;
}

export function romanizeWord(thai: string): string | null {
  return analyzeWord(thai)?.romanization ?? null;
}
