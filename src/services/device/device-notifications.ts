import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'daily-reminder';

/** Android shows its permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t('tasks.reminders.daily'),
    description: t('tasks.reminders.dailyHint'),
    importance: AndroidImportance.DEFAULT,
  });
}

export const deviceNotifications: Notifications = {
  async isPermitted() {
    return (await getPermissionsAsync()).granted;
  },

  async requestPermission() {
    await createChannel();
    return (await requestPermissionsAsync()).granted;
  },

  openSystemSettings: openSettings,

  async replaceScheduled(notifications) {
    await cancelAllScheduledNotificationsAsync();
    if (notifications.length === 0) return;
    await createChannel();
    await Promise.all(
      notifications.map(({ id, date, title, body }) =>
        scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        }),
      ),
    );
  },

  async clearAll() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function reportTap(): void {
      clearLastNotificationResponse();
      listener();
    }
    if (getLastNotificationResponse()) reportTap();
    const subscription = addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
