import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { PALETTES } from '@/constants/theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'panel'];
const HEROES = ['commons', 'lords'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  foreground: [...SURFACES, 'dimmed', 'warning', 'ayeTint', 'noTint'],
  secondary: [...SURFACES, 'dimmed'],
  link: SURFACES,
  lordsLink: SURFACES,
  danger: SURFACES,
  aye: [...SURFACES, 'ayeTint'],
  no: [...SURFACES, 'noTint'],
  warningText: [...SURFACES, 'warning'],
  onHero: HEROES,
  onHeroSecondary: HEROES,
  accent: HEROES,
  onAccent: ['accent'],
  panel: ['foreground'],
};

const pairs = Object.keys(PALETTES).flatMap((scheme) =>
  Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => ({ scheme, text, background })),
  ),
);

test.each(pairs)(
  '$text on $background has a contrast of 4.5 in scheme=$scheme',
  ({ scheme, text, background }) => {
    expect(colord(PALETTES[scheme][text]).contrast(PALETTES[scheme][background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
