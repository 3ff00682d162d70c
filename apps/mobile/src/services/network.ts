import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import type { NetworkMonitor } from "./sync-types"

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // isInternetReachable is ignored: the server may be on a network with no route to the internet.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false)
    getNetworkStateAsync().then(reportState, console.error)
    const subscription = addNetworkStateListener(reportState)
    return () => subscription.remove()
  },
}
