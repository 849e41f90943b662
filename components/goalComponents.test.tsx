import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { GoalMonth } from '@/lib/api/generated';
import { createGoalOverview } from '@/test/factories/goals';
import { pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

import { GoalProgressCard } from './GoalProgressCard';
import { HomeGoalRing } from './HomeGoalRing';

const THREE_OF_FOUR = { goal: { metric: 'count', target: 4 }, meetingCount: 3 } as const;

function renderWithGoal(Component: ComponentType, month: Partial<GoalMonth>) {
  return renderApp('/', {
    routes: { 'GET /goals': createGoalOverview([month]) },
    screens: { '(tabs)/index': Component },
  });
}

describe('HomeGoalRing', () => {
  test('shows the progress', async () => {
    await renderWithGoal(HomeGoalRing, THREE_OF_FOUR);

    expect(await screen.findByText('3/4')).toBeVisible();
  });

  test('with no goal, leads to Goals', async () => {
    await renderWithGoal(HomeGoalRing, {});

    await pressControl('Set a goal');

    expect(screen.getByRole('heading', { name: 'Goals' })).toBeVisible();
  });
});

describe('GoalProgressCard', () => {
  test('shows for a meeting on the last evening of the month in the user’s zone', async () => {
    await renderWithGoal(() => <GoalProgressCard start="2027-04-01T01:00:00Z" />, THREE_OF_FOUR);

    expect(await screen.findByText('One more to reach your goal')).toBeVisible();
  });

  test('is hidden for a meeting in another month', async () => {
    await renderWithGoal(() => <GoalProgressCard start="2027-04-01T23:00:00Z" />, THREE_OF_FOUR);

    expect(screen.queryByText(/your goal/)).toBeNull();
  });
});
