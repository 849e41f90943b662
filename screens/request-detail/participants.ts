import type { Tone } from '@/constants/theme';
import type {
  ChannelType,
  DeliveryFailure,
  ParticipantDetail,
  ParticipantState,
  ParticipantStatus,
  RequestDetail,
  SlotDetail,
} from '@/lib/api/generated';
import { formatList } from '@/lib/format';
import { formatPeopleCount } from '@/lib/requestFormat';

const MAX_NAMED_COUNT = 3;

interface StatusBadge {
  label: string;
  tone: Tone;
}

const CHANNEL_NAMES: Record<ChannelType, string> = {
  sms: 'text message',
  slack: 'Slack',
  discord: 'Discord',
};

const STATUS_BADGES: Record<ParticipantStatus, StatusBadge> = {
  invited: { label: 'Invited', tone: 'neutral' },
  responded: { label: 'Responded', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
};

export const DELIVERY_FAILURE_TEXTS: Record<DeliveryFailure, string> = {
  opted_out: 'Not reached: they turned off our messages',
  unreachable: 'Not reached: our message wasn’t delivered',
  country_not_supported: 'Not reached: we can’t text their country',
};

/** "Sam and Lee", or "4 people" for more than MAX_NAMED_COUNT */
export function formatNames(participants: ParticipantDetail[]): string {
  if (participants.length > MAX_NAMED_COUNT) return formatPeopleCount(participants.length);
  return formatList(participants.map(({ name }) => name));
}

export function listUnreachedParticipants(request: RequestDetail): ParticipantDetail[] {
  return request.participants.filter(({ deliveryFailure }) => deliveryFailure);
}

export function listParticipantsInState(
  request: RequestDetail,
  slot: SlotDetail,
  state: ParticipantState,
): ParticipantDetail[] {
  return request.participants.filter(({ id }) =>
    slot.states.some((entry) => entry.participantId === id && entry.state === state),
  );
}

export function formatParticipantName(request: RequestDetail, participant: ParticipantDetail) {
  const isViewer = participant.id === request.viewerParticipantId;
  return isViewer ? `${participant.name} (you)` : participant.name;
}

/** "Guest · Slack" or "Member · calendar not connected" */
export function describeParticipant({ type, channel, calendarState }: ParticipantDetail): string {
  if (type === 'guest') return channel ? `Guest · ${CHANNEL_NAMES[channel]}` : 'Guest';
  if (calendarState === 'not_connected') return 'Member · calendar not connected';
  return calendarState === 'not_checked' ? 'Member · calendar not checked' : 'Member';
}

export function getStatusBadge(
  request: RequestDetail,
  participant: ParticipantDetail,
): StatusBadge {
  if (participant.isOrganizer) return { label: 'Organizer', tone: 'primary' };
  // Invitations go out with the first options.
  if (request.optionsVersion === 0) return { label: 'Not asked yet', tone: 'neutral' };
  if (request.status !== 'scheduled' || participant.status === 'declined') {
    return STATUS_BADGES[participant.status];
  }
  // A silent guest attends by default, but nothing is known about their availability.
  if (participant.type === 'guest' && participant.status === 'invited') {
    return { label: 'No reply', tone: 'neutral' };
  }
  const isPast = request.group === 'past';
  return participant.attends
    ? { label: isPast ? 'Went' : 'Going', tone: 'success' }
    : { label: isPast ? 'Didn’t go' : 'Can’t make it', tone: 'neutral' };
}
