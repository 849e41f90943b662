import { StyleSheet, View } from 'react-native';

import { DateTile, Text } from '@/components/design-system';
import type { SlotDetail } from '@/lib/api/generated';
import { formatLongDate, formatTimeRange } from '@/lib/format';
import { formatFreeCounts, preventLineBreaks } from '@/lib/requestFormat';

interface SlotProps {
  slot: SlotDetail;
}

/** "Option 3 · Score 50.2" */
export function SlotScore({ slot }: SlotProps) {
  return (
    <Text variant="caption" color="muted">
      Option {slot.optionNumber} · Score {slot.score.toFixed(1)}
    </Text>
  );
}

/** "3 confirmed · 4 of 5 free · 1 waiting" */
export function SlotCounts({ slot, isEmphasized }: SlotProps & { isEmphasized?: boolean }) {
  const isGreen = isEmphasized && slot.confirmedCount > 0;
  return (
    <Text variant="caption" color="muted" style={styles.counts}>
      <Text variant={isGreen ? 'captionStrong' : 'caption'} color={isGreen ? 'success' : 'muted'}>
        {slot.confirmedCount} confirmed
      </Text>
      {` · ${formatFreeCounts(slot)}`}
    </Text>
  );
}

export function MostConfirmedMark({ slot }: SlotProps) {
  if (!slot.isMostConfirmed) return null;
  return (
    <Text variant="captionStrong" color="primary">
      Most confirmed
    </Text>
  );
}

export function SlotHeadline({ slot }: SlotProps) {
  const times = formatTimeRange(slot.start, slot.end).split(' – ');
  return (
    <View style={styles.headline}>
      <DateTile date={slot.start} tone="solid" size="large" />
      <View style={styles.headlineText}>
        <Text variant="heading">{times.map(preventLineBreaks).join(' – ')}</Text>
        <Text color="secondary">{formatLongDate(slot.start)}</Text>
        <MostConfirmedMark slot={slot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexShrink: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  headlineText: { flex: 1 },
});
