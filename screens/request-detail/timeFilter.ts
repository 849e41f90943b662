import type { AppliedTimeFilter, TimeOfDayChoice } from '@/lib/api/generated';
import { formatClockRange, formatClockTime } from '@/lib/format';

const PRESET_NAMES: Partial<Record<TimeOfDayChoice, string>> = {
  morning: 'Mornings only',
  midday: 'Midday only',
  afternoon: 'Afternoons only',
  evening: 'Evenings only',
};

/** "Evenings only" or "Starting 6 – 8 PM", or null if the filter excludes nothing. */
export function formatTimeFilter(filter: AppliedTimeFilter): string | null {
  const { timeOfDay, earliestStartTime: earliest, latestStartTime: latest } = filter;
  const presetName = PRESET_NAMES[timeOfDay];
  if (presetName) return presetName;
  if (!earliest) return latest && `Starting by ${formatClockTime(latest)}`;
  if (!latest) return `From ${formatClockTime(earliest)} on`;
  return earliest === latest
    ? `Starting at ${formatClockTime(earliest)}`
    : `Starting ${formatClockRange(earliest, latest)}`;
}
