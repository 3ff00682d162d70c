import Constants from "expo-constants"
import { Platform } from "react-native"

import { getServerUrl } from "../src/services/server-url"

const DEFAULT_API_PORT = "3000"

/** Returns the dev server's origin. It runs on the machine that serves the bundle. */
export function getDevServerUrl(): string {
  const bundlerHost = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri
  // An exported build has no bundler; the dev server itself serves it.
  if (!__DEV__ || !bundlerHost) return getServerUrl()
  const { hostname } = new URL(`http://${bundlerHost}`)
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`
}
