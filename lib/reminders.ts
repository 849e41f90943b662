import type { NotificationsService, ScheduledNotification } from '@/services/types';

import type { RequestSummary, SlotSummary } from './api/generated';
import { formatDuration, formatTimeRange } from './format';

/** iOS keeps at most 64 scheduled notifications per app. */
const MAX_REMINDER_COUNT = 64;
const MINUTE_MS = 60_000;

/** The content of each reminder that this process has scheduled, as JSON, by id. */
export type ReminderCache = Map<string, string>;

interface Meeting {
  request: RequestSummary;
  slot: SlotSummary;
  reminderTime: number;
}

function listAttendedMeetings(requests: RequestSummary[], leadMinutes: number): Meeting[] {
  return requests.flatMap((request) => {
    const { status, viewerAttends, chosenSlot: slot } = request;
    if (status !== 'scheduled' || !viewerAttends || !slot) return [];
    return { request, slot, reminderTime: Date.parse(slot.start) - leadMinutes * MINUTE_MS };
  });
}

function buildReminder(meeting: Meeting, leadMinutes: number): ScheduledNotification {
  const { id, title, location } = meeting.request;
  const timeRange = formatTimeRange(meeting.slot.start, meeting.slot.end);
  const leadText = leadMinutes === 24 * 60 ? 'tomorrow' : `in ${formatDuration(leadMinutes)}`;
  return {
    id,
    date: new Date(meeting.reminderTime),
    title: `${title} ${leadText}`,
    body: location ? `${timeRange} · ${location}` : timeRange,
    path: `/requests/${id}`,
  };
}

/** Returns the future reminders of the meetings that the user attends, soonest first. */
export function buildReminders(
  requests: RequestSummary[],
  leadMinutes: number,
  now: Date,
): ScheduledNotification[] {
  return listAttendedMeetings(requests, leadMinutes)
    .filter(({ reminderTime }) => reminderTime > now.getTime())
    .sort((first, second) => first.reminderTime - second.reminderTime)
    .slice(0, MAX_REMINDER_COUNT)
    .map((meeting) => buildReminder(meeting, leadMinutes));
}

/**
 * Makes the device's scheduled notifications equal to `reminders`, unless `signal` aborts. Skips
 * those that are still scheduled as `cache` records them.
 */
export async function syncReminders(
  notifications: NotificationsService,
  reminders: ScheduledNotification[],
  cache: ReminderCache,
  signal: AbortSignal,
): Promise<void> {
  const scheduledIds = await notifications.listScheduledIds();
  if (signal.aborted) return;

  // Cancellations come first, so that the count never exceeds MAX_REMINDER_COUNT.
  const obsoleteIds = scheduledIds.filter((id) => !reminders.some((item) => item.id === id));
  obsoleteIds.forEach((id) => cache.delete(id));
  await Promise.all(obsoleteIds.map((id) => notifications.cancelNotification(id)));
  if (signal.aborted) return;

  await Promise.all(
    reminders.map(async (reminder) => {
      const content = JSON.stringify(reminder);
      if (scheduledIds.includes(reminder.id) && cache.get(reminder.id) === content) return;
      cache.delete(reminder.id);
      await notifications.scheduleNotification(reminder);
      cache.set(reminder.id, content);
    }),
  );
}
