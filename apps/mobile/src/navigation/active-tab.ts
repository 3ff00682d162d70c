import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native"

import type { TabDefinition } from "./types"

/** Returns the tab that is selected at the bottom of the stack. */
export function findActiveTab(
  tabs: readonly TabDefinition[],
  stackState: NavigationState | PartialState<NavigationState> | undefined,
): TabDefinition | undefined {
  const tabsRoute = stackState?.routes[0]
  const tabName = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)
  return tabs.find((tab) => tab.name === tabName) ?? tabs[0]
}
