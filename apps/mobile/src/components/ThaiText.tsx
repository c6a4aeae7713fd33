import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { useFontScale, usePalette } from '../theme/ThemeProvider';
import {
  FONT_FAMILIES,
  THAI_FONT_SIZES,
  THAI_LINE_HEIGHT_RATIO,
  type ColorToken,
} from '../theme/tokens';

export type ThaiFont = 'school' | 'sign' | 'handwriting';

const LEFT_OVERHANG_PATTERN = /^[โใไ]/;
const RIGHT_OVERHANG_PATTERN = /[\u0E31\u0E47-\u0E4E]$/;
const NO_BREAK_SPACE = '\u00A0';
const SPACE_WIDTH_RATIO = 0.24;

/**
 * Phones clip ink at the text box, and Android does so inside the padding. A space widens the box
 * where a glyph overhangs it, and a negative margin takes that width back.
 */
function fitTextBox(text: string, fontSize: number): { text: string; boxStyle: TextStyle } {
  const prefix = LEFT_OVERHANG_PATTERN.test(text) ? NO_BREAK_SPACE : '';
  const suffix = RIGHT_OVERHANG_PATTERN.test(text) ? NO_BREAK_SPACE : '';
  const spaceWidth = fontSize * SPACE_WIDTH_RATIO;
  return {
    text: prefix + text + suffix,
    boxStyle: {
      lineHeight: Math.ceil(fontSize * THAI_LINE_HEIGHT_RATIO),
      marginLeft: prefix ? -spaceWidth : 0,
      marginRight: suffix ? -spaceWidth : 0,
    },
  };
}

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
  const fontScale = useFontScale();
  const baseSize = typeof size === 'number' ? size : THAI_FONT_SIZES[size];
  const fontSize = isFixedSize ? baseSize : baseSize * fontScale;
  // Only the placeholder font has a glyph for U+25CC.
  const fontFamily = FONT_FAMILIES[children.includes('◌') ? 'placeholder' : font];
  const { text, boxStyle } = isInline
    ? { text: children, boxStyle: {} }
    : fitTextBox(children, fontSize);
  return (
    <Text
      accessibilityLanguage="th"
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color: palette[color], ...boxStyle }}
      {...textProps}
    >
      {text}
    </Text>
  );
}
