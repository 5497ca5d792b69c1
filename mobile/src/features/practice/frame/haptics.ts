import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects, which is no reason to interrupt a game.
  HAPTICS[kind]().catch(() => undefined);
}
