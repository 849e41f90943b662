import type { QueuedMutation } from '@/lib/mutationQueue';
import { createRequestMutation, updateRequestMutation } from './requestFormMutations';
import { changeRequestMutation } from './useSchedulingRequests';

/** Every queued mutation. A persisted write is replayed through the definition with its name. */
export const queuedMutations: QueuedMutation[] = [
  changeRequestMutation,
  createRequestMutation,
  updateRequestMutation,
];
