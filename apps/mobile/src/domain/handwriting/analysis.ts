import type { Stroke } from '../../data/strokes/types';
import { type Component, getSeparateComponents, getWholeComponent } from './components';
import { measureDistance } from './geometry';
import { joinStrokes } from './joinStrokes';
import { type Recognition, recognizeShape } from './recognition';
import { describeShape } from './shape';
import { findShapeFault } from './shapeFault';
import { assignStrokes } from './strokeAssignment';
import type { DrawingFault, Strictness } from './types';

/** The largest reversed offset of two components, as a fraction of their offset in the template. */
const MAXIMUM_COMPONENT_INVERSION = 0.25;
/** A component farther than this from its shape may be a fragment of its neighbor. */
const MAXIMUM_COMPONENT_DISTANCE = 0.48;

/** The strokes that were written for one component. */
export interface WrittenComponent {
  component: Component;
  strokes: Stroke[];
  recognition: Recognition;
}

export interface Analysis {
  writtenComponents: WrittenComponent[];
  fault: DrawingFault | null;
}

function recognizeComponent(component: Component, strokes: Stroke[]): WrittenComponent {
  return {
    component,
    strokes,
    recognition: recognizeShape(describeShape(joinStrokes(strokes)), component.glyph),
  };
}

/** Returns whether `second` was written on the wrong side of `first`. */
function isPairInverted(first: WrittenComponent, second: WrittenComponent): boolean {
  const [templateStart, templateEnd] = [first, second].map(
    ({ component }) => component.frame.center,
  );
  const [inkStart, inkEnd] = [first, second].map(({ recognition }) => recognition.ink.frame.center);
  const dotProduct =
    (templateEnd.x - templateStart.x) * (inkEnd.x - inkStart.x) +
    (templateEnd.y - templateStart.y) * (inkEnd.y - inkStart.y);
  return (
    dotProduct < -MAXIMUM_COMPONENT_INVERSION * measureDistance(templateStart, templateEnd) ** 2
  );
}

function analyzeAsWhole(glyph: string, strokes: Stroke[], strictness: Strictness): Analysis {
  const written = recognizeComponent(getWholeComponent(glyph), strokes);
  return { writtenComponents: [written], fault: findShapeFault(written.recognition, strictness) };
}

/** Components are too small for fine detail and all must pass, so each is judged leniently. */
function findComponentFault({ recognition }: WrittenComponent): DrawingFault | null {
  const fault = findShapeFault(recognition, 'lenient');
  // `otherCharacter` would name one component's glyph as that of the whole drawing.
  return fault?.kind === 'otherCharacter' ? { kind: 'offShape' } : fault;
}

function analyzeAsComponents(components: Component[], groups: Stroke[][]): Analysis {
  const writtenComponents = components.map((component, index) =>
    recognizeComponent(component, groups[index]),
  );
  const faults = writtenComponents.map((written): DrawingFault | null =>
    writtenComponents.some(other => isPairInverted(written, other))
      ? { kind: 'offShape' }
      : findComponentFault(written),
  );
  return { writtenComponents, fault: faults.find(Boolean) ?? null };
}

/** A component without strokes was either omitted, or connected to another by stray ink. */
function analyzeConnectedComponents(glyph: string, strokes: Stroke[]): Analysis {
  const analysis = analyzeAsWhole(glyph, strokes, 'normal');
  const { missingError, strayError } = analysis.writtenComponents[0].recognition.expected.match;
  return missingError > strayError && !analysis.fault
    ? { ...analysis, fault: { kind: 'offShape' } }
    : analysis;
}

/** Matches `strokes` to the components of `glyph` and finds their clear fault, if they have one. */
export function analyzeStrokes(glyph: string, strokes: Stroke[], strictness: Strictness): Analysis {
  const components = getSeparateComponents(glyph);
  if (components.length === 1) {
    return analyzeAsWhole(glyph, strokes, strictness);
  }
  const groups = assignStrokes(
    strokes,
    components.map(component => component.strokes),
  );
  if (groups.some(group => group.length === 0)) {
    return analyzeConnectedComponents(glyph, strokes);
  }
  const separateAnalysis = analyzeAsComponents(components, groups);
  const isWithinDistance = separateAnalysis.writtenComponents.every(
    ({ recognition }) => recognition.expected.distance <= MAXIMUM_COMPONENT_DISTANCE,
  );
  if (isWithinDistance && !separateAnalysis.fault) {
    return separateAnalysis;
  }
  // Only the whole drawing shows that it is another vowel form, mirrored or missing a part.
  const wholeAnalysis = analyzeAsWhole(glyph, strokes, 'normal');
  return wholeAnalysis.fault ? wholeAnalysis : separateAnalysis;
}
