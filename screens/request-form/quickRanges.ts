import { addDays, moment } from '@/lib/format';

const SATURDAY_OFFSET = 5;
const SUNDAY_OFFSET = 6;

/** The preset date ranges, none starting before `today`. Weeks run Monday to Sunday. */
export function listQuickRanges(today: string) {
  const todayOffset = moment.utc(today).isoWeekday() - 1;
  const createRange = (label: string, startOffset: number, endOffset: number) => ({
    label,
    rangeStart: addDays(today, Math.max(startOffset - todayOffset, 0)),
    rangeEnd: addDays(today, endOffset - todayOffset),
  });
  const ranges = [
    createRange('Today', todayOffset, todayOffset),
    createRange('Tomorrow', todayOffset + 1, todayOffset + 1),
    createRange('This weekend', SATURDAY_OFFSET, SUNDAY_OFFSET),
    createRange('This week', 0, SUNDAY_OFFSET),
    createRange('Next week', 7, 7 + SUNDAY_OFFSET),
    createRange('Next 2 weeks', todayOffset, todayOffset + 13),
  ];
  // Late in the week, several presets are the same range.
  return ranges.filter(
    (range) =>
      range ===
      ranges.find(
        (item) => item.rangeStart === range.rangeStart && item.rangeEnd === range.rangeEnd,
      ),
  );
}
