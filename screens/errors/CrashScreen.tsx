import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';

function CrashMessage({ retry }: ErrorBoundaryProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <ErrorState title="Something went wrong" message="Your plans are safe." onRetry={retry} />
    </View>
  );
}

/** Replaces the root layout and its providers after an uncaught rendering error. */
export function CrashScreen(props: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <CrashMessage {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});
