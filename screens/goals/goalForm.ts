import { z } from 'zod';

import type { GoalMetric } from '@/lib/api/generated';
import { zGoalMetric, zGoalTarget } from '@/lib/api/generated/zod.gen';

const { minValue, maxValue } = zGoalTarget.shape.target;

export const MIN_TARGET = minValue ?? 1;
/** The API's schema holds only the larger limit. The server enforces both. */
export const MAX_TARGETS: Record<GoalMetric, number> = {
  count: 60,
  hours: maxValue ?? Infinity,
};

/** `target` is the text as typed. */
export const goalSchema = z
  .object({ metric: zGoalMetric, target: z.string() })
  .superRefine(({ metric, target }, context) => {
    const maxTarget = MAX_TARGETS[metric];
    if (zGoalTarget.shape.target.max(maxTarget).safeParse(Number(target)).success) return;
    const message = `Pick a whole number from ${MIN_TARGET} to ${maxTarget}.`;
    context.addIssue({ code: 'custom', path: ['target'], message });
  });

export type GoalFormValues = z.infer<typeof goalSchema>;
