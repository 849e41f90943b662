import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition, useAnimatedStyle } from 'react-native-reanimated';

import {
  AvailabilityBar,
  AvatarStack,
  Badge,
  Button,
  Card,
  DateTile,
  Row,
  RowGroup,
  SectionLabel,
  Text,
  Touchable,
  useTransitionValue,
} from '@/components/design-system';
import { durations, spacing } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import type { RequestDetail, SlotDetail } from '@/lib/api/generated';
import { formatTimeRange } from '@/lib/format';
import { getAvailabilityCounts } from '@/lib/requestFormat';

import { listParticipantsInState } from './participants';
import { MostConfirmedMark, SlotCounts, SlotHeadline, SlotScore } from './SlotParts';
import { SlotSheet } from './SlotSheet';
import { formatTimeFilter } from './timeFilter';
import type { RequestActions } from './useRequestActions';

const REORDER_TRANSITION = LinearTransition.duration(durations.normal);

interface RankedOptionsProps {
  request: RequestDetail;
  actions: RequestActions;
}

interface SlotCardProps {
  slot: SlotDetail;
  onPress: () => void;
}

function RiseIn({ children }: { children: ReactNode }) {
  const progress = useTransitionValue(1, 0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

function BestSlotCard({ request, actions, slot, onPress }: RankedOptionsProps & SlotCardProps) {
  return (
    <Card isHighlighted style={styles.bestCard}>
      <RiseIn key={slot.id}>
        <Touchable onPress={onPress} style={styles.bestCard}>
          <View style={styles.spread}>
            <Badge label="Best time" icon="star" />
            <SlotScore slot={slot} />
          </View>
          <SlotHeadline slot={slot} />
          <View style={styles.availability}>
            <AvailabilityBar {...getAvailabilityCounts(slot)} />
            <View style={styles.countsRow}>
              <SlotCounts slot={slot} isEmphasized />
              <AvatarStack
                people={listParticipantsInState(request, slot, 'confirmed')}
                size={26}
                maxCount={3}
              />
            </View>
          </View>
        </Touchable>
      </RiseIn>
      <Button
        label="Choose this time"
        disabled={!request.actions.includes('choose') && !actions.isSubmitting}
        isLoading={actions.isSubmitting}
        onPress={() => actions.chooseSlot(slot)}
      />
    </Card>
  );
}

function SlotRow({ slot, onPress }: SlotCardProps) {
  const isCompact = useIsCompactWidth();
  const availability = (
    <View style={styles.rowAvailability}>
      <SlotCounts slot={slot} />
      <AvailabilityBar {...getAvailabilityCounts(slot)} />
    </View>
  );
  return (
    <Animated.View layout={REORDER_TRANSITION}>
      <Touchable onPress={onPress} style={styles.row}>
        <View style={styles.rowSummary}>
          <DateTile date={slot.start} tone="neutral" />
          <View style={styles.rowBody}>
            <View style={styles.spread}>
              <Text variant="bodyStrong">{formatTimeRange(slot.start, slot.end)}</Text>
              <SlotScore slot={slot} />
            </View>
            <MostConfirmedMark slot={slot} />
            {!isCompact && availability}
          </View>
        </View>
        {isCompact && availability}
      </Touchable>
    </Animated.View>
  );
}

function TimeFilterRow({ request, actions }: RankedOptionsProps) {
  const { timeOfDay, isImplied } = request.appliedTimeFilter;
  const filterText = formatTimeFilter(request.appliedTimeFilter);
  if (!filterText) return null;
  const impliedReason = timeOfDay === 'automatic' ? 'We skip the night' : 'Based on the title';
  return (
    <RowGroup>
      <Row
        icon="sunset"
        title={filterText}
        subtitle={isImplied ? impliedReason : 'As you asked'}
        trailing={
          <Button
            variant="link"
            label="Any time"
            disabled={!request.actions.includes('rerun')}
            onPress={() => actions.rerunSearch({ isAnyTime: true })}
          />
        }
      />
    </RowGroup>
  );
}

/** The organizer's view of the options, best first. */
export function RankedOptions({ request, actions }: RankedOptionsProps) {
  const [openSlotId, setOpenSlotId] = useState<string>();
  const [bestSlot, ...otherSlots] = request.slots;
  const openSlot = request.slots.find(({ id }) => id === openSlotId);
  return (
    <>
      {bestSlot && (
        <BestSlotCard
          {...{ request, actions }}
          slot={bestSlot}
          onPress={() => setOpenSlotId(bestSlot.id)}
        />
      )}
      {otherSlots.length > 0 && (
        <>
          <SectionLabel label="Other times" />
          <RowGroup>
            {otherSlots.map((slot) => (
              <SlotRow key={slot.id} slot={slot} onPress={() => setOpenSlotId(slot.id)} />
            ))}
          </RowGroup>
        </>
      )}
      <TimeFilterRow {...{ request, actions }} />
      {openSlot && (
        <SlotSheet
          {...{ request, actions }}
          slot={openSlot}
          onClose={() => setOpenSlotId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bestCard: { gap: spacing.md },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  availability: { gap: spacing.sm },
  countsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  rowSummary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowBody: { flex: 1 },
  rowAvailability: { gap: 6 },
});
