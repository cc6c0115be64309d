import { Text as NativeText } from 'react-native';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  display: 'font-heading text-display',
  title: 'font-heading text-title',
  heading: 'font-heading text-heading',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  footnote: 'font-regular text-footnote',
  footnoteStrong: 'font-strong text-footnote',
  overline: 'font-strong text-footnote uppercase tracking-[1.2px]',
};

// Tailwind generates only the class names that appear whole in the source.
const TONE_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  panel: 'text-panel',
  link: 'text-link',
  lordsLink: 'text-lordsLink',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onHero: 'text-onHero',
  onHeroSecondary: 'text-onHeroSecondary',
  aye: 'text-aye',
  no: 'text-no',
  warningText: 'text-warningText',
  danger: 'text-danger',
};

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** `tone` is a color token. `className` is for layout and alignment only. */
export function Text({ variant = 'body', tone = 'foreground', isTabular, className = '', style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}
