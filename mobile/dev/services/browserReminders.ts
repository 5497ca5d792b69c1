import type { NotificationPermission, Reminders } from '@/services/reminders';

/** Set `notificationPermission` in localStorage to `blocked` to preview a denial. */
async function getPermission(): Promise<NotificationPermission> {
  return localStorage.getItem('notificationPermission') === 'blocked' ? 'blocked' : 'granted';
}

/** The preview shows no reminders. It keeps them in localStorage, where they can be inspected. */
export const browserReminders: Reminders = {
  getPermission,
  requestPermission: getPermission,
  openSettings: async () => localStorage.removeItem('notificationPermission'),
  scheduleReminders: async (reminders) =>
    localStorage.setItem('reminders', JSON.stringify(reminders)),
  cancelReminders: async () => localStorage.removeItem('reminders'),
};
