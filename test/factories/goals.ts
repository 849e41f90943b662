import type { GoalMonth, GoalOverview } from '@/lib/api/generated';
import { moment } from '@/lib/format';
import { MONTH_FORMAT } from '@/lib/goals';

const CURRENT_MONTH = '2027-03';

/** Derives `progress` and `isMet` as the server does. */
function createGoalMonth(overrides: Partial<GoalMonth> = {}): GoalMonth {
  const { month = CURRENT_MONTH, goal = null, meetingCount = 0, meetingHours = 0 } = overrides;
  const progress = goal?.metric === 'hours' ? meetingHours : meetingCount;
  const isMet = goal !== null && progress >= goal.target;
  return { month, goal, meetingCount, meetingHours, progress, isMet };
}

/** The overview of March 2027. A month that is not in `months` has no goal and no meetings. */
export function createGoalOverview(
  months: Partial<GoalMonth>[] = [],
  overrides: Partial<GoalOverview> = {},
): GoalOverview {
  const goalMonths = months.map(createGoalMonth);
  const history = Array.from({ length: 12 }, (_, index) => {
    const month = moment(CURRENT_MONTH)
      .subtract(11 - index, 'months')
      .format(MONTH_FORMAT);
    return goalMonths.find((candidate) => candidate.month === month) ?? createGoalMonth({ month });
  });
  return {
    timeZone: 'America/New_York',
    current: history[11]!,
    daysLeft: 21,
    history,
    suggestedGoal: null,
    requests: [],
    ...overrides,
  };
}
