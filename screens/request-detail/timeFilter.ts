import type { AppliedTimeFilter, TimeOfDayChoice } from '@/lib/api/generated';
import { formatStartTimes } from '@/lib/requestFormat';

const PRESET_NAMES: Partial<Record<TimeOfDayChoice, string>> = {
  morning: 'Mornings only',
  midday: 'Midday only',
  afternoon: 'Afternoons only',
  evening: 'Evenings only',
};

/** "Evenings only" or "Starting 6 – 8 PM", or null if the filter excludes nothing. */
export function formatTimeFilter(filter: AppliedTimeFilter): string | null {
  return PRESET_NAMES[filter.timeOfDay] ?? formatStartTimes(filter);
}
