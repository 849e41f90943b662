import type { NewRequestInput } from '@/lib/api/generated';

import { createRequestMutation, updateRequestMutation } from './requestFormMutations';
import { useQueuedVariables } from './useQueuedMutation';
import { changeRequestMutation, type RequestChange } from './useSchedulingRequests';

/** A request that the server has not received yet. */
export interface QueuedRequest extends NewRequestInput {
  status: 'queued';
  participantCount: number;
}

export interface QueuedChange {
  requestId: string;
  change: RequestChange | { type: 'edit' };
}

/** Newest first. */
export function useQueuedRequests(): QueuedRequest[] {
  return useQueuedVariables(createRequestMutation)
    .map(({ body }): QueuedRequest => {
      return { ...body, status: 'queued', participantCount: body.participants.length + 1 };
    })
    .reverse();
}

/** The unsent writes to existing requests. */
export function useQueuedChanges(): QueuedChange[] {
  const edits = useQueuedVariables(updateRequestMutation);
  const changes = useQueuedVariables(changeRequestMutation);
  return [
    ...edits.map(({ requestId }): QueuedChange => ({ requestId, change: { type: 'edit' } })),
    ...changes,
  ];
}
