import { isCombiningMark } from '@akson/thai';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/tokens';
import { ThaiText, type ThaiFont } from '../ThaiText';

/** Font size as a share of the box, by the number of letters that stand side by side. */
const SIZE_RATIOS = [0.55, 0.55, 0.47, 0.39, 0.31];

/** A letter's body sits this far below the centre of its line, in em. */
const BODY_OFFSET = 0.1;

interface GlyphProps {
  glyph: string;
  font?: ThaiFont;
  color?: ColorToken;
}

/** A character or vowel form, scaled to fit a square or circle of `boxSize` points. */
export function Glyph({
  glyph,
  boxSize,
  ...textProps
}: GlyphProps & { boxSize: number }): ReactNode {
  const letterCount = [...glyph].filter(codePoint => !isCombiningMark(codePoint)).length;
  const fontSize = Math.round(boxSize * SIZE_RATIOS[Math.min(letterCount, SIZE_RATIOS.length - 1)]);
  return (
    <View className="self-stretch" style={{ top: -fontSize * BODY_OFFSET }}>
      <ThaiText size={fontSize} isFixedSize className="text-center" {...textProps}>
        {glyph}
      </ThaiText>
    </View>
  );
}

export function GlyphTile({
  className = 'bg-muted',
  ...glyphProps
}: GlyphProps & { className?: string }): ReactNode {
  return (
    <View className={clsx('h-12 w-12 justify-center rounded-control', className)}>
      <Glyph boxSize={50} {...glyphProps} />
    </View>
  );
}
