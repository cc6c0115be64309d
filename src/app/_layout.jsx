import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { Toast } from '@/components/ui/toast';
import { useAlertNavigation } from '@/hooks/use-alerts';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

// A screen that is opened from a link or an alert has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

/** The native stack shows its theme's background behind a transition, as at the screen's corners on iOS. */
function getNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export default function RootLayout() {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  useAlertNavigation();
  return (
    <BottomSheetModalProvider>
      <ThemeProvider value={getNavigationTheme(theme)}>
        <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }} />
      </ThemeProvider>
      <Toast />
    </BottomSheetModalProvider>
  );
}
