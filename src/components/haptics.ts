import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

type HapticKind = 'selection' | 'impact' | 'success' | 'failure';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Ignores errors: a device without a vibration motor must still complete the action. */
export function playHaptic(kind: HapticKind): void {
  HAPTIC_EFFECTS[kind]().catch(() => undefined);
}
