import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playDeletionHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}
