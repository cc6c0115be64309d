import { TEXT_SIZES } from '@/constants/theme';

/** The phones that each scenario is captured on. `insets` are the status bar and the home bar. */
export const VARIANTS = {
  light: { colorScheme: 'light', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  dark: { colorScheme: 'dark', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  small: { colorScheme: 'light', width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  'large-text': {
    colorScheme: 'dark',
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
    fontScale: 2,
  },
};

/** A browser has no system text size, so this stylesheet scales the text-size classes instead. */
export function buildFontScaleStylesheet(fontScale) {
  const inputRule = `input[class*='text-[15px]']{font-size:${15 * fontScale}px!important}`;
  return Object.entries(TEXT_SIZES)
    .map(
      ([name, { fontSize, lineHeight }]) =>
        `.text-${name}{font-size:${fontSize * fontScale}px!important;line-height:${lineHeight * fontScale}px!important}`,
    )
    .concat(inputRule)
    .join('');
}
