import { useDeviceCalendarSync } from '@/hooks/useDeviceCalendar';
import { useMeetingReminders, useNotificationTaps } from '@/hooks/useNotifications';
import { useRealtime } from '@/hooks/useRealtime';

import { RefusalDialog } from './RefusalDialog';

/** What runs on every screen while an onboarded account is signed in. */
export function AccountEffects() {
  useRealtime();
  useMeetingReminders();
  useNotificationTaps();
  useDeviceCalendarSync();
  return <RefusalDialog />;
}
