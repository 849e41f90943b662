import type { QueuedRequest } from '@/hooks/useQueuedRequests';
import type { RequestSummary } from '@/lib/api/generated';

/** The number of cards that the Expired and Past groups show until they are expanded. */
const COLLAPSED_CARD_COUNT = 3;

export type EndedGroup = 'expired' | 'past';

export type HomeItem = { key: string } & (
  | { type: 'label'; label: string; count?: number }
  | { type: 'request'; request: RequestSummary | QueuedRequest }
  | { type: 'expand'; group: EndedGroup; label: string }
);

interface HomeInput {
  queuedRequests: QueuedRequest[];
  activeRequests: RequestSummary[];
  endedRequests: RequestSummary[];
  hasNextPage: boolean;
  expandedGroups: EndedGroup[];
}

function buildGroup(
  label: string,
  requests: (RequestSummary | QueuedRequest)[],
  count?: number,
): HomeItem[] {
  if (requests.length === 0) return [];
  return [
    { key: label, type: 'label', label, count },
    ...requests.map((request): HomeItem => ({ key: request.id, type: 'request', request })),
  ];
}

function buildEndedGroup(group: EndedGroup, input: HomeInput): HomeItem[] {
  // The two lists refetch separately, so a request can briefly be in both.
  const activeIds = new Set(input.activeRequests.map(({ id }) => id));
  const requests = input.endedRequests.filter(
    (request) => request.group === group && !activeIds.has(request.id),
  );
  const isPast = group === 'past';
  const label = isPast ? 'Past' : 'Expired';
  const hasMore = requests.length > COLLAPSED_CARD_COUNT || (isPast && input.hasNextPage);
  if (!hasMore || input.expandedGroups.includes(group)) return buildGroup(label, requests);

  const expandLabel = isPast ? 'Show older plans' : 'Show more expired plans';
  return [
    ...buildGroup(label, requests.slice(0, COLLAPSED_CARD_COUNT)),
    { key: `expand-${group}`, type: 'expand', group, label: expandLabel },
  ];
}

/** Returns the next meeting that the user attends, and the list items for all other requests. */
export function buildHomeItems(input: HomeInput): {
  nextRequest?: RequestSummary;
  items: HomeItem[];
} {
  const { queuedRequests, activeRequests } = input;
  const openRequests = [
    ...queuedRequests.filter(({ id }) => !activeRequests.some((request) => request.id === id)),
    ...activeRequests.filter(({ group }) => group === 'open'),
  ];
  const getStartTime = ({ chosenSlot }: RequestSummary) => Date.parse(chosenSlot?.start ?? '');
  const scheduledRequests = activeRequests
    .filter(({ group }) => group === 'scheduled')
    .sort((first, second) => getStartTime(first) - getStartTime(second));
  const nextRequest = scheduledRequests.find(({ viewerAttends }) => viewerAttends);
  const laterRequests = scheduledRequests.filter((request) => request !== nextRequest);

  return {
    nextRequest,
    items: [
      ...buildGroup('Open', openRequests, openRequests.length),
      ...buildGroup('Scheduled', laterRequests, laterRequests.length),
      ...buildEndedGroup('expired', input),
      ...buildEndedGroup('past', input),
    ],
  };
}
