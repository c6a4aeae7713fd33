import { useMemo, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { Stroke } from '../../data/strokes/types';
import { usePalette } from '../../theme/ThemeProvider';
import type { ColorToken } from '../../theme/tokens';
import { toSvgPath } from './svgPaths';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

export const ROUND_PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface InkPathProps {
  strokes: Stroke[];
  color: ColorToken;
  width: number;
  dashLengths?: [number, number];
}

export function InkPath({ strokes, color, width, dashLengths }: InkPathProps): ReactNode {
  const palette = usePalette();
  const path = useMemo(() => toSvgPath(strokes), [strokes]);
  return (
    <Path
      {...ROUND_PEN}
      d={path}
      stroke={palette[color]}
      strokeWidth={width}
      strokeDasharray={dashLengths}
    />
  );
}
