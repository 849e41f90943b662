import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

/** Android cannot read a stored value above 2 MB. */
export const MAX_CACHE_BYTES = 1_900_000;
/** Every change writes the whole cache, so the part that grows with use has a lower limit. */
export const MAX_HISTORY_BYTES = 500_000;
/** An upper bound for the key and the state that are stored with a query's data. */
const QUERY_OVERHEAD_BYTES = 1000;

const HISTORY_OPERATIONS = ['getRequest', 'listEndedRequests'];

/** By query data, which keeps its identity until it changes. */
const byteCounts = new WeakMap<object, number>();

function isHistory({ queryKey }: DehydratedQuery): boolean {
  const { _id: operationId = '' } = queryKey[0] as { _id?: string };
  return HISTORY_OPERATIONS.includes(operationId);
}

/** An upper bound for the stored size. In UTF-8, a code unit outside ASCII takes up to 3 bytes. */
function estimateBytes({ state }: DehydratedQuery): number {
  const data: object = Object(state.data);
  let byteCount = byteCounts.get(data);
  if (byteCount === undefined) {
    const text = JSON.stringify(data);
    const nonAsciiCount = text.match(/[\u0080-\uffff]/g)?.length ?? 0;
    byteCount = text.length + 2 * nonAsciiCount + QUERY_OVERHEAD_BYTES;
    byteCounts.set(data, byteCount);
  }
  return byteCount;
}

/** Takes each of `queries` in turn if it still fits in `maxBytes`. */
function selectFitting(queries: DehydratedQuery[], maxBytes: number) {
  const selected: DehydratedQuery[] = [];
  let freeBytes = maxBytes;
  for (const query of queries) {
    if (estimateBytes(query) > freeBytes) continue;
    selected.push(query);
    freeBytes -= estimateBytes(query);
  }
  return { selected, freeBytes };
}

/** Omits what exceeds the limits: the least recently updated history, then the largest lists. */
export function serializeCache(client: PersistedClient): string {
  const { queries } = client.clientState;
  const smallestFirst = queries
    .filter((query) => !isHistory(query))
    .sort((first, second) => estimateBytes(first) - estimateBytes(second));
  const newestFirst = queries
    .filter(isHistory)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const current = selectFitting(smallestFirst, MAX_CACHE_BYTES);
  const history = selectFitting(newestFirst, Math.min(MAX_HISTORY_BYTES, current.freeBytes));
  const keptQueries = [...current.selected, ...history.selected];
  return JSON.stringify({
    ...client,
    clientState: { ...client.clientState, queries: keptQueries },
  });
}
