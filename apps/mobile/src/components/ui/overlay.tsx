import { type ReactElement, type ReactNode, useSyncExternalStore } from "react"
import { Modal, Platform, StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { FullWindowOverlay } from "react-native-screens"

import { isSystemScreenOpen, subscribeToSystemScreen } from "../../services/system-screen"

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
  if (Platform.OS === "ios") return <WindowOverlay>{content}</WindowOverlay>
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

// react-native-screens keeps a FullWindowOverlay in front of every view controller, so it would
// cover the camera and take its touches. It is hidden, not unmounted, to keep its children's state.
function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  const isHidden = useSyncExternalStore(subscribeToSystemScreen, isSystemScreenOpen)
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
})
