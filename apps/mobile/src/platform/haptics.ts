import * as Haptics from 'expo-haptics';

const feedback = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof feedback;

/** A phone that cannot vibrate loses nothing, so a failure is ignored. */
export function haptic(kind: Haptic): void {
  feedback[kind]().catch(() => {});
}
