import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { InkPath } from '../../../components/drawing/InkPath';
import { StrokeAnimation } from '../../../components/drawing/StrokeAnimation';
import { StartNumbers } from '../../../components/drawing/StrokeMarkers';
import {
  formatPoint,
  getInkWidth,
  OUTLINE_WIDTH_RATIO,
} from '../../../components/drawing/svgPaths';
import { measureBounds } from '../../../data/strokes/glyphShapes';
import type { Stroke, StrokeTemplate } from '../../../data/strokes/types';
import type { DrawingGrade } from '../../../domain/handwriting/types';

/** Zooms out when the model, aligned to unfinished ink, extends beyond the canvas. */
function getFitTransform(modelStrokes: Stroke[]): string {
  const canvasCorners = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ];
  const { minX, maxX, minY, maxY } = measureBounds([...modelStrokes, canvasCorners]);
  const scale = 1 / Math.max(maxX - minX, maxY - minY);
  return `scale(${scale}) translate(${formatPoint({ x: -minX, y: -minY })})`;
}

interface GradedInkProps {
  template: StrokeTemplate;
  strokes: Stroke[];
  grade: DrawingGrade;
}

/** The learner's ink over the model letter. A miss marks the stray and missing parts. */
export function GradedInk({
  template,
  strokes,
  grade: { isCorrect, fault, tips, overlay },
}: GradedInkProps): ReactNode {
  const inkWidth = getInkWidth(template);
  const needsGuide = !isCorrect || tips.length > 0;
  // Marking stray and missing parts together is hard to read.
  const marksMissingParts =
    fault?.kind === 'unfinished' || (!isCorrect && overlay.strayStrokes.length === 0);
  const model = { ...template, strokes: overlay.modelStrokes };
  return (
    <G transform={getFitTransform(model.strokes)}>
      <InkPath strokes={model.strokes} color="brand-muted" width={inkWidth * OUTLINE_WIDTH_RATIO} />
      <InkPath strokes={strokes} color="primary" width={inkWidth} />
      {!isCorrect && (
        <InkPath strokes={overlay.strayStrokes} color="danger" width={inkWidth * 1.05} />
      )}
      {needsGuide && <StrokeAnimation template={model} color="progress" width={inkWidth / 3} />}
      {marksMissingParts && (
        <InkPath
          strokes={overlay.missingStrokes}
          color="danger"
          width={inkWidth * 0.6}
          dashLengths={[0.01, inkWidth]}
        />
      )}
      {needsGuide && <StartNumbers template={model} />}
    </G>
  );
}
