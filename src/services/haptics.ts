import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Haptic feedback is optional, so a device without it is not an error. */
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}
