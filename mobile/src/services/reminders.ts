import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ReminderSlot } from '@/domain/reminders';
import { createTaskQueue } from '@/domain/taskQueue';

/** Only the system settings can change `blocked`. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface Reminder extends ReminderSlot {
  title: string;
  body: string;
}

/** The local half of Push: notifications that the device shows by itself. */
export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if it may still be shown. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Replaces every scheduled reminder. `channelName` names them in Android's settings. */
  scheduleReminders(reminders: Reminder[], channelName: string): Promise<void>;
  cancelReminders(): Promise<void>;
}

const CHANNEL_ID = 'reminders';
const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;

// Android 13 reports the status `denied` before its first prompt, so `status` cannot be used.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'askable' : 'blocked';
}

/** iOS follows the wall clock into another time zone. Android only takes an instant. */
function buildTrigger({ date, time, instant }: Reminder): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: DATE, date: instant, channelId: CHANNEL_ID };
  }
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

async function replaceNotifications(reminders: Reminder[], channelName: string): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  for (const reminder of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title: reminder.title, body: reminder.body, sound: true },
      trigger: buildTrigger(reminder),
    });
  }
}

// A cancellation must not overtake the scheduling before it.
const enqueueTask = createTaskQueue();

export const deviceReminders: Reminders = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  scheduleReminders: (reminders, channelName) =>
    enqueueTask(() => replaceNotifications(reminders, channelName)),
  cancelReminders: () => enqueueTask(() => Notifications.cancelAllScheduledNotificationsAsync()),
};
