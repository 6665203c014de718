import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// A device without a vibration motor rejects, and the action that asked for feedback must still succeed.
function ignoreHapticsError(): void {}

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreHapticsError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreHapticsError);
}
