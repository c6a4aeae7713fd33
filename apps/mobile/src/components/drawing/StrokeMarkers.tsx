import type { ReactNode } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';
import type { Stroke, StrokeTemplate } from '../../data/strokes/types';
import { divideStroke, measureStrokeLength } from '../../domain/handwriting/geometry';
import { usePalette } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/tokens';
import { ROUND_PEN } from './InkPath';
import { formatPoint, getInkWidth } from './svgPaths';

// Lengths are in the unit square.
const ARROW_SPACING = 0.4;
const MINIMUM_LENGTH_FOR_ARROW = 0.12;
const SAMPLES_PER_ARROW = 20;
const ARROW_SAMPLE_INDEX = 11;

function listArrowTransforms(stroke: Stroke): string[] {
  const length = measureStrokeLength(stroke);
  if (length < MINIMUM_LENGTH_FOR_ARROW) {
    return [];
  }
  const points = divideStroke(stroke, Math.ceil(length / ARROW_SPACING) * SAMPLES_PER_ARROW);
  return points.flatMap((point, index) => {
    if (index % SAMPLES_PER_ARROW !== ARROW_SAMPLE_INDEX) {
      return [];
    }
    const [previous, next] = [points[index - 1], points[index + 1]];
    const degrees = (Math.atan2(next.y - previous.y, next.x - previous.x) * 180) / Math.PI;
    return [`translate(${formatPoint(point)}) rotate(${degrees.toFixed(1)})`];
  });
}

function getMarkerScale(template: StrokeTemplate, magnification = 1): string {
  return `scale(${magnification * (0.5 + getInkWidth(template) / 8)})`;
}

export function DirectionArrows({ template }: { template: StrokeTemplate }): ReactNode {
  const palette = usePalette();
  return template.strokes
    .flatMap(listArrowTransforms)
    .map((transform, index) => (
      <Path
        key={index}
        {...ROUND_PEN}
        d="M-1.1 -1.6L1.1 0L-1.1 1.6"
        stroke={palette.tertiary}
        strokeWidth={0.8}
        transform={`${transform} ${getMarkerScale(template)}`}
      />
    ));
}

interface StartNumbersProps {
  template: StrokeTemplate;
  /** The number of strokes already drawn, which need no marker. */
  drawnCount?: number;
  magnification?: number;
}

export function StartNumbers({
  template,
  drawnCount = 0,
  magnification,
}: StartNumbersProps): ReactNode {
  const palette = usePalette();
  return template.strokes.slice(drawnCount).map((stroke, index) => (
    <G
      key={index}
      transform={`translate(${formatPoint(stroke[0])}) ${getMarkerScale(template, magnification)}`}
    >
      <Circle r={3.5} fill={palette.brand} stroke={palette.surface} strokeWidth={0.6} />
      <Text
        y={1.45}
        textAnchor="middle"
        fontSize={4.1}
        fontFamily={FONT_FAMILIES.heavy}
        fill={palette['on-brand']}
      >
        {drawnCount + index + 1}
      </Text>
    </G>
  ));
}
