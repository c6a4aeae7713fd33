import type { Tone } from '@akson/thai';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeProvider';
import type { ColorToken } from '../../theme/tokens';
import { ROUND_PEN } from '../drawing/InkPath';

/** Pitch over time, in a 60 × 44 view box. */
const CONTOURS: Record<Tone, string> = {
  mid: 'M6 21 Q34 21 54 24',
  low: 'M6 28 Q24 37 54 38',
  falling: 'M6 14 C20 -2 38 2 54 37',
  high: 'M6 19 Q36 19 54 5',
  rising: 'M6 29 C22 44 40 40 54 8',
};

interface ToneContourProps {
  tone: Tone;
  width: number;
  color?: ColorToken;
}

export function ToneContour({ tone, width, color = 'primary' }: ToneContourProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={width} height={(width * 44) / 60} viewBox="0 0 60 44" aria-hidden>
      <Path d="M0 1H60M0 22H60M0 43H60" stroke={palette.guide} strokeWidth={1} />
      <Path {...ROUND_PEN} d={CONTOURS[tone]} stroke={palette[color]} strokeWidth={4} />
    </Svg>
  );
}
