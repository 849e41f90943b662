import {
  createRequest,
  type NewRequestInput,
  type RequestInput,
  updateRequest,
} from '@/lib/api/generated';
import { getToday } from '@/lib/format';
import { defineQueuedMutation } from '@/lib/mutationQueue';
import { cacheRequest } from '@/lib/requestCache';
import { serializeDraft } from '@/lib/routeDraft';

interface CreateRequestVariables {
  body: NewRequestInput;
  /** The zone in which the server determines today's date. */
  timeZone: string;
}

interface UpdateRequestVariables {
  requestId: string;
  body: RequestInput;
  timeZone: string;
  /** The saved `rangeStart`, which the server accepts even if it is past. */
  savedRangeStart: string;
}

const RECOVERY_LABEL = 'Edit and resend';

/** Starts a range that has begun at today. One that has ended is left for the server to refuse. */
function clipRange<Body extends RequestInput>(body: Body, timeZone: string): Body {
  const today = getToday(timeZone);
  return body.rangeStart < today && today <= body.rangeEnd ? { ...body, rangeStart: today } : body;
}

export const createRequestMutation = defineQueuedMutation({
  name: 'createRequest',
  send: async ({ body, timeZone }: CreateRequestVariables) =>
    (await createRequest({ body: clipRange(body, timeZone) })).data,
  onSuccess: cacheRequest,
  describeRefusal: ({ body }) => ({
    title: `We couldn’t create “${body.title}”`,
    recovery: {
      label: RECOVERY_LABEL,
      href: { pathname: '/requests/new', params: { draft: serializeDraft(body) } },
    },
  }),
});

export const updateRequestMutation = defineQueuedMutation({
  name: 'updateRequest',
  async send({ requestId, body, timeZone, savedRangeStart }: UpdateRequestVariables) {
    const { data } = await updateRequest({
      path: { request_id: requestId },
      body: body.rangeStart === savedRangeStart ? body : clipRange(body, timeZone),
    });
    return data;
  },
  onSuccess: cacheRequest,
  describeRefusal: ({ requestId, body }) => ({
    title: `We couldn’t save your changes to “${body.title}”`,
    recovery: {
      label: RECOVERY_LABEL,
      href: {
        pathname: '/requests/[id]/edit',
        params: { id: requestId, draft: serializeDraft(body) },
      },
    },
  }),
});
