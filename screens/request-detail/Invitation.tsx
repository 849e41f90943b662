import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  DateTile,
  Footer,
  HeroCard,
  SelectableCard,
  Text,
} from '@/components/design-system';
import { spacing } from '@/constants/theme';
import type { RequestDetail, SlotDetail } from '@/lib/api/generated';
import { formatCount, formatDateRange, formatDuration, formatTimeRange } from '@/lib/format';
import { formatPeopleCount, getFirstName } from '@/lib/requestFormat';

import { MAX_LARGE_TITLE_LENGTH } from './RequestHeading';
import { MostConfirmedMark } from './SlotParts';
import { TimeZoneNote } from './TimeZoneNote';
import type { ReplySelection } from './useReplySelection';
import type { RequestActions } from './useRequestActions';

interface InvitationProps {
  request: RequestDetail;
  selection: ReplySelection;
}

function InvitationHero({ request }: { request: RequestDetail }) {
  const { title, durationMin, rangeStart, rangeEnd, participantCount, note } = request;
  const [organizer] = request.participants;
  const facts = [
    formatDuration(durationMin),
    formatDateRange(rangeStart, rangeEnd),
    formatPeopleCount(participantCount),
  ];
  return (
    <HeroCard style={styles.hero}>
      <View style={styles.organizer}>
        {organizer && <Avatar {...organizer} size={28} />}
        <Text color="onPrimary" style={styles.fill}>
          {getFirstName(request.organizerName)} invited you to
        </Text>
      </View>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="onPrimary"
      >
        {title}
      </Text>
      <Text color="onPrimary">{facts.join(' · ')}</Text>
      {note ? <Text color="onPrimary">“{note}”</Text> : null}
    </HeroCard>
  );
}

function SelectableSlot({ slot, selection }: { slot: SlotDetail; selection: ReplySelection }) {
  const isSelected = selection.slotIds.includes(slot.id);
  return (
    <SelectableCard isSelected={isSelected} onPress={() => selection.toggleSlot(slot.id)}>
      <DateTile date={slot.start} tone={isSelected ? 'solid' : 'primary'} />
      <View style={styles.fill}>
        <Text variant="cardTitle">{formatTimeRange(slot.start, slot.end)}</Text>
        <Text variant="caption" color="muted">
          Option {slot.optionNumber}
          {slot.confirmedCount > 0 && ` · ${slot.confirmedCount} said yes`}
        </Text>
        <MostConfirmedMark slot={slot} />
      </View>
    </SelectableCard>
  );
}

function getHint(request: RequestDetail, { hasReplied }: ReplySelection): string {
  if (hasReplied) {
    return `You can change your reply until ${getFirstName(request.organizerName)} chooses.`;
  }
  return request.preselectedSlotIds.length > 0
    ? 'We ticked the times when you look free.'
    : 'Tick every time that you can make.';
}

/** An invited member's view of the options. */
export function Invitation({ request, selection }: InvitationProps) {
  // In date order, so that no row moves when another person's reply changes the ranks.
  const slots = [...request.slots].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
  return (
    <>
      <InvitationHero request={request} />
      <View style={styles.question}>
        <View style={styles.questionRow}>
          <Text role="heading" variant="cardTitle" style={styles.fill}>
            Which times work?
          </Text>
          {selection.isSaved && <Badge label="You replied" tone="success" icon="check" />}
        </View>
        <Text variant="caption" color="muted">
          {getHint(request, selection)}
        </Text>
        <TimeZoneNote requestTimeZone={request.timeZone} />
      </View>
      {slots.map((slot) => (
        <SelectableSlot key={slot.id} slot={slot} selection={selection} />
      ))}
    </>
  );
}

function getConfirmLabel({ slotIds, hasReplied, isSaved }: ReplySelection): string {
  if (slotIds.length === 0 && !isSaved) return 'None of these work';
  return hasReplied ? 'Update reply' : `Confirm ${formatCount(slotIds.length, 'time')}`;
}

export function InvitationFooter(props: InvitationProps & { actions: RequestActions }) {
  const { request, selection, actions } = props;
  return (
    <Footer
      secondary={{
        label: 'Decline',
        disabled: !request.actions.includes('decline') || actions.isSubmitting,
        onPress: actions.declineRequest,
      }}
      primary={{
        label: getConfirmLabel(selection),
        disabled: selection.isSaved || !request.actions.includes('respond'),
        isLoading: actions.isSubmitting,
        onPress: () => actions.sendReply(selection.slotIds),
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: { gap: spacing.xs },
  organizer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  question: { gap: 2, marginTop: spacing.xs },
  questionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
});
