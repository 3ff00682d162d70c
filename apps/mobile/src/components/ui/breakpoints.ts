import { useWindowDimensions } from "react-native"

const DRAWER_MIN_WIDTH = 768
const SPLIT_VIEW_MIN_WIDTH = 1024

export type Breakpoints = {
  /** A permanent drawer replaces the tab bar, and sheets are centered dialogs. */
  isWide: boolean
  /** A tab's list stays beside the screens that it opens. */
  isSplit: boolean
}

export function useBreakpoints(): Breakpoints {
  const { width } = useWindowDimensions()
  return { isWide: width >= DRAWER_MIN_WIDTH, isSplit: width >= SPLIT_VIEW_MIN_WIDTH }
}
