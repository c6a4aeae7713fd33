const PREVIOUS_MASTERY_WEIGHT = 0.7;
const SCORE_WEIGHT = 0.3;
const MASTERY_THRESHOLD = 0.8;

export function calculateMastery(previousMastery: number, score: number): number {
  return previousMastery * PREVIOUS_MASTERY_WEIGHT + score * SCORE_WEIGHT;
}

export function isMastered(mastery: number): boolean {
  return mastery >= MASTERY_THRESHOLD;
}
