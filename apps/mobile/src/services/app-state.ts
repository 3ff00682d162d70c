import { AppState } from "react-native"

import type { AppStateMonitor } from "./sync-types"

export const appStateMonitor: AppStateMonitor = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener()
    })
    return () => subscription.remove()
  },
}
