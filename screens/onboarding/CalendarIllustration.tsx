import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/design-system';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatClockTime } from '@/lib/format';

const BLOCKS = [
  { time: '18:00', label: 'Busy', icon: 'slash', tone: 'neutral' },
  { time: '19:45', label: 'Dinner with Sam', icon: 'check', tone: 'success' },
] as const;

export function CalendarIllustration() {
  const { tones } = useTheme();
  return (
    <Card
      accessible
      role="img"
      aria-label="An evening in a calendar. Dinner is suggested after a busy time."
      style={styles.card}
    >
      {BLOCKS.map(({ time, label, icon, tone }) => (
        <View key={time} style={styles.row}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1} style={styles.time}>
            {formatClockTime(time)}
          </Text>
          <View
            style={[
              styles.row,
              styles.block,
              { backgroundColor: tones[tone].tint, borderColor: tones[tone].text },
            ]}
          >
            <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1} style={styles.label}>
              {label}
            </Text>
            <Icon name={icon} size={16} color={tone} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { width: 58 },
  block: { flex: 1, padding: spacing.md, borderLeftWidth: 3, borderRadius: radii.badge },
  label: { flex: 1 },
});
