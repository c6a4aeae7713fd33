import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath, InkPath, ROUND_PEN } from '../../../components/drawing/InkPath';
import { RuledPaper } from '../../../components/drawing/RuledPaper';
import { StrokeAnimation } from '../../../components/drawing/StrokeAnimation';
import { DirectionArrows, StartNumbers } from '../../../components/drawing/StrokeMarkers';
import { getInkWidth } from '../../../components/drawing/svgPaths';
import { getStrokeTemplate } from '../../../data/strokes';
import type { Stroke, StrokeTemplate } from '../../../data/strokes/types';
import type { DrawingGrade, DrawingMode } from '../../../domain/handwriting/types';
import { usePalette } from '../../../theme/ThemeProvider';
import { useInkGesture } from './useInkGesture';

const OUTLINE_WIDTH_RATIO = 2;

function TraceOutline({
  template,
  drawnCount,
}: {
  template: StrokeTemplate;
  drawnCount: number;
}): ReactNode {
  return (
    <>
      <InkPath
        strokes={template.strokes}
        color="line"
        width={getInkWidth(template) * OUTLINE_WIDTH_RATIO}
      />
      <DirectionArrows template={template} />
      <StartNumbers template={template} drawnCount={drawnCount} />
    </>
  );
}

interface GradedInkProps {
  template: StrokeTemplate;
  strokes: Stroke[];
  grade: DrawingGrade;
}

/** The learner's ink over the model letter. A miss marks the stray and missing parts. */
function GradedInk({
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
    <>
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
    </>
  );
}

interface DrawingCanvasProps {
  glyph: string;
  mode: DrawingMode;
  size: number;
  strokes: Stroke[];
  /** Null while the learner is drawing. */
  grade: DrawingGrade | null;
  onStrokeEnd: (stroke: Stroke) => void;
}

export function DrawingCanvas({
  glyph,
  mode,
  size,
  strokes,
  grade,
  onStrokeEnd,
}: DrawingCanvasProps): ReactNode {
  const palette = usePalette();
  const { gesture, activePath } = useInkGesture({
    size,
    isEnabled: grade === null,
    strokes,
    onStrokeEnd,
  });
  const activeInkProps = useAnimatedProps(() => ({ d: activePath.get() }));
  const template = getStrokeTemplate(glyph);
  const inkWidth = getInkWidth(template);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing canvas"
        collapsable={false}
        className="overflow-hidden rounded-card border border-line bg-surface"
        style={{ width: size, height: size }}
      >
        <RuledPaper template={template}>
          {grade ? (
            <GradedInk template={template} strokes={strokes} grade={grade} />
          ) : (
            <>
              {mode === 'trace' && <TraceOutline template={template} drawnCount={strokes.length} />}
              <InkPath strokes={strokes} color="primary" width={inkWidth} />
              <AnimatedPath
                {...ROUND_PEN}
                stroke={palette.primary}
                strokeWidth={inkWidth}
                animatedProps={activeInkProps}
              />
            </>
          )}
        </RuledPaper>
      </View>
    </GestureDetector>
  );
}
