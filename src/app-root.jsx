import './global.css';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppProviders } from '@/components/app-providers';

// AppProviders hides the splash screen when the fonts and the stores are loaded.
SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
