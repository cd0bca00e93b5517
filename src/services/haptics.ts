import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
  playError(): void;
}

const { ImpactFeedbackStyle, NotificationFeedbackType } = ExpoHaptics;

export const haptics: Haptics = {
  playImpact: () => void ExpoHaptics.impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void ExpoHaptics.notificationAsync(NotificationFeedbackType.Success),
  playError: () => void ExpoHaptics.notificationAsync(NotificationFeedbackType.Error),
};
