import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react"
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { useBreakpoints } from "./breakpoints"
import { cn } from "./class-names"
import { IconButton } from "./icon-button"
import { Overlay } from "./overlay"
import { Text } from "./text"
import { SPRING_CONFIG } from "./theme"
import { SheetToast } from "./toast"
import { useFocusedFieldScroll } from "./use-focused-field-scroll"
import { useWindowInsets } from "./window-insets"

const CLOSE_DURATION_MS = 150
const CLOSE_DRAG_DISTANCE = 80
const CLOSE_DRAG_VELOCITY = 800
const DIALOG_TRAVEL = 24

export type SheetProps = {
  isOpen: boolean
  /** The user asked to close the sheet. */
  onClose: () => void
  /** The sheet has left the screen. */
  onClosed?: () => void
  title: string
  subtitle?: string
  footer?: ReactNode
  /** The children are a list that scrolls by itself, in a sheet of full height. */
  hasList?: boolean
  contentClassName?: string
  children?: ReactNode
}

/** A bottom sheet, or a centered dialog on a wide screen. Its children mount only while it shows. */
export function Sheet({ onClosed, ...props }: SheetProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(props.isOpen)
  if (props.isOpen && !isMounted) setIsMounted(true)

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false)
    onClosed?.()
  })
  useEffect(() => {
    if (props.isOpen || !isMounted) return
    const timer = setTimeout(finishClosing, CLOSE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [props.isOpen, isMounted])

  if (!isMounted) return null
  return (
    <Overlay accessibilityLabel={props.title} onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  )
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  hasList = false,
  contentClassName,
  children,
}: SheetProps): ReactElement {
  const insets = useWindowInsets()
  const { isWide } = useBreakpoints()
  const { height: windowHeight } = useWindowDimensions()
  const { scrollRef, contentRef } = useFocusedFieldScroll()
  const openFraction = useSharedValue(0)
  const dragDistance = useSharedValue(0)

  useEffect(() => {
    openFraction.set(
      isOpen ? withSpring(1, SPRING_CONFIG) : withTiming(0, { duration: CLOSE_DURATION_MS }),
    )
  }, [isOpen, openFraction])

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .enabled(!isWide)
    .activeOffsetY(8)
    .onUpdate((event) => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      dragDistance.set(withSpring(0, SPRING_CONFIG))
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(onClose)
      }
    })

  const travel = isWide ? DIALOG_TRAVEL : windowHeight
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }))
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isWide ? openFraction.get() : 1,
    transform: [{ translateY: (1 - openFraction.get()) * travel + dragDistance.get() }],
  }))

  return (
    <View aria-hidden={!isOpen} className={cn("flex-1", !isOpen && "pointer-events-none")}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="bg-scrim flex-1"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, isWide && styles.centered, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View
          style={[styles.panel, hasList && styles.fill, isWide && styles.dialog, panelStyle]}
        >
          <View
            className={cn(
              "bg-card shrink grow overflow-hidden",
              isWide ? "rounded-xl" : "rounded-t-xl",
            )}
            style={{ paddingBottom: isWide ? 4 : insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pt-2.5 pb-1">
                {!isWide && <View className="bg-input h-1 w-10 self-center rounded-full" />}
                <View className="min-h-14 flex-row items-center gap-2 pr-1.5 pl-4">
                  <View className="flex-1 py-1">
                    <Text variant="heading" headingLevel={2}>
                      {title}
                    </Text>
                    {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
                  </View>
                  <IconButton icon="x" accessibilityLabel="Close" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {hasList ? (
              <View className={cn("flex-1", contentClassName)}>{children}</View>
            ) : (
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
              >
                <View ref={contentRef} className={cn("pb-3", contentClassName)}>
                  {children}
                </View>
              </ScrollView>
            )}
            {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen && <SheetToast />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centered: { justifyContent: "center" },
  panel: { width: "100%", maxWidth: 600, flexShrink: 1 },
  fill: { flex: 1 },
  dialog: { maxWidth: 480, maxHeight: 720, marginBottom: 24 },
})
