import { type ButtonProps, IconCircle, type IconName } from '@/components/design-system';
import type { Tone } from '@/constants/theme';
import type { RequestAction, RequestDetail } from '@/lib/api/generated';
import { formatDateRange, formatSlotRange } from '@/lib/format';
import { appendTimeZone, getFirstName } from '@/lib/requestFormat';

import { StatusCard } from './StatusCard';
import { formatTimeFilter } from './timeFilter';
import type { RequestActions } from './useRequestActions';

interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  buttons: (ButtonProps | false)[];
}

function describeEnding(request: RequestDetail, actions: RequestActions): Notice {
  const { chosenSlot, viewerRole, organizerName, rangeStart, rangeEnd } = request;
  const buttons = [{ label: 'Plan again', icon: 'repeat', onPress: actions.planAgain } as const];
  if (request.status === 'expired') {
    const message = `${formatDateRange(rangeStart, rangeEnd)} went by before a time was chosen.`;
    return { icon: 'clock', tone: 'neutral', title: 'This plan expired', message, buttons };
  }
  const canceller = viewerRole === 'organizer' ? 'You' : getFirstName(organizerName);
  const timeText = chosenSlot
    ? ` It was set for ${appendTimeZone(formatSlotRange(chosenSlot.start, chosenSlot.end), request.timeZone)}.`
    : '';
  const message = `${canceller} called it off.${timeText}`;
  return { icon: 'x-circle', tone: 'neutral', title: 'This plan was cancelled', message, buttons };
}

function describeForInvitee(request: RequestDetail, actions: RequestActions): Notice {
  const organizerName = getFirstName(request.organizerName);
  if (request.viewerStatus === 'declined') {
    const joinButton = {
      label: 'Join after all',
      isLoading: actions.isSubmitting,
      onPress: actions.joinRequest,
    };
    return {
      icon: 'user-x',
      tone: 'neutral',
      title: 'You declined',
      message: `We told ${organizerName} that you can’t come.`,
      buttons: [request.actions.includes('join') && joinButton],
    };
  }
  return {
    icon: 'clock',
    tone: 'primary',
    title: request.status === 'open' ? 'These times have passed' : 'No times yet',
    message: `We’ll let you know when ${organizerName} has new ones.`,
    buttons: [],
  };
}

function describeForOrganizer(request: RequestDetail, actions: RequestActions): Notice {
  const createButton = (action: RequestAction, label: string, onPress: () => void) =>
    request.actions.includes(action) && { label, onPress, disabled: actions.isSubmitting };
  const datesButton = createButton('edit', 'Try other dates', actions.editDates);
  const searchButton = createButton('rerun', 'Search again', () => actions.rerunSearch());

  if (request.status === 'open') {
    return {
      icon: 'clock',
      tone: 'warning',
      title: 'These times have passed',
      message: 'Search the days that are left, or move the plan to other dates.',
      buttons: [searchButton, datesButton],
    };
  }
  if (request.failureReason === 'timed_out') {
    return {
      icon: 'alert-triangle',
      tone: 'error',
      title: 'The search didn’t finish',
      message: 'That’s on our side, and your plan is safe. Give it another go.',
      buttons: [searchButton, datesButton],
    };
  }
  return {
    icon: 'calendar',
    tone: 'error',
    title: 'No times found',
    message: request.ignoresUsualHours
      ? 'Nothing on these dates fits, even outside your usual hours.'
      : 'Nothing on these dates fits your usual hours and your calendar.',
    buttons: [
      datesButton,
      !request.ignoresUsualHours &&
        createButton('rerun', 'Look outside my usual hours', () =>
          actions.rerunSearch({ ignoresUsualHours: true }),
        ),
      formatTimeFilter(request.appliedTimeFilter) !== null &&
        !request.appliedTimeFilter.isImplied &&
        createButton('rerun', 'Try any time of day', () =>
          actions.rerunSearch({ isAnyTime: true }),
        ),
    ],
  };
}

function describeNotice(request: RequestDetail, actions: RequestActions): Notice {
  if (request.group !== 'open') return describeEnding(request, actions);
  return request.viewerRole === 'organizer'
    ? describeForOrganizer(request, actions)
    : describeForInvitee(request, actions);
}

interface NoOptionsCardProps {
  request: RequestDetail;
  actions: RequestActions;
}

/** For a request that has failed, expired, been cancelled or declined, or outlived its options. */
export function NoOptionsCard({ request, actions }: NoOptionsCardProps) {
  const { icon, tone, ...notice } = describeNotice(request, actions);
  return <StatusCard illustration={<IconCircle name={icon} tone={tone} size={64} />} {...notice} />;
}
