import { isThaiText } from '@akson/thai';
import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { useFontScale, usePalette } from '../theme/ThemeProvider';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  THAI_FONT_SIZES,
  THAI_LINE_HEIGHT_RATIO,
} from '../theme/tokens';

function getFontStyle(isThai: boolean, text: string, fontScale: number): TextStyle {
  if (!isThai) {
    return {
      fontFamily: FONT_FAMILIES[text.trim() && isThaiText(text) ? 'school' : 'regular'],
      fontSize: TEXT_STYLES.heading.fontSize * fontScale,
    };
  }
  const fontSize = THAI_FONT_SIZES.medium * fontScale;
  return {
    fontFamily: FONT_FAMILIES.school,
    fontSize,
    lineHeight: Math.ceil(fontSize * THAI_LINE_HEIGHT_RATIO),
  };
}

/** The border of the surrounding box shows the focus. */
const NO_OUTLINE: TextStyle = { outlineStyle: 'solid', outlineWidth: 0 };

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  isInvalid?: boolean;
  isThai?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input whose label only a screen reader presents. */
export function InputBox({
  label,
  isInvalid = false,
  isThai = false,
  leading,
  trailing,
  onFocus,
  ...inputProps
}: InputBoxProps): ReactNode {
  const palette = usePalette();
  const fontScale = useFontScale();

  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-brand' : 'border-muted';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-control border-2 bg-muted pl-3',
        isInvalid ? 'border-danger' : validBorderClassName,
      )}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.tertiary}
        cursorColor={palette.brand}

        allowFontScaling={false}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        className={clsx(
          'min-h-target min-w-0 flex-1 pl-0 pr-3 text-primary',
          isThai ? 'py-1' : 'py-3',
        )}
        style={{ ...NO_OUTLINE, ...getFontStyle(isThai, inputProps.value ?? '', fontScale) }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
