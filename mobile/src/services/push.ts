import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceReminders, type Reminders } from './reminders';

type Unsubscribe = () => void;

export interface Push extends Reminders {
  /**
   * Asks for permission at most once per launch, and resolves to this device's token, or to null
   * without permission. `channelName` names the notifications in Android's settings.
   */
  register(channelName: string): Promise<string | null>;
  /** Calls `listener` when a partner's item arrives while the app is open. */
  onReceive(listener: (itemId: string) => void): Unsubscribe;
  /** Calls `listener` when an item's notification is tapped, also if the tap launched the app. */
  onOpen(listener: (itemId: string) => void): Unsubscribe;
}

/** The operator's relay names this channel in its Android messages. */
const PARTNER_CHANNEL_ID = 'partner';

let permissionPrompt: Promise<unknown> | undefined;

function getItemId({ request }: Notifications.Notification): string | null {
  const itemId = request.content.data?.itemId;
  return typeof itemId === 'string' ? itemId : null;
}

export const devicePush: Push = {
  ...deviceReminders,

  async register(channelName) {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(PARTNER_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    // Closing the prompt returns to the foreground, which registers again: that must not prompt.
    await (permissionPrompt ??= deviceReminders.requestPermission());
    if ((await deviceReminders.getPermission()) !== 'granted') {
      return null;
    }
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${data}`;
  },

  onReceive(listener) {
    // Without a handler, a notification that arrives in the foreground is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const itemId = getItemId(notification);
      if (itemId) {
        listener(itemId);
      }
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const itemId = response && getItemId(response.notification);
      if (itemId) {
        Notifications.clearLastNotificationResponse();
        listener(itemId);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
