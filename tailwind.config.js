const defaults = require('tailwindcss/defaultTheme');
const { fontFamilies, palettes, typeScale } = require('./utils/theme');

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));

const rem = (points) => `${points / 16}rem`;
const inPixels = (scale) =>
  mapValues(scale, (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Poppins is a family of its own, so `font-bold` must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...mapValues(palettes.dark, (_, token) => `rgb(var(--${token}) / <alpha-value>)`),
    },
    // A browser's font size enlarges text and nothing else, as a phone's text size does.
    fontSize: mapValues(typeScale, (sizes) => sizes.map(rem)),
    spacing: inPixels(defaults.spacing),
    borderRadius: inPixels(defaults.borderRadius),
    extend: {
      fontFamily: mapValues(fontFamilies, (family) => [family, 'system-ui', 'sans-serif']),
    },
  },
};
