import type { ConfirmOptions } from '@/components/design-system';
import type { RequestDetail, SlotDetail } from '@/lib/api/generated';
import { formatDateRange, formatSlotRange } from '@/lib/format';
import { appendTimeZone, formatPeopleCount, getFirstName } from '@/lib/requestFormat';

import { formatNames, listParticipantsInState } from './participants';

/** Appends "and tell 4 people" unless there is nobody to tell. */
function formatConfirmLabel(action: string, request: RequestDetail): string {
  const recipientCount = request.group === 'past' ? 0 : request.participantCount - 1;
  return recipientCount > 0 ? `${action} and tell ${formatPeopleCount(recipientCount)}` : action;
}

export function buildChoiceDialog(request: RequestDetail, slot: SlotDetail): ConfirmOptions {
  const absentees = listParticipantsInState(request, slot, 'unavailable');
  const lines = [
    appendTimeZone(formatSlotRange(slot.start, slot.end), request.timeZone),
    absentees.length > 0 && `${formatNames(absentees)} can’t make it.`,
    slot.pendingCount > 0 && `Still waiting to hear from ${formatPeopleCount(slot.pendingCount)}.`,
  ];
  return {
    title: `Schedule “${request.title}”?`,
    message: lines.filter(Boolean).join('\n'),
    confirmLabel: formatConfirmLabel('Schedule', request),
    cancelLabel: 'Not yet',
  };
}

export function buildConflictDialog(message: string): ConfirmOptions {
  return {
    title: 'There’s a new conflict',
    message,
    confirmLabel: 'Schedule anyway',
    cancelLabel: 'Pick another time',
  };
}

export function buildCancelDialog(request: RequestDetail): ConfirmOptions {
  return {
    title: `Cancel “${request.title}”?`,
    message:
      request.group === 'past'
        ? 'It will no longer count toward anyone’s goal. This can’t be undone.'
        : 'The plan will be off for everyone. This can’t be undone.',
    confirmLabel: formatConfirmLabel('Cancel', request),
    cancelLabel: 'Keep the plan',
    isDestructive: true,
  };
}

export function buildReopenDialog(request: RequestDetail): ConfirmOptions {
  const dates = formatDateRange(request.rangeStart, request.rangeEnd);
  return {
    title: 'Find a new time?',
    message: `We’ll drop this time, search ${dates} again and ask everyone about the new options.`,
    confirmLabel: formatConfirmLabel('Search', request),
    cancelLabel: 'Keep this time',
  };
}

export function buildDeclineDialog(request: RequestDetail): ConfirmOptions {
  const action = request.status === 'scheduled' ? 'Drop out' : 'Decline';
  return {
    title: request.status === 'scheduled' ? 'Drop out of this plan?' : 'Decline this plan?',
    message: 'If things change, you can join again until it takes place.',
    confirmLabel: `${action} and tell ${getFirstName(request.organizerName)}`,
    cancelLabel: 'Stay in',
    isDestructive: true,
  };
}

export function buildBlockDialog(request: RequestDetail): ConfirmOptions {
  const name = getFirstName(request.organizerName);
  return {
    title: `Block ${request.organizerName}?`,
    message: `You won’t see ${name}’s plans or messages, and ${name} won’t see when you’re free. We won’t tell them. You can unblock in Settings.`,
    confirmLabel: `Block ${name}`,
    isDestructive: true,
  };
}
