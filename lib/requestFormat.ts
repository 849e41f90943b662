import type { RequestDetail, SlotSummary } from './api/generated';
import {
  formatClockRange,
  formatClockTime,
  formatCount,
  formatTimeZone,
  getDeviceTimeZone,
} from './format';

/** "1 person" or "5 people" */
export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

/** "Maya" for "Maya Chen" */
export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** Keeps `text` on one line when the text around it wraps. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Appends the device's zone to `timeText` if it is not `requestTimeZone`. */
export function appendTimeZone(timeText: string, requestTimeZone: string): string {
  const timeZone = getDeviceTimeZone();
  if (timeZone === requestTimeZone) return timeText;
  return `${timeText} ${preventLineBreaks(`${formatTimeZone(timeZone)} time`)}`;
}

/** The props of the slot's AvailabilityBar. */
export function getAvailabilityCounts(slot: SlotSummary) {
  return {
    confirmed: slot.confirmedCount,
    free: slot.freeCount - slot.confirmedCount,
    pending: slot.pendingCount,
    unavailable: slot.unavailableCount,
  };
}

/** "4 of 5 free · 1 waiting" */
export function formatFreeCounts({ freeCount, pendingCount, unavailableCount }: SlotSummary) {
  const freeText = `${freeCount} of ${freeCount + pendingCount + unavailableCount} free`;
  const parts = pendingCount > 0 ? [freeText, `${pendingCount} waiting`] : [freeText];
  return parts.map(preventLineBreaks).join(' · ');
}

/** "Starting 6 – 8 PM" or "From 6:00 PM on", or null if neither time is set. */
export function formatStartTimes(
  times: Pick<RequestDetail, 'earliestStartTime' | 'latestStartTime'>,
): string | null {
  const { earliestStartTime: earliest, latestStartTime: latest } = times;
  if (!earliest) return latest && `Starting by ${formatClockTime(latest)}`;
  if (!latest) return `From ${formatClockTime(earliest)} on`;
  return earliest === latest
    ? `Starting at ${formatClockTime(earliest)}`
    : `Starting ${formatClockRange(earliest, latest)}`;
}
