import type { IconName } from '@/components/design-system';
import type { Tone } from '@/constants/theme';
import type { QueuedRequest } from '@/hooks/useQueuedRequests';
import type { RequestSummary, SlotSummary } from '@/lib/api/generated';
import { formatDateRange, formatTime, toZonedMoment } from '@/lib/format';
import { appendTimeZone, formatPeopleCount, preventLineBreaks } from '@/lib/requestFormat';

export interface CardContent {
  subtitle: string;
  /** The date tile's slot, or the icon that stands in for it. */
  tile: SlotSummary | IconName;
  tileTone: Tone;
  stripe: 'primary' | 'warning' | 'success' | 'error' | 'neutral';
  /** Without one, the card shows its attendees. */
  badge?: { label: string; tone: Tone };
  availability?: SlotSummary;
}

export const WAITING_BADGE = { label: 'Waiting to send', tone: 'neutral' } as const;

function formatSubtitle(timeText: string, peopleCount: number): string {
  return `${timeText} · ${preventLineBreaks(formatPeopleCount(peopleCount))}`;
}

function describeWithoutSlot(
  request: RequestSummary | QueuedRequest,
  icon: IconName,
  label: string,
  tone: CardContent['stripe'],
): CardContent {
  const dates = formatDateRange(request.rangeStart, request.rangeEnd);
  return {
    subtitle: formatSubtitle(dates, request.participantCount),
    tile: icon,
    tileTone: tone,
    stripe: tone,
    badge: { label, tone },
  };
}

export function describeSearchingCard(request: RequestSummary | QueuedRequest): CardContent {
  const isStillWorking = request.status === 'searching' && request.isStillWorking;
  const label = isStillWorking ? 'Still working' : 'Finding times…';
  return describeWithoutSlot(request, 'search', label, 'primary');
}

/** The tile has no month, so the text adds it for a slot outside the current month. */
function formatSlotSubtitle(request: RequestSummary, slot: SlotSummary, peopleCount: number) {
  const start = toZonedMoment(slot.start);
  const today = toZonedMoment(new Date());
  const dateFormat = start.isSame(today, 'year') ? 'MMM D' : 'MMM D, YYYY';
  const time = appendTimeZone(formatTime(slot.start), request.timeZone);
  const date = start.format(dateFormat);
  const upcomingText = start.isSame(today, 'month') ? time : `${date}, ${time}`;
  return formatSubtitle(request.group === 'past' ? date : upcomingText, peopleCount);
}

function describeOpenCard(request: RequestSummary): CardContent {
  const { bestSlot, isViewersTurn, viewerStatus, repliedCount, inviteeCount } = request;
  if (!bestSlot) return describeWithoutSlot(request, 'clock', 'Times passed', 'warning');

  const content = {
    subtitle: formatSlotSubtitle(request, bestSlot, request.participantCount),
    tile: bestSlot,
    tileTone: 'primary',
  } as const;
  if (isViewersTurn) {
    return { ...content, stripe: 'warning', badge: { label: 'Your turn', tone: 'warning' } };
  }
  if (viewerStatus === 'declined') {
    return { ...content, stripe: 'neutral', badge: { label: 'Declined', tone: 'neutral' } };
  }
  const badge = { label: `${repliedCount} of ${inviteeCount} replied`, tone: 'primary' } as const;
  return { ...content, stripe: 'primary', badge, availability: bestSlot };
}

function describeScheduledCard(request: RequestSummary, slot: SlotSummary): CardContent {
  const isPast = request.group === 'past';
  const tone = request.viewerAttends && !isPast ? 'success' : 'neutral';
  const absenceLabel = isPast ? 'Didn’t go' : 'Not going';
  return {
    subtitle: formatSlotSubtitle(request, slot, request.attendeeCount),
    tile: slot,
    tileTone: tone,
    stripe: tone,
    badge: request.viewerAttends ? undefined : { label: absenceLabel, tone: 'neutral' },
  };
}

export function describeCard(request: RequestSummary | QueuedRequest): CardContent {
  switch (request.status) {
    case 'queued':
      return describeWithoutSlot(request, 'upload-cloud', WAITING_BADGE.label, 'neutral');
    case 'searching':
      return describeSearchingCard(request);
    case 'failed': {
      const label = request.failureReason === 'timed_out' ? 'Search stopped' : 'No times found';
      return describeWithoutSlot(request, 'alert-circle', label, 'error');
    }
    case 'expired':
      return describeWithoutSlot(request, 'clock', 'Expired', 'neutral');
    case 'cancelled':
      return describeWithoutSlot(request, 'x-circle', 'Cancelled', 'neutral');
    default:
      return request.chosenSlot
        ? describeScheduledCard(request, request.chosenSlot)
        : describeOpenCard(request);
  }
}
