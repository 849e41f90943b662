import type { AvailabilityWindow } from './api/generated';
import { formatClockRange, formatCount, moment, TIME_FORMAT } from './format';

export type TimeRange = Pick<AvailabilityWindow, 'start' | 'end'>;

export const MINUTES_PER_DAY = 24 * 60;
/** Weekday 0 is Monday, as in the API. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const FIRST_RANGE: TimeRange = { start: '18:00', end: '21:00' };
const ADDED_RANGE_MINUTES = 120;
const ADDED_RANGE_GAP_MINUTES = 60;
const ADDED_RANGE_EARLIEST_MINUTE = 8 * 60;

function createWindows(weekdays: number[], start: string, end: string): AvailabilityWindow[] {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

export const FREE_TIME_WINDOWS = [
  ...createWindows([0, 1, 2, 3], '18:00', '21:30'),
  ...createWindows([4], '18:00', '23:00'),
  ...createWindows([5, 6], '10:00', '22:00'),
];

export const WINDOW_PRESETS = [
  { label: 'Free time', windows: FREE_TIME_WINDOWS },
  { label: 'Work hours', windows: createWindows([0, 1, 2, 3, 4], '09:00', '17:00') },
  { label: 'Daytime', windows: createWindows(WEEKDAYS, '09:00', '18:00') },
];

/** "Monday", or "Mon" with the format "ddd" */
export function formatWeekday(weekday: number, format: 'dddd' | 'ddd' = 'dddd'): string {
  return moment()
    .isoWeekday(weekday + 1)
    .format(format);
}

function parseMinutes(time: string): number {
  return moment.duration(time).asMinutes();
}

function formatMinutes(minutes: number): string {
  return moment.utc(0).add(minutes, 'minutes').format(TIME_FORMAT);
}

/** Minutes from the midnight that starts the range's day. `end` can exceed MINUTES_PER_DAY. */
function getMinuteInterval({ start, end }: TimeRange) {
  return {
    start: parseMinutes(start),
    end: parseMinutes(end) + (end <= start ? MINUTES_PER_DAY : 0),
  };
}

export function endsAfterMidnight(range: TimeRange): boolean {
  return getMinuteInterval(range).end > MINUTES_PER_DAY;
}

/** The ranges that start on `weekday`, earliest first. */
export function getDayRanges(windows: AvailabilityWindow[], weekday: number): TimeRange[] {
  return windows
    .filter((window) => window.weekday === weekday)
    .map(({ start, end }) => ({ start, end }))
    .sort((first, second) => first.start.localeCompare(second.start));
}

/** Returns `windows` with `ranges` as the only ranges of each of `weekdays`, in week order. */
export function replaceDayRanges(
  windows: AvailabilityWindow[],
  weekdays: number[],
  ranges: TimeRange[],
): AvailabilityWindow[] {
  return WEEKDAYS.flatMap((weekday) => {
    const dayRanges = weekdays.includes(weekday) ? ranges : getDayRanges(windows, weekday);
    return dayRanges.map((range) => ({ weekday, ...range }));
  });
}

export function areWindowsEqual(
  first: AvailabilityWindow[],
  second: AvailabilityWindow[],
): boolean {
  const serializeWeek = (windows: AvailabilityWindow[]) =>
    JSON.stringify(WEEKDAYS.map((weekday) => getDayRanges(windows, weekday)));
  return serializeWeek(first) === serializeWeek(second);
}

/** The minutes of `weekday` that `windows` cover, with the overnight part of the previous day. */
export function getDaySegments(windows: AvailabilityWindow[], weekday: number) {
  const previousWeekday = (weekday + WEEKDAYS.length - 1) % WEEKDAYS.length;
  const overnightSegments = getDayRanges(windows, previousWeekday)
    .filter(endsAfterMidnight)
    .map((range) => ({ start: 0, end: parseMinutes(range.end) }));
  const ownSegments = getDayRanges(windows, weekday)
    .map(getMinuteInterval)
    .map(({ start, end }) => ({ start, end: Math.min(end, MINUTES_PER_DAY) }));
  return [...overnightSegments, ...ownSegments];
}

/** The initial value of a range added to `ranges`: after the last one, or else in the morning. */
export function createNextRange(ranges: TimeRange[]): TimeRange {
  if (ranges.length === 0) return FIRST_RANGE;
  const lastEnd = Math.max(...ranges.map((range) => getMinuteInterval(range).end));
  const laterStart = lastEnd + ADDED_RANGE_GAP_MINUTES;
  const fitsInDay = laterStart + ADDED_RANGE_MINUTES < MINUTES_PER_DAY;
  const start = fitsInDay ? laterStart : ADDED_RANGE_EARLIEST_MINUTE;
  return { start: formatMinutes(start), end: formatMinutes(start + ADDED_RANGE_MINUTES) };
}

/** "6 – 9 PM" or "All day" */
export function formatRange({ start, end }: TimeRange): string {
  return start === '00:00' && end === '00:00' ? 'All day' : formatClockRange(start, end);
}

/** "Not this day", "6 – 9 PM" or "2 time ranges" */
export function summarizeRanges(ranges: TimeRange[]): string {
  const [firstRange] = ranges;
  if (!firstRange) return 'Not this day';
  return ranges.length === 1 ? formatRange(firstRange) : formatCount(ranges.length, 'time range');
}

/**
 * One entry for each run of days with the same ranges, which `times` lists one to a line:
 * `{ days: "Mon – Fri", times: "9 AM – 5 PM" }`.
 */
export function summarizeWeek(windows: AvailabilityWindow[]): { days: string; times: string }[] {
  const runs: { first: number; last: number; times: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const times = getDayRanges(windows, weekday).map(formatRange).join('\n');
    const lastRun = runs.at(-1);
    if (lastRun?.times === times) lastRun.last = weekday;
    else runs.push({ first: weekday, last: weekday, times });
  }
  return runs
    .filter((run) => run.times)
    .map(({ first, last, times }) => ({
      days: [...new Set([first, last])].map((day) => formatWeekday(day, 'ddd')).join(' – '),
      times,
    }));
}
