import { type RefObject, useEffect, useRef } from "react"
import { Keyboard, Platform, type ScrollView, TextInput, type View } from "react-native"

const FIELD_MARGIN = 40

type FocusedFieldRefs = {
  scrollRef: RefObject<ScrollView | null>
  contentRef: RefObject<View | null>
}

/**
 * Scrolls the focused field into view after the keyboard has shrunk a ScrollView, which Android does
 * by itself and iOS does not. `contentRef` goes on the ScrollView's only child.
 */
export function useFocusedFieldScroll(): FocusedFieldRefs {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)

  useEffect(() => {
    if (Platform.OS !== "ios") return
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return
      // The callback does not run for a field outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - FIELD_MARGIN, 0) }),
      )
    })
    return () => subscription.remove()
  }, [])

  return { scrollRef, contentRef }
}
