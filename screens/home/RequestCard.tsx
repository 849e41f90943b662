import { router } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  AvailabilityBar,
  AvatarStack,
  Badge,
  Card,
  DateTile,
  Icon,
  Text,
} from '@/components/design-system';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useConnection';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import type { QueuedRequest } from '@/hooks/useQueuedRequests';
import type { RequestSummary } from '@/lib/api/generated';
import { getAvailabilityCounts } from '@/lib/requestFormat';

import {
  type CardContent,
  describeCard,
  describeSearchingCard,
  WAITING_BADGE,
} from './cardContent';

/** A longer title needs the card's whole width, so the badge goes below it. */
const MAX_INLINE_TITLE_LENGTH = 28;
/** A search can end within a few frames of the reconnection that sent it. */
const MIN_SEARCH_DISPLAY_MS = 1200;

/** True from the moment that a queued request is sent until MIN_SEARCH_DISPLAY_MS later. */
function useIsLeavingQueue(isQueued: boolean): boolean {
  const isOnline = useIsOnline();
  const [wasQueued, setWasQueued] = useState(isQueued);
  useEffect(() => {
    if (isQueued || !wasQueued) return;
    const timer = setTimeout(() => setWasQueued(false), MIN_SEARCH_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [isQueued, wasQueued]);
  return wasQueued && isOnline;
}

function Tile({ tile, tileTone }: CardContent) {
  const { tones } = useTheme();
  if (typeof tile !== 'string') return <DateTile date={tile.start} tone={tileTone} />;
  return (
    <View style={[styles.iconTile, { backgroundColor: tones[tileTone].tint }]}>
      {tile === 'search' ? (
        <ActivityIndicator aria-hidden color={tones[tileTone].text} />
      ) : (
        <Icon name={tile} color={tileTone} />
      )}
    </View>
  );
}

interface RequestCardProps {
  request: RequestSummary | QueuedRequest;
  hasQueuedChange: boolean;
}

export const RequestCard = memo(function RequestCard({
  request,
  hasQueuedChange,
}: RequestCardProps) {
  const isLeavingQueue = useIsLeavingQueue(request.status === 'queued');
  const content = isLeavingQueue ? describeSearchingCard(request) : describeCard(request);
  const badge = hasQueuedChange ? WAITING_BADGE : content.badge;
  const isStacked = useIsCompactWidth() || request.title.length > MAX_INLINE_TITLE_LENGTH;
  return (
    <Card
      stripe={content.stripe}
      onPress={() => router.push(`/requests/${request.id}`)}
      style={styles.card}
    >
      <View style={styles.row}>
        <Tile {...content} />
        <View style={isStacked ? styles.stackedBody : styles.inlineBody}>
          <View style={!isStacked && styles.inlineText}>
            <Text variant="cardTitle" numberOfLines={3}>
              {request.title}
            </Text>
            <Text variant="caption" color="muted">
              {content.subtitle}
            </Text>
          </View>
          {badge && <Badge {...badge} />}
          {!badge && request.status !== 'queued' && (
            <AvatarStack people={request.people} totalCount={request.attendeeCount} maxCount={3} />
          )}
        </View>
      </View>
      {content.availability && <AvailabilityBar {...getAvailabilityCounts(content.availability)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineText: { flex: 1 },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: 6 },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 52,
    borderRadius: radii.control,
  },
});
