import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AvatarStack, Badge, HeroCard, Icon, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { RequestSummary, SlotSummary } from '@/lib/api/generated';
import { formatRelativeDay, formatSlotRange } from '@/lib/format';
import { appendTimeZone, formatPeopleCount } from '@/lib/requestFormat';

import { WAITING_BADGE } from './cardContent';

interface NextUpCardProps {
  request: RequestSummary;
  slot: SlotSummary;
  hasQueuedChange: boolean;
}

export function NextUpCard({ request, slot, hasQueuedChange }: NextUpCardProps) {
  const { colors } = useTheme();
  const { id, title, location, people, attendeeCount, timeZone } = request;
  return (
    <HeroCard onPress={() => router.push(`/requests/${id}`)} style={styles.card}>
      <Text variant="label" color="onPrimary">
        Next up · {formatRelativeDay(slot.start)}
      </Text>
      <Text variant="heading" color="onPrimary" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <Text color="onPrimary">
        {appendTimeZone(formatSlotRange(slot.start, slot.end), timeZone)}
      </Text>
      <View style={styles.footer}>
        <Icon name={location ? 'map-pin' : 'users'} size={16} color="onPrimary" />
        <Text color="onPrimary" numberOfLines={1} style={styles.location}>
          {location ?? formatPeopleCount(attendeeCount)}
        </Text>
        <AvatarStack
          people={people}
          totalCount={attendeeCount}
          maxCount={3}
          ringColor={colors.heroEnd}
        />
      </View>
      {hasQueuedChange && <Badge {...WAITING_BADGE} style={styles.badge} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: spacing.lg },
  title: { marginTop: spacing.xs, fontSize: 24, lineHeight: 30 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.sm },
  location: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
