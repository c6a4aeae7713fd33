import sumBy from 'lodash/sumBy';

import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke, StrokeTemplate } from '../../data/strokes/types';
import type { WrittenComponent } from './analysis';
import { measureDistance } from './geometry';
import { matchTemplate } from './recognition';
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

function isStartWrong({ recognition: { ink, template, expected } }: WrittenComponent): boolean {
  return [template, expected.reference.shape].every(
    shape => measureDistance(ink.strokes[0][0], shape.strokes[0][0]) > START_TOLERANCE,
  );
}

function findTemplateHead(written: WrittenComponent): Loop | null {
  const [{ firstLoop }] = getStrokeTemplate(written.component.glyph).parts;
  return firstLoop && findFirstLoop(written.recognition.template.strokes[0]);
}

function isHeadReversed(written: WrittenComponent): boolean {
  const head = findTemplateHead(written);
  const loop = findFirstLoop(written.recognition.ink.strokes[0]);
  return (
    head !== null &&
    loop !== null &&
    loop.isClockwise !== head.isClockwise &&
    loop.length < MAXIMUM_HEAD_LENGTH_RATIO * head.length &&
    !isStartWrong(written)
  );
}

/** Returns the indices of the template's strokes along which the ink mostly runs backward. */
function findReversedStrokeIndices(written: WrittenComponent): number[] {
  const { strokeIndices } = written.component;
  const inkSamples = written.recognition.ink.samples;
  const { samples, length } = written.recognition.template;
  // The head has a tip of its own, and is most of a mark such as U+0E38.
  const headSampleCount = (samples.length * (findTemplateHead(written)?.length ?? 0)) / length;
  const agreements = strokeIndices.map(() => 0);
  matchTemplate(written.recognition).forward.forEach(({ index }, inkIndex) => {
    if (index >= headSampleCount) {
      const { strokeIndex, angle } = samples[index];
      agreements[strokeIndex] += Math.cos(angle - inkSamples[inkIndex].angle) + DIRECTION_BIAS;
    }
  });
  return strokeIndices.filter((_, index) => agreements[index] < 0);
}

/** Returns advice on how the components of `template` were written. It never affects the score. */
export function findTips(
  template: StrokeTemplate,
  strokes: Stroke[],
  writtenComponents: WrittenComponent[],
): DrawingTip[] {
  const { glyph, parts } = template;
  const disputedIndices = parts.flatMap(part => part.disputedStrokeIndices);
  const isUndisputed = (strokeIndex: number): boolean => !disputedIndices.includes(strokeIndex);
  const undisputedComponents = writtenComponents.filter(({ component }) =>
    isUndisputed(component.strokeIndices[0]),
  );
  const startsWithLaterComponent =
    isUndisputed(0) && writtenComponents[0].strokes[0] !== strokes[0];
  const isReversed = writtenComponents
    .flatMap(findReversedStrokeIndices)
    .some(index => isUndisputed(index) || glyph.endsWith(MAI_CHATTAWA));
  const conditions: [DrawingTip, boolean][] = [
    ['wrongStart', startsWithLaterComponent || undisputedComponents.some(isStartWrong)],
    ['reversedDirection', isReversed],
    ['wrongLoopDirection', !isReversed && undisputedComponents.some(isHeadReversed)],
    ['tooManyStrokes', strokes.length > sumBy(parts, part => part.maximumStrokeCount)],
  ];
  return conditions.filter(([, applies]) => applies).map(([tip]) => tip);
}
