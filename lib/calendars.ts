import type { IconName } from '@/components/design-system';

import type { CalendarConnectionResponse, CalendarProviderType } from './api/generated';
import { formatCount, toZonedMoment } from './format';

interface CalendarProviderDetails {
  name: string;
  icon: IconName;
  description: string;
}

export const CALENDAR_PROVIDER_DETAILS: Record<CalendarProviderType, CalendarProviderDetails> = {
  google: { name: 'Google', icon: 'logo-google', description: 'Gmail or Workspace' },
  outlook: { name: 'Outlook', icon: 'logo-microsoft', description: 'Personal, work or school' },
};

export const CALENDAR_PRIVACY_NOTE =
  'We keep only when you’re busy. Never event titles, places or guests.';

/** "Synced just now", "Synced 2 min ago", "Synced 3 h ago" or "Synced Mar 8" */
export function formatLastSync(lastSyncAt: string | null, currentTime: number): string {
  if (!lastSyncAt) return 'Not synced yet';
  const lastSync = toZonedMoment(lastSyncAt);
  const elapsedMinutes = -lastSync.diff(currentTime, 'minutes');
  if (elapsedMinutes < 1) return 'Synced just now';
  if (elapsedMinutes < 60) return `Synced ${elapsedMinutes} min ago`;
  if (elapsedMinutes < 24 * 60) return `Synced ${Math.floor(elapsedMinutes / 60)} h ago`;
  return `Synced ${lastSync.format('MMM D')}`;
}

interface ConnectionSummary {
  icon: IconName;
  tone: 'primary' | 'neutral' | 'warning' | 'error';
  /** The emphasized text before `detail`. */
  problem?: string;
  detail: string;
}

export function summarizeConnection(
  connection: CalendarConnectionResponse,
  currentTime: number,
): ConnectionSummary {
  const calendarCount = formatCount(connection.calendarIds.length, 'calendar');
  const lastSync = formatLastSync(connection.lastSyncAt, currentTime);
  if (connection.status === 'needs_reauth') {
    return { icon: 'alert-triangle', tone: 'error', problem: 'Reconnect needed', detail: lastSync };
  }
  if (!connection.included) {
    return { icon: 'calendar', tone: 'neutral', detail: `${calendarCount} · Not included` };
  }
  if (connection.status === 'syncing') {
    return { icon: 'refresh-cw', tone: 'primary', detail: `${calendarCount} · Syncing…` };
  }
  if (connection.lastSyncFailed) {
    return { icon: 'cloud-off', tone: 'warning', problem: 'Couldn’t sync', detail: lastSync };
  }
  return { icon: 'calendar', tone: 'primary', detail: `${calendarCount} · ${lastSync}` };
}
