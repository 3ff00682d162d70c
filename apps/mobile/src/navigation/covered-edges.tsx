import type { ReactElement, ReactNode } from "react"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"

type CoveredEdgesProps = { left?: boolean; right?: boolean; bottom?: boolean; children: ReactNode }

/** Zeroes the safe-area insets of the edges that a tab bar, drawer or other pane already covers. */
export function CoveredEdges({ left, right, bottom, children }: CoveredEdgesProps): ReactElement {
  const insets = useSafeAreaInsets()
  const remainingInsets = {
    top: insets.top,
    left: left ? 0 : insets.left,
    right: right ? 0 : insets.right,
    bottom: bottom ? 0 : insets.bottom,
  }
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
}
