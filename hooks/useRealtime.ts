import { focusManager, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useReducer } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useNotificationSettings } from '@/contexts/NotificationSettingsContext';
import { useSession } from '@/contexts/SessionContext';
import { probeServer } from '@/lib/api/reachability';
import { refreshQueries } from '@/lib/queryClient';
import { getEventPath, getStaleTags, type ServerEvent, subscribeToEvents } from '@/lib/realtime';

import { useIsOnline } from './useConnection';

function useForegroundCount(): number {
  const [foregroundCount, increment] = useReducer((count: number) => count + 1, 0);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && increment()), []);
  return foregroundCount;
}

/** Refetches what each server event makes stale, and shows the event's notification. */
export function useRealtime(): void {
  const queryClient = useQueryClient();
  const { openSocket, notifications } = useDeviceServices();
  const { token, expireSession } = useSession();
  const { canNotify } = useNotificationSettings();
  const pathname = usePathname();
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();

  const handleEvent = useEffectEvent((event: ServerEvent) => {
    void refreshQueries(queryClient, getStaleTags(event));

    const path = getEventPath(event);
    const isOnScreen = focusManager.isFocused() && pathname === path;
    if (event.notification && canNotify && !isOnScreen) {
      void notifications.showNotification({ ...event.notification, path });
    }
  });

  // A suspended app can hold a dead socket, so each return to the foreground opens a new one.
  useEffect(() => {
    if (!token || !isOnline) return;
    return subscribeToEvents(openSocket, token, {
      onEvent: (event) => handleEvent(event),
      onTokenRefused: expireSession,
      onDisconnect: probeServer,
    });
  }, [openSocket, token, expireSession, isOnline, foregroundCount]);
}
