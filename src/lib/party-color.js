import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { PARTY_IDS, SPEAKER_PARTY_IDS, UNKNOWN_PARTY } from '@/constants/parties';
import { PALETTES } from '@/constants/theme';

extend([a11yPlugin]);

/** The least contrast ratio of a seat against the panel, for each color scheme. */
export const MIN_SEAT_CONTRAST = { light: 1.6, dark: 2.4 };

const LIGHTNESS_STEP = 0.02;
const NON_AFFILIATED_COLOR = '#7A8793';
// Multiples of the golden angle keep the hues of consecutive party ids far apart.
const GOLDEN_ANGLE_DEGREES = 137.508;

const adjustedColors = { light: new Map(), dark: new Map() };

function getBaseColor({ id, color }) {
  if (color) return color;
  if (id === PARTY_IDS.nonAffiliated || id === UNKNOWN_PARTY.id) return NON_AFFILIATED_COLOR;
  return colord({ h: Math.abs(id * GOLDEN_ANGLE_DEGREES) % 360, s: 40, l: 50 }).toHex();
}

function adjustLightness(baseColor, scheme) {
  const step = scheme === 'dark' ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let color = colord(baseColor);
  while (color.contrast(PALETTES[scheme].panel) < MIN_SEAT_CONTRAST[scheme]) color = color.lighten(step);
  return color.toHex();
}

/**
 * Returns the display color of `party` ({ id, color }) in `scheme` ('light' or 'dark'): Parliament's color, with
 * its lightness changed only as far as MIN_SEAT_CONTRAST requires. A null `party` is a vacant seat.
 */
export function getPartyColor(party, scheme) {
  if (!party) return PALETTES[scheme].vacant;
  if (SPEAKER_PARTY_IDS.includes(party.id)) return PALETTES[scheme].foreground;

  const cache = adjustedColors[scheme];
  const cacheKey = party.color ?? party.id;
  if (!cache.has(cacheKey)) cache.set(cacheKey, adjustLightness(getBaseColor(party), scheme));
  return cache.get(cacheKey);
}

/** Returns white or near-black, whichever has more contrast against `backgroundColor`. */
export function getLabelColor(backgroundColor) {
  const { onHero: lightColor, onAccent: darkColor } = PALETTES.light;
  const background = colord(backgroundColor);
  return background.contrast(lightColor) >= background.contrast(darkColor) ? lightColor : darkColor;
}
