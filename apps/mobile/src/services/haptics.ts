import * as Haptics from "expo-haptics"

// Haptics only accompany a visible change, so a device that cannot play them must not fail it.
function logHapticsError(error: unknown): void {
  console.warn("Haptic feedback failed", error)
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(logHapticsError)
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHapticsError)
}
