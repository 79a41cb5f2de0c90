import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

/** Renames the channel when it exists. */
export async function createNotificationChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

// No foreground handler is set: a reminder to open the app is not shown while the app is open.
export const notifications: Notifications = {
  async schedule({ id, date, title, body, channelName }) {
    await createNotificationChannel(channelName);
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  },
  cancelAll: cancelAllScheduledNotificationsAsync,
};
