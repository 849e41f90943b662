import { useState } from 'react';

import type { RequestDetail } from '@/lib/api/generated';
import { toggleItem } from '@/lib/lists';

export type ReplySelection = ReturnType<typeof useReplySelection>;

/** The options that an invitee has ticked. A new list of options restores the preselection. */
export function useReplySelection(request: RequestDetail) {
  const { optionsVersion, preselectedSlotIds, viewerSlotIds, viewerStatus, slots } = request;
  const [draft, setDraft] = useState<{ optionsVersion: number; slotIds: string[] }>();
  const tickedIds = draft?.optionsVersion === optionsVersion ? draft.slotIds : preselectedSlotIds;
  const offeredIds = slots.map(({ id }) => id);
  const slotIds = offeredIds.filter((id) => tickedIds.includes(id));
  const hasReplied = viewerStatus === 'responded';

  return {
    slotIds,
    hasReplied,
    /** Whether the selection equals the viewer's reply. */
    isSaved:
      hasReplied && offeredIds.every((id) => slotIds.includes(id) === viewerSlotIds.includes(id)),
    toggleSlot(slotId: string) {
      setDraft({ optionsVersion, slotIds: toggleItem(slotIds, slotId) });
    },
  };
}
