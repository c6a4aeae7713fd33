import type { ReactNode } from 'react';
import { isMastered } from '../../domain/progress/mastery';
import { ProgressRing } from '../ProgressRing';
import { Glyph } from './Glyph';

interface MasteryRingProps {
  glyph: string;
  mastery?: number;
  size?: number;
  isExcluded?: boolean;
  isAnimated?: boolean;
}

export function MasteryRing({
  glyph,
  mastery = 0,
  size = 50,
  isExcluded = false,
  isAnimated,
}: MasteryRingProps): ReactNode {
  const includedColor = isMastered(mastery) ? 'brand-subtle' : 'background';
  return (
    <ProgressRing
      fraction={mastery}
      size={size}
      thickness={3}
      arcColor={isExcluded ? 'guide' : 'progress'}
      fillColor={isExcluded ? 'muted' : includedColor}
      isAnimated={isAnimated}
    >
      <Glyph glyph={glyph} boxSize={size} color={isExcluded ? 'tertiary' : 'primary'} />
    </ProgressRing>
  );
}
