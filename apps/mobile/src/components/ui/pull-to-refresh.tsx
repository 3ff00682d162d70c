import { type ReactElement, useState } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"

import { useThemeColor } from "./theme"

type PullToRefreshProps = Omit<RefreshControlProps, "refreshing" | "onRefresh"> & {
  onRefresh: () => Promise<unknown>
}

/** A list's `refreshControl`. It spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false)
  const color = useThemeColor("foreground")
  const backgroundColor = useThemeColor("card")
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={backgroundColor}
      onRefresh={() => {
        setIsRefreshing(true)
        void onRefresh().finally(() => setIsRefreshing(false))
      }}
    />
  )
}
