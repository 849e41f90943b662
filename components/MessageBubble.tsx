import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/design-system';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** An outgoing chat message. */
export function MessageBubble({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
      <Text color="onPrimary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: 270,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.hero,
    borderBottomRightRadius: spacing.xs,
  },
});
