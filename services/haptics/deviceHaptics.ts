import * as Haptics from 'expo-haptics';
import type { HapticKind, HapticsService } from './HapticsService';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createDeviceHaptics(): HapticsService {
  return { playHaptic: (kind) => void HAPTIC_PLAYERS[kind]().catch(console.warn) };
}
