import { StyleSheet, View } from 'react-native';

import { Badge, Icon, type IconName, Text } from '@/components/design-system';
import { spacing, type Tone } from '@/constants/theme';
import type { QueuedRequest } from '@/hooks/useQueuedRequests';
import type { RequestDetail } from '@/lib/api/generated';
import { formatDateRange, formatDuration } from '@/lib/format';
import { formatPeopleCount } from '@/lib/requestFormat';

type DisplayedRequest = RequestDetail | QueuedRequest;

/** A longer title takes the smaller heading style. */
export const MAX_LARGE_TITLE_LENGTH = 28;

const STATUS_BADGES: Record<DisplayedRequest['status'], { label: string; tone: Tone }> = {
  queued: { label: 'Waiting', tone: 'neutral' },
  searching: { label: 'Searching', tone: 'primary' },
  open: { label: 'Open', tone: 'primary' },
  scheduled: { label: 'Scheduled', tone: 'success' },
  failed: { label: 'No times', tone: 'error' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} color="muted" />
      <Text variant="caption" color="muted" style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

export function RequestHeading({ request }: { request: DisplayedRequest }) {
  const { title, status, durationMin, rangeStart, rangeEnd, participantCount, location } = request;
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          style={styles.title}
        >
          {title}
        </Text>
        <Badge {...STATUS_BADGES[status]} />
      </View>
      <View style={styles.facts}>
        <Fact icon="clock" text={formatDuration(durationMin)} />
        <Fact icon="calendar" text={formatDateRange(rangeStart, rangeEnd)} />
        <Fact icon="users" text={formatPeopleCount(participantCount)} />
        {location ? <Fact icon="map-pin" text={location} /> : null}
        {request.note ? <Fact icon="file-text" text={request.note} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  // The badge wraps above a title that needs the whole width.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  factText: { flexShrink: 1 },
});
