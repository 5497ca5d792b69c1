import { scheduleNotificationAsync } from 'expo-notifications';

import { devicePush, type Push } from '@/services/push';

import { createFakeRegistration } from './fakePush';

/** The device's Push, with remote messages replayed as local notifications. */
export function createPhonePush(apiUrl: string): Push {
  const register = createFakeRegistration(
    apiUrl,
    (message) => void scheduleNotificationAsync({ content: message, trigger: null }),
  );
  return {
    ...devicePush,
    register: async () =>
      (await devicePush.requestPermission()) === 'granted' ? register() : null,
  };
}
