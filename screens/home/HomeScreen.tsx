import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  ListScreen,
  ScreenTitle,
  SectionLabel,
  SkeletonCards,
} from '@/components/design-system';
import { HomeGoalRing } from '@/components/HomeGoalRing';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryContent';
import { useAccount } from '@/hooks/useAccount';
import { useFormattingKey } from '@/hooks/useFormattingKey';
import { useQueuedChanges, useQueuedRequests } from '@/hooks/useQueuedRequests';
import { useActiveRequests, useEndedRequests } from '@/hooks/useSchedulingRequests';
import { formatLongDate, getToday } from '@/lib/format';
import { refreshQueries } from '@/lib/queryClient';
import { getFirstName } from '@/lib/requestFormat';

import { CalendarReconnectBanner } from './CalendarReconnectBanner';
import { buildHomeItems, type EndedGroup, type HomeItem } from './homeItems';
import { NextUpCard } from './NextUpCard';
import { RequestCard } from './RequestCard';
import { TextServiceNote } from './TextServiceNote';

const NEW_REQUEST_BUTTON = {
  label: 'New request',
  icon: 'plus',
  onPress: () => router.push('/requests/new'),
} as const;

function NoRequests() {
  return (
    <>
      <EmptyState
        icon="calendar"
        hasAvatars
        title="No plans yet"
        message="Who have you been meaning to see?"
        action={NEW_REQUEST_BUTTON}
      />
      <TextServiceNote />
    </>
  );
}

function EndedListFooter({ query }: { query: ReturnType<typeof useEndedRequests> }) {
  if (query.isLoading || query.isFetchingNextPage) return <SkeletonCards count={1} />;
  if (!query.isLoadingError && !query.isFetchNextPageError) return null;
  const retryQuery = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Banner
      tone="neutral"
      message="We couldn’t load your older plans."
      action={{ label: 'Try again', onPress: () => void retryQuery() }}
    />
  );
}

export function HomeScreen() {
  const queryClient = useQueryClient();
  const displayName = useAccount().data?.displayName;
  const activeQuery = useActiveRequests();
  const endedQuery = useEndedRequests();
  const queuedRequests = useQueuedRequests();
  const queuedChanges = useQueuedChanges();
  const formattingKey = useFormattingKey();
  const [expandedGroups, setExpandedGroups] = useState<EndedGroup[]>([]);

  const isLoaded = activeQuery.data !== undefined;
  const { nextRequest, items } = buildHomeItems({
    queuedRequests,
    activeRequests: activeQuery.data ?? [],
    endedRequests: (isLoaded && endedQuery.data?.pages.flatMap((page) => page.items)) || [],
    hasNextPage: isLoaded && endedQuery.hasNextPage,
    expandedGroups,
  });
  const isEmpty = isLoaded && !endedQuery.isLoading && !nextRequest && items.length === 0;
  const hasQueuedChange = (id: string) => queuedChanges.some(({ requestId }) => requestId === id);

  function loadNextPage() {
    if (endedQuery.hasNextPage && !endedQuery.isFetching) void endedQuery.fetchNextPage();
  }

  function expandGroup(group: EndedGroup) {
    setExpandedGroups([...expandedGroups, group]);
    loadNextPage();
  }

  function renderItem({ item }: { item: HomeItem }) {
    switch (item.type) {
      case 'label':
        return <SectionLabel label={item.label} count={item.count} />;
      case 'request':
        return (
          <RequestCard
            key={formattingKey}
            request={item.request}
            hasQueuedChange={hasQueuedChange(item.key)}
          />
        );
      case 'expand':
        return <Button variant="link" label={item.label} onPress={() => expandGroup(item.group)} />;
    }
  }

  return (
    <ListScreen
      data={items}
      renderItem={renderItem}
      onRefresh={() => refreshQueries(queryClient)}
      onEndReached={() => expandedGroups.includes('past') && loadNextPage()}
      floatingAction={!isEmpty && <Button variant="floating" {...NEW_REQUEST_BUTTON} />}
      ListHeaderComponent={
        <>
          <ScreenTitle
            overline={formatLongDate(getToday())}
            title={displayName ? `Hi, ${getFirstName(displayName)}` : 'Hi there'}
            trailing={<HomeGoalRing />}
          />
          <OfflineBanner />
          <CalendarReconnectBanner />
          {nextRequest?.chosenSlot && (
            <NextUpCard
              request={nextRequest}
              slot={nextRequest.chosenSlot}
              hasQueuedChange={hasQueuedChange(nextRequest.id)}
            />
          )}
          {isEmpty && <NoRequests />}
        </>
      }
      ListFooterComponent={
        isLoaded ? <EndedListFooter query={endedQuery} /> : <QueryPlaceholder query={activeQuery} />
      }
    />
  );
}
