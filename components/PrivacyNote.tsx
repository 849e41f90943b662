import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';

export function PrivacyNote({ text }: { text: string }) {
  return (
    <View style={styles.note}>
      <Icon name="lock" size={17} color="muted" />
      <Text variant="caption" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  text: { flex: 1 },
});
