import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Applies the theme to the parts that the system draws: keyboard, pickers, share sheet and root view. */
export const systemAppearance = {
  setPreference: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setBackgroundColor: (color) => SystemUI.setBackgroundColorAsync(color),
};
