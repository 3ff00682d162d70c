import type { ReactElement, ReactNode } from "react"
import { Modal, Platform } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { FullWindowOverlay } from "react-native-screens"

type OverlayProps = {
  accessibilityLabel: string
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void
  children: ReactNode
}

/** Covers the whole window, above every overlay that was mounted before it. */
export function Overlay({
  accessibilityLabel,
  onRequestClose,
  children,
}: OverlayProps): ReactElement {
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>
      {children}
    </GestureHandlerRootView>
  )
  // On iOS a Modal is a view controller, and one that is open or closing blocks every other
  // presentation: a confirmation, the photo picker, the share sheet.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  )
}
