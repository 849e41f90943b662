import moment, { type Moment } from 'moment';
// Adds `moment.tz` with ten years of zone data, a sixteenth of the full set.
import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { getDeviceCalendar } from './deviceLocale';

/** The API's format of a calendar date. */
export const DATE_FORMAT = 'YYYY-MM-DD';
/** The API's format of a wall-clock time. */
export const TIME_FORMAT = 'HH:mm';

export { moment };

export function getDeviceTimeZone(): string {
  return getDeviceCalendar().timeZone ?? 'UTC';
}

export function uses24HourClock(): boolean {
  return getDeviceCalendar().uses24hourClock ?? false;
}

/** Parses an ISO 8601 instant, or a calendar date as its midnight, in `timeZone`. */
export function toZonedMoment(value: string | Date, timeZone = getDeviceTimeZone()): Moment {
  return moment.tz(value, timeZone);
}

/** Today's date in `timeZone`, as `YYYY-MM-DD`. */
export function getToday(timeZone?: string): string {
  return toZonedMoment(new Date(), timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** "Wed, Mar 10" */
export function formatDate(value: string, timeZone?: string): string {
  return toZonedMoment(value, timeZone).format('ddd, MMM D');
}

/** "Wednesday, March 10" */
export function formatLongDate(value: string, timeZone?: string): string {
  return toZonedMoment(value, timeZone).format('dddd, MMMM D');
}

/** "Mar 10", "Mar 10 – 14" or "Mar 30 – Apr 2" */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = moment.utc(startDate);
  const end = moment.utc(endDate);
  if (start.isSame(end, 'day')) return start.format('MMM D');
  return `${start.format('MMM D')} – ${end.format(start.isSame(end, 'month') ? 'D' : 'MMM D')}`;
}

/** "Today", "Tomorrow", the weekday within six days, and otherwise "Wed, Mar 10" */
export function formatRelativeDay(value: string, timeZone?: string): string {
  return toZonedMoment(value, timeZone).calendar(toZonedMoment(new Date(), timeZone), {
    lastDay: '[Yesterday]',
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    nextWeek: 'dddd',
    lastWeek: 'ddd, MMM D',
    sameElse: 'ddd, MMM D',
  });
}

function formatMomentTime(time: Moment): string {
  return time.format(uses24HourClock() ? TIME_FORMAT : 'h:mm A');
}

function formatMomentRange(start: Moment, end: Moment): string {
  const sharesPeriod =
    !uses24HourClock() && start.isSame(end, 'day') && start.format('A') === end.format('A');
  const startText = sharesPeriod ? start.format('h:mm') : formatMomentTime(start);
  return `${startText} – ${formatMomentTime(end)}`;
}

/** "6:30 PM" or "18:30", for an instant */
export function formatTime(instant: string, timeZone?: string): string {
  return formatMomentTime(toZonedMoment(instant, timeZone));
}

/** "6:30 – 8:30 PM" or "11:00 AM – 1:00 PM", for two instants */
export function formatTimeRange(start: string, end: string, timeZone?: string): string {
  return formatMomentRange(toZonedMoment(start, timeZone), toZonedMoment(end, timeZone));
}

/** "Thu, Mar 11 · 8:30 – 9:15 AM" */
export function formatSlotRange(start: string, end: string, timeZone?: string): string {
  return `${formatDate(start, timeZone)} · ${formatTimeRange(start, end, timeZone)}`;
}

/** "6:30 PM" or "18:30", for an `HH:mm` value */
export function formatClockTime(time: string): string {
  return formatMomentTime(moment.utc(time, TIME_FORMAT));
}

/** "6 – 9 PM" or "10 AM – 8:30 PM", for `HH:mm` values; `end` may fall on the next day */
export function formatClockRange(start: string, end: string): string {
  const startTime = moment.utc(start, TIME_FORMAT);
  const endTime = moment.utc(end, TIME_FORMAT).add(end <= start ? 1 : 0, 'days');
  const rangeText = formatMomentRange(startTime, endTime);
  return uses24HourClock() ? rangeText : rangeText.replaceAll(':00', '');
}

/** "1 person" or "5 people" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "45 min", "1.5 h" or "1 h 15 min" */
export function formatShortDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  if (minutes % 30 === 0) return `${minutes / 60} h`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "45 minutes", "1 hour", "1.5 hours" or "1 h 15 min" */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return formatCount(minutes, 'minute');
  return minutes % 30 === 0 ? formatCount(minutes / 60, 'hour') : formatShortDuration(minutes);
}

/** "New York" for "America/New_York" */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "Sam", "Sam and Lee" or "Sam, Lee and Ana" */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
