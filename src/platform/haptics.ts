import * as ExpoHaptics from 'expo-haptics';
import type { HapticKind, Haptics } from '@/lib/services';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  press: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  tick: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  // A device without a vibrator rejects, which is nothing that the user needs to hear.
  play: (kind) => void EFFECTS[kind]().catch(() => undefined),
};
