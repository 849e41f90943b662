import type { QueryClient } from '@tanstack/react-query';

import type { RequestDetail, RequestSummary } from './api/generated';
import {
  getRequestQueryKey,
  listActiveRequestsQueryKey,
} from './api/generated/@tanstack/react-query.gen';

function updateActiveList(requests: RequestSummary[], request: RequestSummary): RequestSummary[] {
  const isActive = request.group === 'open' || request.group === 'scheduled';
  if (!isActive) return requests.filter(({ id }) => id !== request.id);
  if (!requests.some(({ id }) => id === request.id)) return [request, ...requests];
  return requests.map((item) => (item.id === request.id ? request : item));
}

/** Shows the response of a write on Request Detail and Home, ahead of their refetch. */
export function cacheRequest(queryClient: QueryClient, request: RequestDetail): void {
  queryClient.setQueryData(getRequestQueryKey({ path: { request_id: request.id } }), request);
  queryClient.setQueryData<RequestSummary[]>(
    listActiveRequestsQueryKey(),
    (requests) => requests && updateActiveList(requests, request),
  );
}
