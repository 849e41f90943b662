import type { QueuedMutation } from '@/lib/mutationQueue';

/** Every queued mutation. A persisted write is replayed through the definition with its name. */
export const queuedMutations: QueuedMutation[] = [];
