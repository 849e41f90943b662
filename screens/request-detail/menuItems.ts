import type { MenuItem } from '@/components/design-system';
import type { RequestAction, RequestDetail } from '@/lib/api/generated';
import { getFirstName } from '@/lib/requestFormat';

import type { RequestActions } from './useRequestActions';

export type SheetName = 'menu' | 'details' | 'newDates';

export function buildMenuItems(
  request: RequestDetail,
  actions: RequestActions,
  openSheet: (name: SheetName) => void,
): MenuItem[] {
  const isAllowed = (action: RequestAction) => request.actions.includes(action);
  const isScheduled = request.status === 'scheduled';
  const organizerId = request.viewerRole === 'invitee' && request.participants[0]?.userId;
  const items: (MenuItem | false)[] = [
    isAllowed('rerun') && {
      icon: 'refresh-cw',
      title: 'Search again',
      subtitle: 'With the latest calendars and replies',
      onPress: () => actions.rerunSearch(),
    },
    isAllowed('edit') && {
      icon: 'edit-2',
      title: 'Edit',
      subtitle: 'Dates, length, people and place',
      onPress: actions.editRequest,
    },
    isScheduled &&
      isAllowed('edit_details') && {
        icon: 'edit-2',
        title: 'Edit',
        subtitle: 'Title, place and note',
        onPress: () => openSheet('details'),
      },
    isAllowed('reopen') && {
      icon: 'calendar',
      title: 'Find a new time',
      subtitle: 'Ask everyone again',
      onPress: request.reopenRequiresDates ? () => openSheet('newDates') : actions.reopenRequest,
    },
    isAllowed('cancel') && {
      icon: 'x-circle',
      title: 'Cancel plan',
      isDestructive: true,
      onPress: actions.cancelRequest,
    },
    isAllowed('decline') && {
      icon: 'user-x',
      title: isScheduled ? 'Drop out' : 'Decline',
      isDestructive: true,
      onPress: actions.declineRequest,
    },
    typeof organizerId === 'string' && {
      icon: 'slash',
      title: `Block ${getFirstName(request.organizerName)}`,
      subtitle: 'Stop getting their plans',
      isDestructive: true,
      onPress: () => actions.blockOrganizer(organizerId),
    },
  ];
  return items.filter((item) => item !== false);
}
