import sumBy from 'lodash/sumBy';

import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke, StrokeTemplate } from '../../data/strokes/types';
import type { WrittenComponent } from './analysis';
import { type ElasticMatch, matchElastically } from './elasticMatch';
import { measureDistance } from './geometry';
import { matchTemplate } from './recognition';
import { describeShape, type Shape } from './shape';
import type { DrawingTip } from './types';

/** In normalized coordinates, where a glyph is about 3.5 high. A larger one gives fewer tips. */
const START_TOLERANCE = 1.2;
/** A stroke is reversed when the mean cosine of its angle to the template is below minus this. */
const DIRECTION_BIAS = 0.3;
/** A stroke that has turned by this many radians is circling, not just curving. */
const LOOP_TURN = 1.25 * Math.PI;
/** A loop that closes this many times later than the template's head is not the head. */
const MAXIMUM_HEAD_LENGTH_RATIO = 2;
/** Schools dispute the order of the strokes of this mark, but not their direction. */
const MAI_CHATTAWA = '๋';

interface Loop {
  isClockwise: boolean;
  /** The arc length from the start of the stroke, extrapolated to one full turn. */
  length: number;
}

/** One component in its written order and direction, compared with its template. */
interface Movement {
  /** Indices into the template's strokes. */
  strokeIndices: number[];
  ink: Shape;
  template: Shape;
  /** The accepted shape that is nearest to `ink`. */
  nearestShape: Shape;
  /** The match of `ink` to `template`. */
  match: ElasticMatch;
  templateHead: Loop | null;
}

function findFirstLoop(stroke: Stroke): Loop | null {
  let turn = 0;
  let length = 0;
  for (let index = 2; index < stroke.length; index++) {
    const [start, middle, end] = stroke.slice(index - 2, index + 1);
    const angle =
      Math.atan2(end.y - middle.y, end.x - middle.x) -
      Math.atan2(middle.y - start.y, middle.x - start.x);
    turn += Math.atan2(Math.sin(angle), Math.cos(angle));
    length += measureDistance(start, middle);
    if (Math.abs(turn) >= LOOP_TURN) {
      return { isClockwise: turn > 0, length: (length * 2 * Math.PI) / Math.abs(turn) };
    }
  }
  return null;
}

function describeMovement({ component, strokes, recognition }: WrittenComponent): Movement {
  const { template, expected } = recognition;
  // Joining can reverse and reorder strokes, so joined ink is described again as it was written.
  const isJoined = recognition.ink.strokes.length < strokes.length;
  const ink = isJoined ? describeShape(strokes) : recognition.ink;
  const [{ firstLoop }] = getStrokeTemplate(component.glyph).parts;
  return {
    strokeIndices: component.strokeIndices,
    ink,
    template,
    nearestShape: expected.reference.shape,
    match: isJoined ? matchElastically(ink, template) : matchTemplate(recognition),
    templateHead: firstLoop && findFirstLoop(template.strokes[0]),
  };
}

function isHeadSample({ template, templateHead }: Movement, sampleIndex: number): boolean {
  return sampleIndex / template.samples.length < (templateHead?.length ?? 0) / template.length;
}

/** Any point of the head is a correct start. */
function isStartWrong(movement: Movement): boolean {
  const { ink, template, nearestShape, match } = movement;
  return (
    !isHeadSample(movement, match.forward[0].index) &&
    [template, nearestShape].every(
      shape => measureDistance(ink.strokes[0][0], shape.strokes[0][0]) > START_TOLERANCE,
    )
  );
}

function isHeadReversed(movement: Movement): boolean {
  const { ink, templateHead } = movement;
  const loop = findFirstLoop(ink.strokes[0]);
  return (
    templateHead !== null &&
    loop !== null &&
    loop.isClockwise !== templateHead.isClockwise &&
    loop.length < MAXIMUM_HEAD_LENGTH_RATIO * templateHead.length &&
    !isStartWrong(movement)
  );
}

/** Returns the indices of the template's strokes along which the ink mostly runs backward. */
function findReversedStrokeIndices(movement: Movement): number[] {
  const { strokeIndices, ink, template, match } = movement;
  const cosineSums = strokeIndices.map(() => 0);
  match.forward.forEach(({ index }, inkIndex) => {
    // The head has a tip of its own, and is most of a mark such as U+0E38.
    if (!isHeadSample(movement, index)) {
      const { strokeIndex, angle } = template.samples[index];
      cosineSums[strokeIndex] += Math.cos(angle - ink.samples[inkIndex].angle) + DIRECTION_BIAS;
    }
  });
  return strokeIndices.filter((_, index) => cosineSums[index] < 0);
}

/** Returns advice on how the components of `template` were written. It never affects the score. */
export function findTips(
  template: StrokeTemplate,
  strokes: Stroke[],
  writtenComponents: WrittenComponent[],
): DrawingTip[] {
  const { glyph, parts } = template;
  const movements = writtenComponents.map(describeMovement);
  const disputedIndices = parts.flatMap(part => part.disputedStrokeIndices);
  const isUndisputed = (strokeIndex: number): boolean => !disputedIndices.includes(strokeIndex);
  const undisputedMovements = movements.filter(({ strokeIndices }) =>
    isUndisputed(strokeIndices[0]),
  );
  const startsWithLaterComponent =
    isUndisputed(0) && writtenComponents[0].strokes[0] !== strokes[0];
  const isReversed = movements
    .flatMap(findReversedStrokeIndices)
    .some(index => isUndisputed(index) || glyph.endsWith(MAI_CHATTAWA));
  const conditions: [DrawingTip, boolean][] = [
    ['wrongStart', startsWithLaterComponent || undisputedMovements.some(isStartWrong)],
    ['reversedDirection', isReversed],
    ['wrongLoopDirection', !isReversed && undisputedMovements.some(isHeadReversed)],
    ['tooManyStrokes', strokes.length > sumBy(parts, part => part.maximumStrokeCount)],
  ];
  return conditions.filter(([, applies]) => applies).map(([tip]) => tip);
}
