import createContextHook from '@nkzw/create-context-hook';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/services/types';

import { useDeviceServices } from './DeviceServicesContext';

const PREFERENCES_KEY = 'whenabouts.notificationPreferences';
const PROMPTED_KEY = 'whenabouts.hasPromptedForNotifications';

interface NotificationPreferences {
  isEnabled: boolean;
  /** null turns the meeting reminders off. */
  reminderLeadMinutes: number | null;
}

const DEFAULT_PREFERENCES: NotificationPreferences = { isEnabled: true, reminderLeadMinutes: 60 };

/** The device's notification permission and preferences. They outlast a sign-out. */
export const [NotificationSettingsProvider, useNotificationSettings] = createContextHook(() => {
  const { notifications } = useDeviceServices();
  const [preferences, setPreferences] = useState(DEFAULT_PREFERENCES);
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    async function loadPermission() {
      setPermission(await notifications.getPermission());
    }
    async function loadSettings() {
      const storedText = await AsyncStorage.getItem(PREFERENCES_KEY);
      if (storedText) setPreferences(JSON.parse(storedText));
      await loadPermission();
    }
    void loadSettings();
    // The permission can change in the system settings while the app is in the background.
    return focusManager.subscribe(loadPermission);
  }, [notifications]);

  async function requestPermission(): Promise<PermissionStatus> {
    await AsyncStorage.setItem(PROMPTED_KEY, 'true');
    const status = await notifications.requestPermission();
    setPermission(status);
    return status;
  }

  return {
    preferences,
    /** undefined until the settings have loaded. */
    permission,
    canNotify: permission === 'granted' && preferences.isEnabled,
    requestPermission,

    async updatePreferences(changes: Partial<NotificationPreferences>): Promise<void> {
      const newPreferences = { ...preferences, ...changes };
      setPreferences(newPreferences);
      await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(newPreferences));
    },

    /** Shows the system prompt at most once per installation, although Android allows two. */
    async promptForPermissionOnce(): Promise<void> {
      if (permission !== 'undetermined' || !preferences.isEnabled) return;
      if (!(await AsyncStorage.getItem(PROMPTED_KEY))) await requestPermission();
    },
  };
});
