import { router, useLocalSearchParams } from 'expo-router';

import { AppBar, EmptyState, Screen, Skeleton, SkeletonCards } from '@/components/design-system';
import { QueryPlaceholder } from '@/components/QueryContent';
import { radii } from '@/constants/theme';
import { useQueuedRequests } from '@/hooks/useQueuedRequests';
import { useSchedulingRequest } from '@/hooks/useSchedulingRequests';
import { toApiError } from '@/lib/api/errors';

import { QueuedRequestView } from './QueuedRequestView';
import { RequestView } from './RequestView';

/** 422 is the answer to an id that is not a UUID. */
const NOT_FOUND_STATUSES = [404, 422];

function DetailSkeleton() {
  return (
    <>
      <Skeleton width="50%" height={32} />
      <Skeleton width="75%" />
      <Skeleton height={220} radius={radii.card} />
      <SkeletonCards />
    </>
  );
}

function RequestNotFound() {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="We couldn’t find that plan"
      message="It may have been removed, or it belongs to another account."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  );
}

export function RequestDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queuedRequest = useQueuedRequests().find((request) => request.id === id);
  const query = useSchedulingRequest(id, { enabled: !queuedRequest });
  const isNotFound =
    query.isError && NOT_FOUND_STATUSES.includes(toApiError(query.error).status ?? 0);

  if (query.data && !isNotFound) return <RequestView key={id} savedRequest={query.data} />;
  if (queuedRequest) return <QueuedRequestView request={queuedRequest} />;
  return (
    <Screen header={<AppBar />}>
      {isNotFound ? (
        <RequestNotFound />
      ) : (
        <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
