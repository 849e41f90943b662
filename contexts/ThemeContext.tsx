import createContextHook from '@nkzw/create-context-hook';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

export const [ThemeProvider, useTheme] = createContextHook<Theme>(
  () => (useColorScheme() === 'dark' ? darkTheme : lightTheme),
  lightTheme,
);
