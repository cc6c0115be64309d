import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SplineSans_700Bold } from '@expo-google-fonts/spline-sans/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeContext, useLoadedRuntime } from '@/hooks/use-runtime';
import { ThemeProvider } from './theme-provider';

const FONTS = { Inter_400Regular, Inter_600SemiBold, SplineSans_700Bold, ...Feather.font };

/** Renders `children` once the stores and fonts are loaded. A font error falls back to the system font. */
export function AppProviders({ services, children }) {
  const runtime = useLoadedRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <ThemeProvider>{children}</ThemeProvider>
        </QueryClientProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
