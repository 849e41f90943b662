import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconButton, Text, Touchable } from '@/components/design-system';
import { DayTrack } from '@/components/profile';
import { sizes, spacing } from '@/constants/theme';
import type { Profile } from '@/lib/api/generated';
import { formatWeekday, getDayRanges, summarizeWeek, WEEKDAYS } from '@/lib/availability';
import { formatTimeZone } from '@/lib/format';

import { formatLimits } from './limits';

interface ProfileCardProps {
  profile: Profile;
  onPress: () => void;
  onMenuPress: () => void;
}

export function ProfileCard({ profile, onPress, onMenuPress }: ProfileCardProps) {
  const { name, isDefault, timeZone, windows } = profile;
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.header}>
          <View style={styles.nameRow}>
            <Text variant="heading" style={styles.name}>
              {name}
            </Text>
            {isDefault && <Badge label="Default" icon="star" />}
          </View>
          <Text variant="caption" color="muted">
            {formatTimeZone(timeZone)} time
          </Text>
        </View>

        <View aria-hidden style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.day}>
              <DayTrack windows={windows} weekday={weekday} isVertical />
              <Text
                variant="badge"
                align="center"
                color={getDayRanges(windows, weekday).length > 0 ? 'default' : 'muted'}
                allowFontScaling={false}
              >
                {formatWeekday(weekday, 'ddd')}
              </Text>
            </View>
          ))}
        </View>

        <View style={styles.summary}>
          {summarizeWeek(windows).map(({ days, times }) => (
            <View key={days} style={styles.summaryRow}>
              <Text variant="captionStrong">{days}</Text>
              <Text variant="caption" color="secondary" align="right" style={styles.times}>
                {times}
              </Text>
            </View>
          ))}
        </View>

        <View style={styles.limits}>
          {formatLimits(profile).map((label) => (
            <Badge key={label} label={label} tone="neutral" />
          ))}
        </View>
      </Touchable>
      <IconButton
        icon="more-horizontal"
        color="muted"
        label={`Options for ${name}`}
        onPress={onMenuPress}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: spacing.md, padding: spacing.lg },
  header: { gap: 2, paddingRight: sizes.touchTarget },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  week: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, gap: spacing.xs },
  summary: { gap: spacing.xs },
  summaryRow: { flexDirection: 'row', gap: spacing.md },
  times: { flex: 1 },
  limits: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
