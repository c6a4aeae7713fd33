import sum from 'lodash/sum';
import { useEffect, type ReactNode } from 'react';
import {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { Stroke, StrokeTemplate } from '../../data/strokes/types';
import { measureStrokeLength } from '../../domain/handwriting/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import type { ColorToken } from '../../theme/tokens';
import { AnimatedPath, ROUND_PEN } from './InkPath';
import { DirectionArrows } from './StrokeMarkers';
import { toSvgPath, VIEW_SIZE } from './svgPaths';

const MILLISECONDS_PER_UNIT_LENGTH = 800;
const PEN_LIFT_MILLISECONDS = 350;

interface PenProps {
  color: ColorToken;
  width: number;
}

interface AnimatedStrokeProps extends PenProps {
  stroke: Stroke;
  delay: number;
  duration: number;
}

function AnimatedStroke({ stroke, delay, duration, color, width }: AnimatedStrokeProps): ReactNode {
  const palette = usePalette();
  const length = measureStrokeLength(stroke) * VIEW_SIZE;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delay, withTiming(1, { duration, easing: Easing.inOut(Easing.sin) })));
  }, [progress, delay, duration]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A round cap is visible even when the dash has no length.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      {...ROUND_PEN}
      d={toSvgPath([stroke])}
      stroke={palette[color]}
      strokeWidth={width}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}

/** Writes the template once, stroke by stroke. With reduced motion it shows arrows instead. */
export function StrokeAnimation({
  template,
  ...pen
}: PenProps & { template: StrokeTemplate }): ReactNode {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) {
    return <DirectionArrows template={template} />;
  }
  const durations = template.strokes.map(
    stroke => measureStrokeLength(stroke) * MILLISECONDS_PER_UNIT_LENGTH,
  );
  return template.strokes.map((stroke, index) => (
    <AnimatedStroke
      key={index}
      stroke={stroke}
      delay={sum(durations.slice(0, index)) + (index + 1) * PEN_LIFT_MILLISECONDS}
      duration={durations[index]}
      {...pen}
    />
  ));
}
