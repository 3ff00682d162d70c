import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from "react"
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"

import { cn } from "./class-names"
import { Icon } from "./icon"
import { Text } from "./text"
import { useWindowInsets } from "./window-insets"

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 7000
/** Clears the tab bar and a screen's bottom action bar. */
const BOTTOM_OFFSET = 92
const DOCKED_BOTTOM_OFFSET = 8
const SHEET_TOP_OFFSET = 8

export type Toast = {
  message: string
  isError?: boolean
  /** Shows the toast at the bottom edge, on a screen that has no bar there. */
  isDocked?: boolean
  action?: { label: string; onPress: () => void }
}

type ShowToast = (toast: Toast) => void

type ToastOutlets = {
  toastBar: ReactNode
  pointerEvents: "box-none" | "none"
  /** The mounted SheetToasts, in mount order. The last one shows `toastBar`. */
  outletIds: string[]
  setOutletIds: Dispatch<SetStateAction<string[]>>
}

const ToastContext = createContext<ShowToast | null>(null)
const ToastOutletsContext = createContext<ToastOutlets>({
  toastBar: null,
  pointerEvents: "none",
  outletIds: [],
  setOutletIds: () => {},
})

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext)
  if (!showToast) throw new Error("useToast requires a UiProvider ancestor")
  return showToast
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useWindowInsets()
  const [toast, setToast] = useState<Toast | null>(null)
  const [outletIds, setOutletIds] = useState<string[]>([])
  const toastBar = toast && <ToastBar {...toast} onDismiss={() => setToast(null)} />
  const pointerEvents = toast?.action ? "box-none" : "none"

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS
    const timer = setTimeout(() => setToast(null), durationMs)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={setToast}>
      <ToastOutletsContext value={{ toastBar, pointerEvents, outletIds, setOutletIds }}>
        {children}
      </ToastOutletsContext>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        role="status"
        pointerEvents={pointerEvents}
        style={[
          styles.container,
          { bottom: insets.bottom + (toast?.isDocked ? DOCKED_BOTTOM_OFFSET : BOTTOM_OFFSET) },
        ]}
      >
        {outletIds.length === 0 && toastBar}
      </KeyboardStickyView>
    </ToastContext>
  )
}

/** Shows the toast while a sheet covers the app, at the top, where it hides none of the sheet's buttons. */
export function SheetToast(): ReactElement {
  const id = useId()
  const insets = useWindowInsets()
  const { toastBar, pointerEvents, outletIds, setOutletIds } = use(ToastOutletsContext)

  useLayoutEffect(() => {
    setOutletIds((ids) => [...ids, id])
    return () => setOutletIds((ids) => ids.filter((otherId) => otherId !== id))
  }, [id, setOutletIds])

  return (
    <View
      role="status"
      pointerEvents={pointerEvents}
      style={[styles.container, { top: insets.top + SHEET_TOP_OFFSET }]}
    >
      {outletIds.at(-1) === id && toastBar}
    </View>
  )
}

function ToastBar({
  message,
  isError = false,
  action,
  onDismiss,
}: Toast & { onDismiss: () => void }): ReactElement {
  return (
    <View
      className={cn(
        "min-h-13 w-full max-w-md flex-row items-center gap-2.5 rounded-lg pl-5",
        isError ? "bg-destructive" : "bg-primary",
        !action && "pr-5",
      )}
    >
      {isError && <Icon name="alert-circle" color="primary-foreground" />}
      <Text color="primary-foreground" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="justify-center self-stretch px-5 active:opacity-60"
          onPress={() => {
            onDismiss()
            action.onPress()
          }}
        >
          <Text variant="strong" color="primary-foreground">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 16, right: 16, alignItems: "center" },
})
