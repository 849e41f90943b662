import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  cancelRequest,
  type ChoiceInput,
  chooseSlot,
  declineRequest,
  joinRequest,
  listEndedRequests,
  recordResponse,
  type ReopenInput,
  reopenRequest,
  type RequestDetailsInput,
  type RerunInput,
  rerunSearch,
  type ResponseInput,
  updateRequestDetails,
} from '@/lib/api/generated';
import {
  getRequestOptions,
  listActiveRequestsOptions,
  listEndedRequestsInfiniteQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { defineQueuedMutation, type RefusalNotice } from '@/lib/mutationQueue';
import { cacheRequest } from '@/lib/requestCache';
import { serializeDraft } from '@/lib/routeDraft';

/** The requests of Home's Open and Scheduled groups. */
export function useActiveRequests() {
  return useQuery(listActiveRequestsOptions());
}

/** The pages of Home's Expired and Past groups. */
export function useEndedRequests() {
  return useInfiniteQuery({
    queryKey: listEndedRequestsInfiniteQueryKey(),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listEndedRequests({ query: { cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useSchedulingRequest(requestId: string, { enabled = true } = {}) {
  return useQuery({ ...getRequestOptions({ path: { request_id: requestId } }), enabled });
}

export type RequestChange =
  | { type: 'choose'; body: ChoiceInput }
  | { type: 'respond'; body: ResponseInput }
  | { type: 'rerun'; body: RerunInput }
  | { type: 'reopen'; body: ReopenInput }
  | { type: 'editDetails'; body: RequestDetailsInput }
  | { type: 'decline' | 'join' | 'cancel' };

interface RequestChangeVariables {
  requestId: string;
  /** Names the request in the notice of a later refusal. */
  title: string;
  change: RequestChange;
}

function sendChange({ requestId, change }: RequestChangeVariables) {
  const path = { request_id: requestId };
  switch (change.type) {
    case 'choose':
      return chooseSlot({ path, body: change.body });
    case 'respond':
      return recordResponse({ path, body: change.body });
    case 'rerun':
      return rerunSearch({ path, body: change.body });
    case 'reopen':
      return reopenRequest({ path, body: change.body });
    case 'editDetails':
      return updateRequestDetails({ path, body: change.body });
    case 'decline':
      return declineRequest({ path });
    case 'join':
      return joinRequest({ path });
    case 'cancel':
      return cancelRequest({ path });
  }
}

const REFUSED_ACTIONS: Record<RequestChange['type'], string> = {
  choose: 'schedule',
  respond: 'send your reply to',
  rerun: 'search again for',
  reopen: 'find a new time for',
  editDetails: 'save your changes to',
  decline: 'decline',
  join: 'add you to',
  cancel: 'cancel',
};

function describeRefusal({ requestId, title, change }: RequestChangeVariables): RefusalNotice {
  const isEdit = change.type === 'editDetails';
  const params = { id: requestId, ...(isEdit && { draft: serializeDraft(change.body) }) };
  return {
    title: `We couldn’t ${REFUSED_ACTIONS[change.type]} “${title}”`,
    recovery: {
      label: isEdit ? 'See what you typed' : 'Open the plan',
      href: { pathname: '/requests/[id]', params },
    },
  };
}

/** Every write to an existing request that Request Detail makes. */
export const changeRequestMutation = defineQueuedMutation({
  name: 'changeRequest',
  send: async (variables: RequestChangeVariables) => (await sendChange(variables)).data,
  onSuccess: cacheRequest,
  describeRefusal,
});
