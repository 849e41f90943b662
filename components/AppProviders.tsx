import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FeedbackProvider } from '@/contexts/FeedbackContext';
import { NotificationSettingsProvider } from '@/contexts/NotificationSettingsContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';

const FONT_ASSETS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Feather.font };

/** Applies the theme to the status bar, the window and the navigators. */
function SystemTheme({ children }: PropsWithChildren) {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.page, card: colors.card };
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style="auto" />
      {children}
    </NavigationThemeProvider>
  );
}

export function AppProviders({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <SystemTheme>
            <FeedbackProvider>
              <SessionProvider>
                <NotificationSettingsProvider>
                  {(areFontsLoaded || fontError) && children}
                </NotificationSettingsProvider>
              </SessionProvider>
            </FeedbackProvider>
          </SystemTheme>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
