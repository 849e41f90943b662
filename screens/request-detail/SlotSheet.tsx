import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AvailabilityBar,
  Avatar,
  Card,
  SectionLabel,
  Sheet,
  Text,
} from '@/components/design-system';
import { spacing } from '@/constants/theme';
import type { ParticipantState, RequestDetail, SlotDetail } from '@/lib/api/generated';
import { getAvailabilityCounts } from '@/lib/requestFormat';

import { formatParticipantName, listParticipantsInState } from './participants';
import { SlotCounts, SlotHeadline } from './SlotParts';
import { TimeZoneNote } from './TimeZoneNote';
import type { RequestActions } from './useRequestActions';

const STATE_LABELS: [ParticipantState, string][] = [
  ['confirmed', 'Confirmed'],
  ['free', 'Free, not confirmed'],
  ['pending', 'Waiting for a reply'],
  ['unavailable', 'Can’t make it'],
];

interface SlotSheetProps {
  request: RequestDetail;
  actions: RequestActions;
  slot: SlotDetail;
  onClose: () => void;
}

/** Who can come at `slot`. */
export function SlotSheet({ request, actions, slot, onClose }: SlotSheetProps) {
  const groups = STATE_LABELS.map(([state, label]) => ({
    label,
    participants: listParticipantsInState(request, slot, state),
  })).filter(({ participants }) => participants.length > 0);

  function chooseSlot() {
    onClose();
    void actions.chooseSlot(slot);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Option ${slot.optionNumber}`}
      primary={{
        label: 'Choose this time',
        disabled: !request.actions.includes('choose'),
        onPress: chooseSlot,
      }}
    >
      <Card style={styles.summary}>
        <SlotHeadline slot={slot} />
        <AvailabilityBar {...getAvailabilityCounts(slot)} />
        <SlotCounts slot={slot} isEmphasized />
        <TimeZoneNote requestTimeZone={request.timeZone} />
      </Card>
      {groups.map(({ label, participants }) => (
        <Fragment key={label}>
          <SectionLabel label={label} count={participants.length} />
          <Card style={styles.people}>
            {participants.map((participant) => (
              <View key={participant.id} style={styles.person}>
                <Avatar {...participant} size={28} />
                <Text style={styles.name}>{formatParticipantName(request, participant)}</Text>
              </View>
            ))}
          </Card>
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  people: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    rowGap: spacing.md,
    paddingVertical: spacing.md,
  },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  name: { flexShrink: 1, minWidth: 0 },
});
