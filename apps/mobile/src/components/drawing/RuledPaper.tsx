import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import type { StrokeTemplate } from '../../data/strokes/types';
import { usePalette } from '../../theme/ThemeProvider';
import { VIEW_SIZE } from './svgPaths';

const PLACEHOLDER_DOT_COUNT = 14;

function RuledLine({ y, isDashed = false }: { y: number; isDashed?: boolean }): ReactNode {
  const palette = usePalette();
  // The line extends past the view box to cross a parent that is wider than it is high.
  return (
    <Line
      x1={-VIEW_SIZE}
      x2={2 * VIEW_SIZE}
      y1={y * VIEW_SIZE}
      y2={y * VIEW_SIZE}
      stroke={palette.line}
      strokeWidth={0.4}
      strokeDasharray={isDashed ? [1.2, 1.6] : undefined}
    />
  );
}

/** Fills its parent with the template's ruled lines and ◌, and centres the unit square in it. */
export function RuledPaper({
  template,
  children,
}: PropsWithChildren<{ template: StrokeTemplate }>): ReactNode {
  const palette = usePalette();
  const { baselineY, bodyHeightY, placeholder } = template;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} aria-hidden>
      <RuledLine y={bodyHeightY} />
      <RuledLine y={(bodyHeightY + baselineY) / 2} isDashed />
      <RuledLine y={baselineY} />
      {placeholder && (
        <Circle
          cx={placeholder.center.x * VIEW_SIZE}
          cy={placeholder.center.y * VIEW_SIZE}
          r={placeholder.radius * VIEW_SIZE}
          fill="none"
          stroke={palette.guide}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeDasharray={[
            0.01,
            (2 * Math.PI * placeholder.radius * VIEW_SIZE) / PLACEHOLDER_DOT_COUNT,
          ]}
        />
      )}
      {children}
    </Svg>
  );
}
