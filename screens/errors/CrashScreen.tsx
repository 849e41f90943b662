import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { eraseStoredCache } from '@/lib/persistence';

function CrashMessage({ retry }: ErrorBoundaryProps) {
  const { colors } = useTheme();

  async function restartApp() {
    try {
      // Stored data that caused the error would cause it again. Offline, it cannot be replaced.
      if (onlineManager.isOnline()) await eraseStoredCache();
    } finally {
      await retry();
    }
  }

  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <ErrorState
        title="Something went wrong"
        message="That’s on us. Your plans are safe."
        onRetry={restartApp}
      />
    </ScrollView>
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
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
