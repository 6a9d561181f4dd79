const { fontFamilies, palettes } = require('./utils/theme');

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));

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
    extend: {
      fontFamily: mapValues(fontFamilies, (family) => [family, 'system-ui', 'sans-serif']),
    },
  },
};
