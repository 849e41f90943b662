import { dehydrate, QueryClient, type QueryKey } from '@tanstack/react-query';

import {
  getAccountQueryKey,
  getRequestQueryKey,
  listContactsQueryKey,
} from './api/generated/@tanstack/react-query.gen';
import { MAX_CACHE_BYTES, MAX_HISTORY_BYTES, serializeCache } from './cacheLimit';

interface Entry {
  name: string;
  queryKey: QueryKey;
  text?: string;
}

const ACCOUNT: Entry = { name: 'account', queryKey: getAccountQueryKey() };

/** Two requests fit in the limit, and three do not. */
function createRequest(name: string): Entry {
  const queryKey = getRequestQueryKey({ path: { request_id: name } });
  return { name, queryKey, text: 'x'.repeat(0.4 * MAX_HISTORY_BYTES) };
}

function createContacts(text: string): Entry {
  return { name: 'contacts', queryKey: listContactsQueryKey(), text };
}

/** Caches `entries`, oldest first. */
function listStoredNames(entries: Entry[]): string[] {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(({ queryKey, ...data }, index) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }),
  );
  const text = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
  return JSON.parse(text).clientState.queries.map(({ state }) => state.data.name);
}

test('keeps every query of a cache within the limit', () => {
  const requests = ['older', 'newer'].map(createRequest);

  expect(listStoredNames([ACCOUNT, ...requests])).toEqual(['account', 'newer', 'older']);
});

test('omits the oldest request, and not the older account, from a cache above the limit', () => {
  const requests = ['oldest', 'older', 'newer'].map(createRequest);

  expect(listStoredNames([ACCOUNT, ...requests])).toEqual(['account', 'newer', 'older']);
});

test('keeps a request beside a list of a megabyte', () => {
  const contacts = createContacts('x'.repeat(1_000_000));

  expect(listStoredNames([contacts, createRequest('dinner')])).toEqual(['contacts', 'dinner']);
});

test('omits a list whose UTF-8 size would make the cache unreadable', () => {
  const contacts = createContacts('語'.repeat(MAX_CACHE_BYTES / 2));

  expect(listStoredNames([contacts, ACCOUNT])).toEqual(['account']);
});
