import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import {
  FONT_FAMILIES,
  MAXIMUM_FONT_SCALE,
  THAI_FONT_SIZES,
  THAI_LINE_HEIGHT_RATIO,
  type ColorToken,
} from '../theme/tokens';

export type ThaiFont = 'school' | 'sign' | 'handwriting';

interface ThaiTextProps {
  children: string;
  /** A token, or a font size computed from the available space. */
  size?: keyof typeof THAI_FONT_SIZES | number;
  font?: ThaiFont;
  color?: ColorToken;
  /** True inside a sentence, whose Typography sets the line height. */
  isInline?: boolean;
  /** True inside a box of fixed size, where the system font scale must not apply. */
  isFixedSize?: boolean;
  numberOfLines?: number;
  className?: string;
}

export function ThaiText({
  children,
  size = 'medium',
  font = 'school',
  color = 'primary',
  isInline = false,
  isFixedSize = false,
  ...textProps
}: ThaiTextProps): ReactNode {
  const palette = usePalette();
  const fontSize = typeof size === 'number' ? size : THAI_FONT_SIZES[size];
  // Only the placeholder font has a glyph for U+25CC.
  const fontFamily = FONT_FAMILIES[children.includes('◌') ? 'placeholder' : font];
  const lineHeight = isInline ? undefined : Math.ceil(fontSize * THAI_LINE_HEIGHT_RATIO);
  return (
    <Text
      accessibilityLanguage="th"
      maxFontSizeMultiplier={isFixedSize ? 1 : MAXIMUM_FONT_SCALE}
      style={{ fontFamily, fontSize, lineHeight, color: palette[color] }}
      {...textProps}
    >
      {children}
    </Text>
  );
}
