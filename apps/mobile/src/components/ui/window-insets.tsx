import { createContext, type ReactElement, type ReactNode, use } from "react"
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context"

const WindowInsetsContext = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 })

export function WindowInsetsProvider({ children }: { children: ReactNode }): ReactElement {
  return <WindowInsetsContext value={useSafeAreaInsets()}>{children}</WindowInsetsContext>
}

/**
 * The safe area of the whole window, for overlays. Inside a screen, `useSafeAreaInsets` omits the
 * edges that the tab bar or the drawer already covers.
 */
export function useWindowInsets(): EdgeInsets {
  return use(WindowInsetsContext)
}
