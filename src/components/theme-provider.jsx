import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ThemeContext, usePreferredTheme } from '@/hooks/use-theme';

/** Provides the active palette as CSS variables, for classes, and through ThemeContext, for props. */
export function ThemeProvider({ children }) {
  const theme = usePreferredTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(theme.colors).map(([name, color]) => [`--${name}`, color]))),
    [theme],
  );

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </View>
    </ThemeContext>
  );
}
