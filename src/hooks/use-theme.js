import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { getPartyColor } from '@/lib/party-color';
import { usePreference } from './use-preferences';
import { useRuntime } from './use-runtime';

const createTheme = (scheme) => ({
  scheme,
  colors: PALETTES[scheme],
  getPartyColor: (party) => getPartyColor(party, scheme),
});
const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export const ThemeContext = createContext(THEMES.light);

/** Returns `{ scheme, colors, getPartyColor(party) }`, for props that cannot take a class. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns the theme that the appearance preference selects, and applies it to the system's own views. */
export function usePreferredTheme() {
  const { systemAppearance } = useRuntime();
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    systemAppearance.setPreference(appearance);
  }, [systemAppearance, appearance]);
  useEffect(() => {
    systemAppearance.setBackgroundColor(theme.colors.background);
  }, [systemAppearance, theme]);

  return theme;
}
