import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/design-system';

/** Renders nothing if `message` is undefined. */
export function FieldError({ message, isCentered }: { message?: string; isCentered?: boolean }) {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.row, isCentered && styles.centered]}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={14} color="error" />
      </View>
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  centered: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
