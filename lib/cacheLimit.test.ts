import { dehydrate, QueryClient } from '@tanstack/react-query';

import { getAccountQueryKey, getRequestQueryKey } from './api/generated/@tanstack/react-query.gen';
import { MAX_CACHE_LENGTH, serializeCache } from './cacheLimit';

/** Caches the account first, then each request. Two requests fit in the limit, and three do not. */
function listStoredNames(requestIds: string[]): string[] {
  const queryClient = new QueryClient();
  queryClient.setQueryData(getAccountQueryKey(), { name: 'account' }, { updatedAt: 1 });
  requestIds.forEach((id, index) => {
    const data = { name: id, note: 'x'.repeat(0.4 * MAX_CACHE_LENGTH) };
    const queryKey = getRequestQueryKey({ path: { request_id: id } });
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 2 });
  });
  const text = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
  return JSON.parse(text).clientState.queries.map(({ state }) => state.data.name);
}

test('keeps every query of a cache within the limit', () => {
  expect(listStoredNames(['older', 'newer'])).toEqual(['account', 'older', 'newer']);
});

test('omits the oldest request, and not the older account, from a cache above the limit', () => {
  expect(listStoredNames(['oldest', 'older', 'newer'])).toEqual(['account', 'newer', 'older']);
});
