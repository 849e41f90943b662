import { router } from 'expo-router';

import { IconButton, Screen, ScreenTitle } from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryContent } from '@/components/QueryContent';
import { useRequireConnection } from '@/hooks/useConnection';
import { useGoalOverview } from '@/hooks/useGoals';
import type { GoalOverview } from '@/lib/api/generated';

import { CountedRequests } from './CountedRequests';
import { GoalSummaryCard } from './GoalSummaryCard';
import { HistoryCard } from './HistoryCard';
import { NoGoalState } from './NoGoalState';

export function GoalsScreen() {
  const overviewQuery = useGoalOverview();
  const requireConnection = useRequireConnection();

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
        {(current.goal || requests.length > 0) && <CountedRequests overview={overview} />}
      </>
    );
  }

  return (
    <Screen onRefresh={overviewQuery.refetch}>
      <ScreenTitle
        title="Goals"
        trailing={
          overviewQuery.data?.current.goal && (
            <IconButton icon="edit-2" variant="tinted" label="Edit goal" onPress={openEditor} />
          )
        }
      />
      <OfflineBanner message="Connect to change your goal." />
      <QueryContent query={overviewQuery}>{renderOverview}</QueryContent>
    </Screen>
  );
}
