import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/AppProviders';
import { RootNavigator } from '@/components/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/screens/errors/CrashScreen';

// Keeps the tabs under a route that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
