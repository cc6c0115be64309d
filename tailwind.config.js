const { FONT_FAMILIES, PALETTES, TEXT_SIZES } = require('./src/constants/theme');

const mapValues = (object, mapEntry) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapEntry(value, name)]));

module.exports = {
  content: [`${__dirname}/src/**/*.{js,jsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider assigns each variable from the active palette.
    colors: { transparent: 'transparent', ...mapValues(PALETTES.light, (_, name) => `var(--${name})`) },
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TEXT_SIZES, ({ fontSize, lineHeight }) => [`${fontSize}px`, `${lineHeight}px`]),
    extend: { borderRadius: { panel: '16px', control: '14px' } },
  },
};
