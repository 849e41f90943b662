import { Banner } from '@/components/design-system';
import type { RequestDetail } from '@/lib/api/generated';

import { formatNames, listParticipantsInState } from './participants';
import type { RequestActions } from './useRequestActions';

interface NoCommonTimeBannerProps {
  request: RequestDetail;
  actions: RequestActions;
}

function describeProblem(request: RequestDetail): string {
  const absentees = request.participants.filter((participant) =>
    request.slots.every((slot) =>
      listParticipantsInState(request, slot, 'unavailable').includes(participant),
    ),
  );
  const otherAbsentees = absentees.filter(({ isOrganizer }) => !isOrganizer);
  return otherAbsentees.length > 0
    ? `None of these times works for ${formatNames(otherAbsentees)}.`
    : 'None of these times works for everyone.';
}

/** The organizer's next steps. Renders nothing while an option can still suit everyone. */
export function NoCommonTimeBanner({ request, actions }: NoCommonTimeBannerProps) {
  if (!request.actions.includes('edit')) return null;
  if (request.participantCount === 1) {
    return (
      <Banner
        tone="warning"
        message="Everyone you invited has declined."
        action={{ label: 'Invite someone else', onPress: actions.editRequest }}
        secondaryAction={{ label: 'Cancel plan', onPress: actions.cancelRequest }}
      />
    );
  }
  if (request.slots.some(({ unavailableCount }) => unavailableCount === 0)) return null;

  const datesAction = { label: 'Try other dates', onPress: actions.editDates };
  const searchAction = { label: 'Find other times', onPress: () => actions.rerunSearch() };
  // Without a response, a rerun has the same input and finds the same options.
  const hasResponse = request.participants.some(
    ({ isOrganizer, status }) => !isOrganizer && status === 'responded',
  );
  return (
    <Banner
      tone="warning"
      message={describeProblem(request)}
      action={hasResponse ? searchAction : datesAction}
      secondaryAction={hasResponse ? datesAction : undefined}
    />
  );
}
