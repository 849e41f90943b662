import type { NotificationsService, ScheduledNotification } from '@/services/types';

import type { RequestSummary } from './api/generated';
import { formatDuration, formatTimeRange, moment } from './format';

/** iOS keeps at most 64 scheduled notifications per app. */
const MAX_REMINDER_COUNT = 64;

function buildReminder(request: RequestSummary, leadMinutes: number): ScheduledNotification[] {
  const { id, title, status, viewerAttends, chosenSlot, location } = request;
  if (status !== 'scheduled' || !viewerAttends || !chosenSlot) return [];

  const timeRange = formatTimeRange(chosenSlot.start, chosenSlot.end);
  const leadText = leadMinutes === 24 * 60 ? 'tomorrow' : `in ${formatDuration(leadMinutes)}`;
  return [
    {
      id,
      date: moment(chosenSlot.start).subtract(leadMinutes, 'minutes').toDate(),
      title: `${title} ${leadText}`,
      body: location ? `${timeRange} · ${location}` : timeRange,
      path: `/requests/${id}`,
    },
  ];
}

/** Returns the future reminders of the meetings that the user attends, soonest first. */
export function buildReminders(
  requests: RequestSummary[],
  leadMinutes: number,
  now: Date,
): ScheduledNotification[] {
  return requests
    .flatMap((request) => buildReminder(request, leadMinutes))
    .filter((reminder) => reminder.date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

/** Makes the device's scheduled notifications equal to `reminders`, unless `signal` aborts. */
export async function syncReminders(
  notifications: NotificationsService,
  reminders: ScheduledNotification[],
  signal: AbortSignal,
): Promise<void> {
  const scheduledIds = await notifications.listScheduledIds();
  if (signal.aborted) return;

  const obsoleteIds = scheduledIds.filter((id) => !reminders.some((item) => item.id === id));
  await Promise.all([
    ...obsoleteIds.map((id) => notifications.cancelNotification(id)),
    ...reminders.map((reminder) => notifications.scheduleNotification(reminder)),
  ]);
}
