import * as Haptics from 'expo-haptics';

// A phone without a vibration motor rejects; no action waits for a haptic or fails with it.
function createPlayer(play) {
  return () => {
    play().catch(() => {});
  };
}

export function createHaptics() {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  return {
    playSelection: createPlayer(() => Haptics.selectionAsync()),
    playImpact: createPlayer(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
    playSuccess: createPlayer(() => Haptics.notificationAsync(Success)),
    playWarning: createPlayer(() => Haptics.notificationAsync(Warning)),
  };
}
