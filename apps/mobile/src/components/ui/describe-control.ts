import { type AccessibilityProps, Platform } from "react-native"

/** Names a control for screen readers, with the reason why it is disabled. */
export function describeControl(
  label: string,
  disabledReason: string | undefined,
): AccessibilityProps {
  // The web has no hint, so there the reason is part of the name.
  if (Platform.OS === "web" && disabledReason && !label.includes(disabledReason))
    return { "aria-label": `${label} ${disabledReason}` }
  return { "aria-label": label, accessibilityHint: disabledReason }
}
