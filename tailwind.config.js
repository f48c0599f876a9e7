const { COLORS, FONT_SIZES, RADII } = require('./constants/design-tokens');

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/{app,components,services}/**/*.{ts,tsx}`, `${__dirname}/dev/preview/stand-ins/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets each variable to the colour's RGB channels.
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    fontSize: mapValues(FONT_SIZES, ([size, lineHeight]) => [`${size}px`, `${lineHeight}px`]),
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
};
