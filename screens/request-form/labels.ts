import type { TimeOfDayChoice } from '@/lib/api/generated';
import { formatWeekday } from '@/lib/availability';
import { formatDate, formatList } from '@/lib/format';
import { formatStartTimes } from '@/lib/requestFormat';

import type { DateSelection, FormField, TimeSelection } from './formValues';

export const FIELD_LABELS: Record<FormField, string> = {
  people: 'Who',
  duration: 'How long',
  title: 'Title',
  dates: 'When',
  time: 'Time of day',
  profileId: 'Profile',
  location: 'Place',
  note: 'Note',
};

export const TIME_OF_DAY_LABELS: Record<TimeOfDayChoice, string> = {
  automatic: 'Match the title',
  any: 'Any time',
  morning: 'Morning',
  midday: 'Midday',
  afternoon: 'Afternoon',
  evening: 'Evening',
  custom: 'Custom',
};

/** "Wed, Mar 10" or "Wed, Mar 10 – Sun, Mar 14" */
export function formatDateSelection({ rangeStart, rangeEnd }: DateSelection): string {
  const startText = formatDate(rangeStart);
  return rangeStart === rangeEnd ? startText : `${startText} – ${formatDate(rangeEnd)}`;
}

/** "Tue and Thu only" */
export function formatWeekdaySelection(weekdays: number[]): string {
  return `${formatList(weekdays.map((weekday) => formatWeekday(weekday, 'ddd')))} only`;
}

/** "Evening" or "Starting 6 – 9 PM" */
export function formatTimeSelection(time: TimeSelection): string {
  const customText = time.timeOfDay === 'custom' ? formatStartTimes(time) : null;
  return customText ?? TIME_OF_DAY_LABELS[time.timeOfDay];
}
