import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceReminders } from './reminders';

let mockScheduled = [];

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async (request) => mockScheduled.push(request),
  cancelAllScheduledNotificationsAsync: async () => (mockScheduled = []),
}));

const REMINDER = {
  date: '2027-03-08',
  time: '07:05',
  instant: new Date('2027-03-08T06:05Z'),
  title: 'Time to practise',
  body: 'A few minutes today.',
};

test('a reminder is a wall-clock trigger on iOS and an instant on Android', async () => {
  await deviceReminders.scheduleReminders([REMINDER], 'Reminders');

  const expectedTrigger = Platform.select({
    ios: { type: 'calendar', year: 2027, month: 3, day: 8, hour: 7, minute: 5 },
    android: { type: 'date', date: REMINDER.instant, channelId: 'reminders' },
  });
  expect(mockScheduled.map(({ trigger }) => trigger)).toEqual([expectedTrigger]);
});

test('a cancellation removes reminders that were still being scheduled', async () => {
  await Promise.all([
    deviceReminders.scheduleReminders([REMINDER, REMINDER], 'Reminders'),
    deviceReminders.cancelReminders(),
  ]);

  expect(mockScheduled).toEqual([]);
});

test("Android 13's denial before the first prompt still allows asking", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await deviceReminders.getPermission()).toBe('askable');
});
