import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { type Component, getSeparateComponents, getWholeComponent } from './components';
import { measureDistance } from './geometry';
import { type Recognition, recognizeShape } from './recognition';
import { describeShape } from './shape';
import { findShapeFault } from './shapeFault';
import { assignStrokes } from './strokeAssignment';
import type { DrawingFault, Strictness } from './types';

/** How far two components may pass each other, as a fraction of their distance in the template. */
const MAXIMUM_COMPONENT_INVERSION = 0.25;
/** Bounds the time that `assignStrokes` takes. */
const MAXIMUM_STROKES_PER_COMPONENT = 5;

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
    recognition: recognizeShape(describeShape(strokes), component.glyph),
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
function analyzeAsComponents(components: Component[], strokes: Stroke[]): Analysis {
  const groups = assignStrokes(
    strokes,
    components.map(component => component.strokes),
  );
  const writtenComponents = components.map((component, index) =>
    recognizeComponent(component, groups[index]),
  );
  const faults = writtenComponents.map((written): DrawingFault | null =>
    writtenComponents.some(other => isPairInverted(written, other))
      ? { kind: 'offShape' }
      : findShapeFault(written.recognition, 'lenient'),
  );
  return { writtenComponents, fault: faults.find(Boolean) ?? null };
}

/** Matches `strokes` to the components of `glyph` and finds their clear fault, if they have one. */
export function analyzeStrokes(glyph: string, strokes: Stroke[], strictness: Strictness): Analysis {
  const components = getSeparateComponents(glyph);
  if (strokes.length < components.length && getStrokeTemplate(glyph).parts.length > 1) {
    const analysis = analyzeAsWhole(glyph, strokes, 'normal');
    return { ...analysis, fault: analysis.fault ?? { kind: 'unfinished' } };
  }
  const isSeparable =
    components.length > 1 &&
    strokes.length >= components.length &&
    strokes.length <= MAXIMUM_STROKES_PER_COMPONENT * components.length;
  if (!isSeparable) {
    return analyzeAsWhole(glyph, strokes, strictness);
  }
  const separateAnalysis = analyzeAsComponents(components, strokes);
  if (!separateAnalysis.fault) {
    return separateAnalysis;
  }
  // Only the whole drawing shows that it is another vowel form, mirrored or short of a part.
  const wholeAnalysis = analyzeAsWhole(glyph, strokes, 'normal');
  return wholeAnalysis.fault ? wholeAnalysis : separateAnalysis;
}
