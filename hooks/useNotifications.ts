import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useNotificationSettings } from '@/contexts/NotificationSettingsContext';
import { listActiveRequestsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { buildReminders, type ReminderCache, syncReminders } from '@/lib/reminders';

/** Keeps one reminder scheduled for each upcoming meeting that the user attends. */
export function useMeetingReminders(): void {
  const { notifications } = useDeviceServices();
  const { permission, canNotify, preferences } = useNotificationSettings();
  const { data: requests } = useQuery(listActiveRequestsOptions());
  const leadMinutes = canNotify ? preferences.reminderLeadMinutes : null;
  const areSettingsLoaded = permission !== undefined;
  const [cache] = useState<ReminderCache>(() => new Map());

  useEffect(() => {
    if (!areSettingsLoaded || !requests) return;
    const reminders = leadMinutes === null ? [] : buildReminders(requests, leadMinutes, new Date());
    const controller = new AbortController();
    void syncReminders(notifications, reminders, cache, controller.signal);
    return () => controller.abort();
  }, [notifications, areSettingsLoaded, requests, leadMinutes, cache]);
}

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useDeviceServices();
  useEffect(
    () =>
      notifications.subscribeToTaps((path) => router.navigate(path as Href, { withAnchor: true })),
    [notifications],
  );
}
