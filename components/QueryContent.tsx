import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState, ErrorState, SkeletonCards } from '@/components/design-system';
import { useIsOnline } from '@/hooks/useConnection';
import { getErrorMessage } from '@/lib/api/errors';
import { probeServer } from '@/lib/api/reachability';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult<unknown, unknown>, 'error' | 'isFetching'> & { refetch(): unknown };
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton = <SkeletonCards /> }: QueryPlaceholderProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title="No connection"
        message="This will load as soon as you’re back."
        action={{ label: 'Try again', variant: 'tinted', onPress: probeServer }}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached data included, or else its placeholder. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return children(query.data);
}
