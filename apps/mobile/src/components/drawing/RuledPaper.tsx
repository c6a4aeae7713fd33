import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import type { StrokeTemplate } from '../../data/strokes/types';
import { usePalette } from '../../theme/ThemeProvider';
import { VIEW_SIZE } from './svgPaths';

const PLACEHOLDER_DOT_COUNT = 14;
const CROP_MARGIN = 0.08;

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

/** Returns the left, top, width and height of the area that the template uses, with a margin. */
function getCroppedArea({ strokes, baselineY, bodyHeightY }: StrokeTemplate): number[] {
  const yValues = [baselineY, bodyHeightY, ...strokes.flat().map(({ y }) => y)];
  const top = Math.min(...yValues) - CROP_MARGIN;
  return [-CROP_MARGIN, top, 1 + 2 * CROP_MARGIN, Math.max(...yValues) + CROP_MARGIN - top];
}

interface RuledPaperProps extends PropsWithChildren {
  template: StrokeTemplate;
  /** Omits the empty space above and below a wide form, so that it is displayed larger. */
  isCropped?: boolean;
}

/** Fills its parent with the template's ruled lines and ◌, and centres the unit square in it. */
export function RuledPaper({ template, isCropped = false, children }: RuledPaperProps): ReactNode {
  const area = isCropped ? getCroppedArea(template) : [0, 0, 1, 1];
  const palette = usePalette();
  const { baselineY, bodyHeightY, placeholder } = template;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={area.map(length => length * VIEW_SIZE).join(' ')}
      aria-hidden
    >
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
