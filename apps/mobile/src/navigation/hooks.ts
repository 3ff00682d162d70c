import { type Route, useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"
import { createContext, use } from "react"

import type { ScreenName, StackParams } from "./types"

export type AppNavigation = NativeStackNavigationProp<StackParams>

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>()
}

/** The route that the split view's list has opened. */
export const OpenRouteContext = createContext<Route<string> | undefined>(undefined)

/** In the split view's list, returns the params of screen `name` while it is open beside the list. */
export function useOpenScreenParams<Name extends ScreenName>(
  name: Name,
): StackParams[Name] | undefined {
  const route = use(OpenRouteContext)
  return route?.name === name ? (route.params as StackParams[Name]) : undefined
}
