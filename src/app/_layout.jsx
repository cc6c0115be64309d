import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { Toast } from '@/components/ui/toast';
import { useAlertNavigation } from '@/hooks/use-alerts';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

// A screen that is opened from a link or an alert has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useAlertNavigation();
  return (
    <BottomSheetModalProvider>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      <Toast />
    </BottomSheetModalProvider>
  );
}
