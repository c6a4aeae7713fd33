import { Children, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useFontScale, usePalette } from '../theme/ThemeProvider';
import {
  TEXT_STYLES,
  THAI_LINE_HEIGHT_RATIO,
  THAI_SIZE_RATIO,
  type ColorToken,
  type TextVariant,
} from '../theme/tokens';
import { ThaiText } from './ThaiText';

/** The capture group makes `split` return the Thai runs at the odd indices. */
const THAI_RUN_PATTERN = /([\u0E00-\u0E7F◌]+)/;

/** Sarabun's own line height is 1.3 em; a smaller value shrinks the text box on phones. */
const MIXED_LINE_HEIGHT_RATIO = 1.35;

/** Padding gives the outer lines the height that Thai marks need, without spacing the inner ones. */
function getMixedScriptStyle(thaiFontSize: number): TextStyle {
  return {
    lineHeight: Math.ceil(thaiFontSize * MIXED_LINE_HEIGHT_RATIO),
    paddingVertical: (thaiFontSize * (THAI_LINE_HEIGHT_RATIO - MIXED_LINE_HEIGHT_RATIO)) / 2,
  };
}

interface TypographyProps extends Omit<TextProps, 'style' | 'children'> {
  children: string | number | (string | number)[];
  variant?: TextVariant;
  color?: ColorToken;
}

/** Interface text. Thai inside it is set in ThaiText. */
export function Typography({
  children,
  variant = 'body',
  color = 'primary',
  ...textProps
}: TypographyProps): ReactNode {
  const palette = usePalette();
  const runs = Children.toArray(children).join('').split(THAI_RUN_PATTERN);
  const fontScale = useFontScale();
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];
  const thaiFontSize = fontSize * THAI_SIZE_RATIO;
  return (
    <Text
      allowFontScaling={false}
      style={{
        fontFamily,
        fontSize: fontSize * fontScale,
        lineHeight: lineHeight * fontScale,
        ...(runs.length > 1 && getMixedScriptStyle(thaiFontSize * fontScale)),
        color: palette[color],
      }}
      {...textProps}
    >
      {runs.map((run, index) =>
        index % 2 === 0 ? (
          run
        ) : (
          <ThaiText key={index} size={thaiFontSize} color={color} isInline>
            {run}
          </ThaiText>
        ),
      )}
    </Text>
  );
}
