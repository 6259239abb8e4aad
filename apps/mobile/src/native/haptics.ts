import * as Haptics from 'expo-haptics';

import type { HapticEffect, HapticsAdapter } from '@/device';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsAdapter = { play: (effect) => void EFFECT_PLAYERS[effect]() };
