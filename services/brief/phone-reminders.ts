import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';

import { PermissionDeniedError } from '@/lib/user-error';

import type { Reminder, Reminders } from './types';

const CHANNEL_ID = 'deadlines';

async function scheduleOnly(reminders: Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  for (const { projectId, title, body, date } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body, data: { projectId }, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

export function createPhoneReminders(): Reminders {
  // Without a handler, a reminder that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  let lastReplacement = Promise.resolve();
  return {
    async requestPermission(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance: AndroidImportance.HIGH });
      const { granted } = await requestPermissionsAsync();
      if (!granted) throw new PermissionDeniedError('notifications');
    },
    replaceAll(reminders) {
      // Overlapping replacements would leave the reminders of both scheduled.
      lastReplacement = Promise.allSettled([lastReplacement]).then(() => scheduleOnly(reminders));
      return lastReplacement;
    },
    subscribeToTaps(onTap) {
      function handleResponse(response: NotificationResponse | null) {
        const projectId = response?.notification.request.content.data?.projectId;
        if (typeof projectId !== 'string') return;
        clearLastNotificationResponse();
        onTap(projectId);
      }
      handleResponse(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
