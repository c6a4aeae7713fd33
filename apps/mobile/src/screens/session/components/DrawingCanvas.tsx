import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath, InkPath, ROUND_PEN } from '../../../components/drawing/InkPath';
import { RuledPaper } from '../../../components/drawing/RuledPaper';
import { DirectionArrows, StartNumbers } from '../../../components/drawing/StrokeMarkers';
import { getInkWidth, OUTLINE_WIDTH_RATIO } from '../../../components/drawing/svgPaths';
import { getStrokeTemplate } from '../../../data/strokes';
import type { Stroke, StrokeTemplate } from '../../../data/strokes/types';
import type { DrawingGrade, DrawingMode } from '../../../domain/handwriting/types';
import { usePalette } from '../../../theme/ThemeProvider';
import { GradedInk } from './GradedInk';
import { useInkGesture } from './useInkGesture';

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

interface DrawingCanvasProps {
  glyph: string;
  mode: DrawingMode;
  size: number;
  strokes: Stroke[];
  /** Null while the learner is drawing. */
  grade: DrawingGrade | null;
  onStrokeEnd: (stroke: Stroke) => void;
  /** A screen reader intercepts strokes, so it gets an action to move on without drawing. */
  onSkip: () => void;
}

export function DrawingCanvas({
  glyph,
  mode,
  size,
  strokes,
  grade,
  onStrokeEnd,
  onSkip,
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
        accessibilityActions={[{ name: 'skip', label: 'Skip this question' }]}
        onAccessibilityAction={onSkip}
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
