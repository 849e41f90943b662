import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPermissionService } from './permissions';
import type { LocalNotification, NotificationsService } from './types';

const CHANNEL_ID = 'plans';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs the channel before the permission prompt and before any notification. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Plans and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const { title, body, path } = notification;
  return { title, body, sound: true, data: { path } };
}

export const notifications: NotificationsService = {
  ...createPermissionService(Notifications.getPermissionsAsync, async () => {
    await ensureChannel();
    return Notifications.requestPermissionsAsync();
  }),

  async showNotification(notification) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: toContent(notification),
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  async scheduleNotification(notification) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: toContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.date,
        channelId: CHANNEL_ID,
      },
    });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      // Otherwise the next subscription would report this tap again.
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
