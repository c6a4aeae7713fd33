const mapValues = require('lodash/mapValues');
const { PALETTES, RADII, SIZES } = require('./src/theme/tokens');

const toPixels = values => mapValues(values, value => `${value}px`);

module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.tsx', '!./src/**/*.test.tsx'] },
  presets: [require('nativewind/preset')],
  // ThemeProvider switches the colour variables; no class uses the `dark:` variant.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, token) => `var(--${token})`),
    },
    borderRadius: toPixels(RADII),
    extend: { spacing: toPixels(SIZES) },
  },
};
