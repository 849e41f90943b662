import type { GoalMetric, GoalMonth, GoalTarget } from './api/generated';
import { formatCount, moment } from './format';

/** The API's format of a month. */
export const MONTH_FORMAT = 'YYYY-MM';

const UNIT_NAMES: Record<GoalMetric, string> = { count: 'get-together', hours: 'hour' };

/** "March", for a `YYYY-MM` value */
export function formatMonth(month: string, format = 'MMMM'): string {
  return moment.utc(month, MONTH_FORMAT).format(format);
}

/** "4 get-togethers" or "1 hour" */
export function formatAmount(amount: number, metric: GoalMetric): string {
  return formatCount(amount, UNIT_NAMES[metric]);
}

export function formatTarget({ metric, target }: GoalTarget): string {
  return formatAmount(target, metric);
}

/** "3 of 4 get-togethers", or "3 get-togethers" for a month with no goal */
export function formatProgress({ goal, progress }: GoalMonth): string {
  return goal ? `${progress} of ${formatTarget(goal)}` : formatAmount(progress, 'count');
}

/** The amount still needed: "One", "3" or "1.5 hours" */
export function formatRemainder({ metric, target }: GoalTarget, progress: number): string {
  const remainder = target - progress;
  if (metric === 'hours') return formatAmount(remainder, metric);
  return remainder === 1 ? 'One' : String(remainder);
}

/** The props that a ProgressRing and a ProgressBar share. */
export function getProgressProps(goalMonth: GoalMonth) {
  const { month, goal, progress, isMet } = goalMonth;
  return {
    progress: goal ? progress / goal.target : 0,
    label: `${formatProgress(goalMonth)} in ${formatMonth(month)}`,
    tone: isMet ? 'success' : 'primary',
  } as const;
}

/** "3/4". Hours are rounded down, so that the text fits a small ring and never overstates. */
export function formatRingText({ target }: GoalTarget, progress: number): string {
  return `${Math.floor(progress)}/${target}`;
}
