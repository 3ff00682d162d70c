import { getStateFromPath, type LinkingOptions, type ParamListBase } from "@react-navigation/native"

import { findScreen, SCREENS, TABS } from "./route-table"

/** Puts the linked screen's tab under it, so that Back and the split view have a list to show. */
const getLinkedState: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options)
  const route = state?.routes[0]?.state?.routes[0]
  const tabName = findScreen(route?.name)?.tab
  if (!route || !tabName) return state
  const tabsRoute = { name: "Tabs", state: { routes: [{ name: tabName }] } }
  return { routes: [{ name: "Stack", state: { index: 1, routes: [tabsRoute, route] } }] }
}

export function createLinkingOptions(): LinkingOptions<ParamListBase> {
  const tabPaths = Object.fromEntries(TABS.map((tab) => [tab.name, tab.path]))
  const screenPaths = Object.fromEntries(SCREENS.map((screen) => [screen.name, screen.path]))
  return {
    prefixes: ["wythe://"],
    config: { screens: { Stack: { screens: { Tabs: { screens: tabPaths }, ...screenPaths } } } },
    getStateFromPath: getLinkedState,
  } as LinkingOptions<ParamListBase>
}
