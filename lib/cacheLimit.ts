import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

/** Android cannot read a stored value above 2 MB, and a character takes up to three bytes. */
export const MAX_CACHE_LENGTH = 600_000;

/** The operations whose cached data grows with use. */
const EVICTABLE_OPERATIONS = ['getRequest', 'listEndedRequests'];

function isEvictable({ queryKey }: DehydratedQuery): boolean {
  const { _id: operationId = '' } = queryKey[0] as { _id?: string };
  return EVICTABLE_OPERATIONS.includes(operationId);
}

/** Omits the least recently updated evictable queries that do not fit in MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  const text = JSON.stringify(client);
  if (text.length <= MAX_CACHE_LENGTH) return text;

  const { queries } = client.clientState;
  const keptQueries = queries.filter((query) => !isEvictable(query));
  const serializeKept = () =>
    JSON.stringify({ ...client, clientState: { ...client.clientState, queries: keptQueries } });
  const evictableQueries = queries
    .filter(isEvictable)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let freeLength = MAX_CACHE_LENGTH - serializeKept().length;
  for (const query of evictableQueries) {
    const length = `${JSON.stringify(query)},`.length;
    if (length > freeLength) continue;
    keptQueries.push(query);
    freeLength -= length;
  }
  return serializeKept();
}
