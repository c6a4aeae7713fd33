import clamp from 'lodash/clamp';

import type { Comparison } from './recognition';
import type { DrawingFault, Strictness } from './types';

const MAXIMUM_LENGTH_RATIO = 1.4;
/** Ink within `CLOSE_MATCH_DISTANCE` of the reference may be drawn twice. */
const MAXIMUM_RETRACED_LENGTH_RATIO = 2.3;
const CLOSE_MATCH_DISTANCE = 0.25;

const MINIMUM_LENGTH_RATIO = 0.66;
/** A missing error that exceeds the stray error by more than this means an omitted section. */
const MAXIMUM_MISSING_EXCESSES: Record<Strictness, number> = { lenient: 0.2, normal: 0.17 };
/** Without this floor, precise ink would fail for a small gap that imprecise ink passes with. */
const MINIMUM_STRAY_ERROR = 0.15;

const MAXIMUM_DISTANCE = 0.56;
const MAXIMUM_ERROR = 0.465;

function isTooLong({ lengthRatio, distance }: Comparison): boolean {
  const isCloseMatch = distance < CLOSE_MATCH_DISTANCE;
  return lengthRatio > (isCloseMatch ? MAXIMUM_RETRACED_LENGTH_RATIO : MAXIMUM_LENGTH_RATIO);
}

function isUnfinished({ lengthRatio, match }: Comparison, strictness: Strictness): boolean {
  const missingExcess = match.missingError - Math.max(match.strayError, MINIMUM_STRAY_ERROR);
  return lengthRatio < MINIMUM_LENGTH_RATIO || missingExcess > MAXIMUM_MISSING_EXCESSES[strictness];
}

function isOffShape({ lengthRatio, distance, match }: Comparison): boolean {
  // Surplus ink lies near more of any reference, so it has to fit more closely.
  const surplusFactor = clamp(lengthRatio, 1, MAXIMUM_LENGTH_RATIO);
  return distance > MAXIMUM_DISTANCE || match.error * surplusFactor > MAXIMUM_ERROR;
}

/** Applies the absolute limits to the comparison of ink with one reference. */
export function findFitFault(comparison: Comparison, strictness: Strictness): DrawingFault | null {
  if (isTooLong(comparison)) {
    return { kind: 'scribble' };
  }
  if (isUnfinished(comparison, strictness)) {
    return { kind: 'unfinished' };
  }
  return isOffShape(comparison) ? { kind: 'offShape' } : null;
}
