import { router } from 'expo-router';

import { IconButton, Row, RowGroup, ScreenTitle, SectionLabel } from '@/components/design-system';
import { GroupedListScreen } from '@/components/GroupedListScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryContent } from '@/components/QueryContent';
import { useRequireConnection } from '@/hooks/useConnection';
import { useGoalOverview } from '@/hooks/useGoals';
import type { GoalOverview } from '@/lib/api/generated';

import { CountedRequestRow } from './CountedRequestRow';
import { GoalSummaryCard } from './GoalSummaryCard';
import { HistoryCard } from './HistoryCard';
import { NoGoalState } from './NoGoalState';

function NoCountedRequests() {
  return (
    <RowGroup>
      <Row
        icon="plus"
        title="Make a plan"
        subtitle="It counts as soon as a time is chosen."
        onPress={() => router.push('/requests/new')}
      />
    </RowGroup>
  );
}

export function GoalsScreen() {
  const overviewQuery = useGoalOverview();
  const requireConnection = useRequireConnection();
  const goal = overviewQuery.data?.current.goal;

  function openEditor() {
    if (requireConnection('change your goal')) router.push('/goals/edit');
  }

  function renderOverview(overview: GoalOverview) {
    const { current, history, daysLeft, suggestedGoal, requests } = overview;
    const hasHistory = history.some((month) => month.goal || month.meetingCount > 0);
    const chartMetric = (current.goal ?? suggestedGoal)?.metric ?? 'count';
    return (
      <>
        {current.goal ? (
          <GoalSummaryCard goalMonth={current} goal={current.goal} daysLeft={daysLeft} />
        ) : (
          <NoGoalState overview={overview} onOpenEditor={openEditor} />
        )}
        {hasHistory && <HistoryCard history={history} metric={chartMetric} />}
        {(current.goal || requests.length > 0) && <SectionLabel label="Counted this month" />}
        {current.goal && requests.length === 0 && <NoCountedRequests />}
      </>
    );
  }

  return (
    <GroupedListScreen
      data={overviewQuery.data?.requests ?? []}
      onRefresh={overviewQuery.refetch}
      ListHeaderComponent={
        <>
          <ScreenTitle
            title="Goals"
            trailing={
              goal && (
                <IconButton icon="edit-2" variant="tinted" label="Edit goal" onPress={openEditor} />
              )
            }
          />
          <OfflineBanner message="Connect to change your goal." />
          <QueryContent query={overviewQuery}>{renderOverview}</QueryContent>
        </>
      }
      renderRow={(request) => (
        <CountedRequestRow
          request={request}
          timeZone={overviewQuery.data?.timeZone}
          showsDuration={goal?.metric === 'hours'}
        />
      )}
    />
  );
}
