import clamp from 'lodash/clamp';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions, View } from 'react-native';
import { MAXIMUM_FONT_SCALE, PALETTES, type ColorScheme, type Palette } from './tokens';

const COLOR_VARIABLES = mapValues(PALETTES, palette =>
  vars(mapKeys(palette, (_, token) => `--${token}`)),
);

const SchemeContext = createContext<ColorScheme>('light');

const FontScaleContext = createContext(1);

/** Text applies this itself, because Android's maxFontSizeMultiplier does not limit line heights. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useActiveScheme(): ColorScheme {
  return useContext(SchemeContext);
}

/** Colours for props that take no class name, such as an SVG stroke. */
export function usePalette(): Palette {
  return PALETTES[useActiveScheme()];
}

/** Defines the colour variables for one window: the app's, or a modal's. */
export function ColorVariableScope({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[useActiveScheme()]}>
      {children}
    </View>
  );
}

interface ThemeProviderProps extends PropsWithChildren {
  preference: ColorScheme | 'system';
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAXIMUM_FONT_SCALE);
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <FontScaleContext value={fontScale}>
        <ColorVariableScope>{children}</ColorVariableScope>
      </FontScaleContext>
    </SchemeContext>
  );
}
