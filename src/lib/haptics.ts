import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// A device without a vibration motor rejects, and the action that asked for feedback must still succeed.
function ignoreHapticsError(): void {}

export function playLightHaptic(): void {
  // On Android `impactAsync` runs the motor for 50 ms, instead of the system's touch feedback.
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);

  feedback.catch(ignoreHapticsError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreHapticsError);
}
