import type { QueuedChange } from '@/hooks/useQueuedRequests';
import type { RequestAction, RequestDetail } from '@/lib/api/generated';
import { formatSlotRange } from '@/lib/format';

type Change = QueuedChange['change'];

function keepActions(request: RequestDetail, allowedActions: RequestAction[]): RequestDetail {
  return { ...request, actions: request.actions.filter((item) => allowedActions.includes(item)) };
}

/** Shows what the user entered, and withdraws the actions that `change` will make invalid. */
export function applyQueuedChange(request: RequestDetail, change: Change): RequestDetail {
  switch (change.type) {
    case 'editDetails': {
      const { title, location, note } = change.body;
      return { ...request, title, location: location || null, note: note || null };
    }
    case 'respond': {
      const { slotIds } = change.body;
      return {
        ...request,
        viewerStatus: 'responded',
        viewerSlotIds: slotIds,
        preselectedSlotIds: slotIds,
      };
    }
    case 'edit':
      return keepActions(request, ['edit', 'cancel']);
    case 'choose':
    case 'rerun':
    case 'reopen':
      return keepActions(request, ['edit_details', 'cancel']);
    default:
      return keepActions(request, []);
  }
}

export function describeQueuedChange(request: RequestDetail, change: Change): string {
  switch (change.type) {
    case 'choose': {
      const slot = request.slots.find(({ id }) => id === change.body.slotId);
      return slot ? `You chose ${formatSlotRange(slot.start, slot.end)}.` : 'You chose a time.';
    }
    case 'respond':
      return 'Your reply is saved.';
    case 'rerun':
      return 'You asked to search again.';
    case 'reopen':
      return 'You asked for a new time.';
    case 'decline':
      return 'You’re not going.';
    case 'join':
      return 'You’re joining.';
    case 'cancel':
      return 'You cancelled this plan.';
    case 'edit':
    case 'editDetails':
      return 'Your changes are saved.';
  }
}
