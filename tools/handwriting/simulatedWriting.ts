import { getStrokeTemplate } from '../../apps/mobile/src/data/strokes';
import type { Stroke } from '../../apps/mobile/src/data/strokes/types';
import {
  findCenter,
  mapPoints,
  measureExtent,
  resampleStrokes,
} from '../../apps/mobile/src/domain/handwriting/geometry';
import type { RandomSource } from './random';

// In fractions of the canvas, which is about 55 mm wide.
const TOUCH_STEP = 0.015;
const TOUCH_JITTER = 0.003;
const WRITING_DRIFT = 0.01;
const TRACING_DRIFT = 0.018;
const TRACING_OFFSET = 0.025;
const PROPORTION_ERROR = 0.03;
const PART_JITTER = 0.008;

const PART_DISTORTION = 0.15;

interface Transform {
  scaleX?: number;
  scaleY?: number;
  slant?: number;
  /** In radians, clockwise. */
  rotation?: number;
  offsetX?: number;
  offsetY?: number;
}

/** Transforms `strokes` about the center of their bounding box. */
export function transformStrokes(strokes: Stroke[], transform: Transform): Stroke[] {
  const {
    scaleX = 1,
    scaleY = scaleX,
    slant = 0,
    rotation = 0,
    offsetX = 0,
    offsetY = 0,
  } = transform;
  const center = findCenter(strokes);
  return mapPoints(strokes, point => {
    const y = (point.y - center.y) * scaleY;
    const x = (point.x - center.x) * scaleX - slant * y;
    return {
      x: center.x + offsetX + x * Math.cos(rotation) - y * Math.sin(rotation),
      y: center.y + offsetY + x * Math.sin(rotation) + y * Math.cos(rotation),
    };
  });
}

/** Returns a smooth function whose magnitude is at most `amplitude`. */
function createNoise(
  random: RandomSource,
  amplitude: number,
  wavelength: number,
): (position: number) => number {
  const frequency = (2 * Math.PI) / (wavelength * random(0.7, 1.4));
  const phases = [random(0, 2 * Math.PI), random(0, 2 * Math.PI)];
  return position =>
    0.7 * amplitude * Math.sin(frequency * position + phases[0]) +
    0.3 * amplitude * Math.sin(2.3 * frequency * position + phases[1]);
}

function addJitter(strokes: Stroke[], random: RandomSource, amplitude: number): Stroke[] {
  return mapPoints(strokes, ({ x, y }) => ({
    x: x + random(-amplitude, amplitude),
    y: y + random(-amplitude, amplitude),
  }));
}

/** Samples `strokes` as touch events from a finger that drifts off the path by up to `maximumDrift`. */
export function simulateFinger(
  strokes: Stroke[],
  random: RandomSource,
  maximumDrift = WRITING_DRIFT,
): Stroke[] {
  const driftedStrokes = resampleStrokes(strokes, TOUCH_STEP).map(stroke => {
    const getDriftX = createNoise(random, maximumDrift, 0.6 / TOUCH_STEP);
    const getDriftY = createNoise(random, maximumDrift, 0.6 / TOUCH_STEP);
    return stroke.map(({ x, y }, index) => ({ x: x + getDriftX(index), y: y + getDriftY(index) }));
  });
  return addJitter(driftedStrokes, random, TOUCH_JITTER);
}

/** The finger hides the outline, so a trace has a constant offset as well as drift. */
export function simulateTracing(strokes: Stroke[], random: RandomSource): Stroke[] {
  const offsetX = random(-TRACING_OFFSET, TRACING_OFFSET);
  const offsetY = random(-TRACING_OFFSET, TRACING_OFFSET);
  return simulateFinger(transformStrokes(strokes, { offsetX, offsetY }), random, TRACING_DRIFT);
}

/** Careful writing from memory: every feature is present, but the proportions are off. */
export function simulateWriting(strokes: Stroke[], random: RandomSource): Stroke[] {
  const noises = Array.from({ length: 4 }, () => createNoise(random, PROPORTION_ERROR, 1.5));
  const warpedStrokes = mapPoints(strokes, ({ x, y }) => ({
    x: x + noises[0](x) + noises[1](y),
    y: y + noises[2](x) + noises[3](y),
  }));
  const transform = {
    scaleX: random(0.75, 1),
    scaleY: random(0.75, 1),
    slant: random(-0.06, 0.06),
    rotation: random(-0.07, 0.07),
  };
  return simulateFinger(transformStrokes(warpedStrokes, transform), random);
}

/** Careful writing that is also small, off-center and slanted. */
export function simulateDisplacedWriting(strokes: Stroke[], random: RandomSource): Stroke[] {
  const displacedStrokes = transformStrokes(simulateWriting(strokes, random), {
    scaleX: random(0.35, 0.6),
    slant: random(-0.25, 0.25),
    offsetX: random(-0.22, 0.22),
    offsetY: random(-0.22, 0.22),
  });
  return addJitter(displacedStrokes, random, TOUCH_JITTER);
}

/** Returns the strokes of each part of `glyph`, independently moved, scaled and slanted. */
export function distortParts(glyph: string, random: RandomSource): Stroke[][] {
  const { strokes, parts } = getStrokeTemplate(glyph);
  const getDistortion = (): number => random(-PART_DISTORTION, PART_DISTORTION);
  return parts.map(({ strokeIndices }) => {
    const partStrokes = strokeIndices.map(index => strokes[index]);
    const extent = measureExtent(partStrokes);
    const distortedStrokes = transformStrokes(partStrokes, {
      scaleX: 1 + getDistortion(),
      scaleY: 1 + getDistortion(),
      slant: getDistortion(),
      offsetX: extent * getDistortion(),
      offsetY: extent * getDistortion(),
    });
    return addJitter(distortedStrokes, random, PART_JITTER);
  });
}
