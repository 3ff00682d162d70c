import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import type { NetworkMonitor } from "./sync-types"

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let lastStateKey: string | undefined
    function reportState({ type, isConnected, isInternetReachable }: NetworkState): void {
      // Android repeats the state on every change of signal strength or bandwidth.
      const stateKey = [type, isConnected, isInternetReachable].join()
      if (stateKey === lastStateKey) return
      lastStateKey = stateKey
      // isInternetReachable is ignored: the server may be on a network with no route to the internet.
      listener(isConnected !== false)
    }
    getNetworkStateAsync().then(reportState, console.error)
    const subscription = addNetworkStateListener(reportState)
    return () => subscription.remove()
  },
}
