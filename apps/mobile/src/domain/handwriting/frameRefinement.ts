import type { Point } from '../../data/strokes/types';
import { denormalizeStrokes, type Frame } from './frame';
import { matchTemplate, type Recognition } from './recognition';

const ITERATION_COUNT = 4;
/** The normalized residual at which a pair of samples counts for half. */
const RESIDUAL_SCALE = 0.12;
/** Holds the scale at 1 along an axis on which the samples do not spread. */
const VARIANCE_REGULARIZATION = 0.05;

interface SamplePair {
  ink: Point;
  template: Point;
  weight: number;
}

/** Maps a template coordinate to an ink coordinate. */
interface AxisFit {
  scale: number;
  offset: number;
}

function fitAxis(pairs: SamplePair[], getCoordinate: (point: Point) => number): AxisFit {
  const sums = { weight: 0, ink: 0, inkSquared: 0, template: 0, templateSquared: 0 };
  for (const pair of pairs) {
    const ink = getCoordinate(pair.ink);
    const template = getCoordinate(pair.template);
    sums.weight += pair.weight;
    sums.ink += pair.weight * ink;
    sums.inkSquared += pair.weight * ink * ink;
    sums.template += pair.weight * template;
    sums.templateSquared += pair.weight * template * template;
  }
  const computeVariance = (sum: number, squaredSum: number): number =>
    squaredSum / sums.weight - (sum / sums.weight) ** 2 + VARIANCE_REGULARIZATION;
  const scale = Math.sqrt(
    computeVariance(sums.ink, sums.inkSquared) /
      computeVariance(sums.template, sums.templateSquared),
  );
  return { scale, offset: (sums.ink - scale * sums.template) / sums.weight };
}

/**
 * Returns the frame of the ink, fitted by iterative reweighting to the sections that it shares with
 * the template. An extra loop shifts the ink's own frame, which would mark correct sections as stray.
 */
export function refineInkFrame(recognition: Recognition): Frame {
  const { ink, template } = recognition;
  const pairs = matchTemplate(recognition).forward.map(({ index, cost }, inkIndex) => ({
    ink: ink.samples[inkIndex],
    template: template.samples[index],
    weight: 1 / (cost + RESIDUAL_SCALE ** 2),
  }));
  let fitX: AxisFit = { scale: 1, offset: 0 };
  let fitY = fitX;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    fitX = fitAxis(pairs, point => point.x);
    fitY = fitAxis(pairs, point => point.y);
    for (const pair of pairs) {
      const residualX = fitX.scale * pair.template.x + fitX.offset - pair.ink.x;
      const residualY = fitY.scale * pair.template.y + fitY.offset - pair.ink.y;
      pair.weight = 1 / (residualX * residualX + residualY * residualY + RESIDUAL_SCALE ** 2);
    }
  }
  const { scaleX, scaleY, slant } = ink.frame;
  const [[center]] = denormalizeStrokes([[{ x: fitX.offset, y: fitY.offset }]], ink.frame);
  return { center, scaleX: scaleX * fitX.scale, scaleY: scaleY * fitY.scale, slant };
}
