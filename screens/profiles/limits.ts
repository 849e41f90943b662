import type { ZodNumber } from 'zod';

import { createSteps } from '@/components/form';
import type { ProfileInput } from '@/lib/api/generated';
import { zProfileInput } from '@/lib/api/generated/zod.gen';
import { formatCount } from '@/lib/format';

const HOURS_PER_DAY = 24;

function createSchemaSteps(schema: Pick<ZodNumber, 'minValue' | 'maxValue'>, increment = 1) {
  return createSteps(schema.minValue ?? 0, schema.maxValue ?? 0, increment);
}

const { minNoticeHours, bufferMinutes, maxPerDay } = zProfileInput.shape;

/** Whole days, and a few lengths below one day. */
export const NOTICE_STEPS = createSchemaSteps(minNoticeHours).filter(
  (hours) => hours % HOURS_PER_DAY === 0 || [1, 2, 3, 4, 6, 8, 12].includes(hours),
);
export const BUFFER_STEPS = createSchemaSteps(bufferMinutes, 5);
export const MAX_PER_DAY_STEPS = createSchemaSteps(maxPerDay);

/** "None", "4 h" or "2 days" */
export function formatNotice(hours: number): string {
  if (hours === 0) return 'None';
  return hours % HOURS_PER_DAY === 0 ? formatCount(hours / HOURS_PER_DAY, 'day') : `${hours} h`;
}

/** "None" or "15 min" */
export function formatBuffer(minutes: number): string {
  return minutes === 0 ? 'None' : `${minutes} min`;
}

/** The limits that are in effect: ["Notice 4 h", "Buffer 15 min", "2 plans a day"] */
export function formatLimits(profile: ProfileInput): string[] {
  return [
    profile.minNoticeHours > 0 ? `Notice ${formatNotice(profile.minNoticeHours)}` : '',
    profile.bufferMinutes > 0 ? `Buffer ${formatBuffer(profile.bufferMinutes)}` : '',
    `${formatCount(profile.maxPerDay, 'plan')} a day`,
  ].filter(Boolean);
}
