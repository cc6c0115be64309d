/** Design tokens. tailwind.config.js turns each color into a class; SVG props read them through useTheme. */

const INVARIANT_COLORS = {
  accent: '#F0B929',
  onAccent: '#0F1F19',
  onHero: '#FFFFFF',
  onHeroSecondary: '#DCEAE2',
  heroTile: '#FFFFFF1A',
  brand: '#0B4430',
};

export const PALETTES = {
  light: {
    ...INVARIANT_COLORS,
    background: '#EDF3EE',
    panel: '#FFFFFF',
    foreground: '#0F1F19',
    secondary: '#4F6159',
    border: '#D9E4DC',
    dimmed: '#E4EBE6',
    vacant: '#B9C1BC',
    commons: '#0B4430',
    lords: '#6B1429',
    link: '#0A6A44',
    lordsLink: '#8C1D38',
    aye: '#0B6E78',
    ayeTint: '#E2EEEF',
    no: '#7A3E9D',
    noTint: '#EFE8F3',
    warning: '#FCF1D6',
    warningText: '#7A4A00',
    danger: '#B3261E',
  },
  dark: {
    ...INVARIANT_COLORS,
    background: '#09130F',
    panel: '#14231C',
    foreground: '#EAF2ED',
    secondary: '#A0B3A9',
    border: '#25392F',
    dimmed: '#24352C',
    vacant: '#58665E',
    commons: '#11523B',
    lords: '#7A1B33',
    link: '#77DBA8',
    lordsLink: '#F3A6B8',
    aye: '#5FD0DA',
    ayeTint: '#1D3833',
    no: '#CDA2EE',
    noTint: '#2D3039',
    warning: '#3B2C0C',
    warningText: '#F6D271',
    danger: '#F6A9A2',
  },
};

export const FONT_FAMILIES = {
  heading: 'SplineSans_700Bold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
};

export const TEXT_SIZES = {
  display: { fontSize: 28, lineHeight: 34 },
  title: { fontSize: 21, lineHeight: 27 },
  heading: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  footnote: { fontSize: 12, lineHeight: 16 },
};

export const SCREEN_MARGIN = 16;
