import {
  NavigationContext,
  type NavigationProp,
  NavigationRouteContext,
  type NavigationState,
  type ParamListBase,
} from "@react-navigation/native"
import { createContext, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { cn, useBreakpoints } from "../components/ui"
import { findActiveTab } from "./active-tab"
import { CoveredEdges } from "./covered-edges"
import { OpenRouteContext } from "./hooks"
import { findScreen, isFullWindow } from "./route-table"
import { ScreenBoundary } from "./screen-boundary"
import type { TabDefinition } from "./types"

export const IsListVisibleContext = createContext(false)

type SplitViewProps = {
  tabs: readonly TabDefinition[]
  state: NavigationState
  descriptors: Record<string, { navigation: NavigationProp<ParamListBase> }>
  children: ReactNode
}

/** The stack's layout. On a wide screen it keeps the active tab's list to the left of the stack. */
export function SplitView({ tabs, state, descriptors, children }: SplitViewProps): ReactElement {
  const { isWide, isSplit } = useBreakpoints()
  const [tabsRoute, openRoute] = state.routes
  const tab = findActiveTab(tabs, state)
  const topName = state.routes.at(-1)?.name
  const isDrawerVisible = isWide && tabs.length > 0 && !isFullWindow(topName)
  const hasList = isSplit && tabsRoute?.name === "Tabs" && tab?.emptyDetail !== undefined
  const isListVisible = hasList && isDrawerVisible && !findScreen(topName)?.isFullWidth
  return (
    <View className="flex-1 flex-row">
      {hasList && (
        <View
          aria-hidden={!isListVisible}
          className={cn(
            "w-[370px] border-r border-border",
            !isListVisible && "absolute h-full opacity-0 web:invisible",
          )}
        >
          {/* The list navigates as the Tabs route does on a phone. */}
          <NavigationRouteContext value={tabsRoute}>
            <NavigationContext value={descriptors[tabsRoute.key]?.navigation}>
              <OpenRouteContext value={openRoute}>
                <CoveredEdges left right>
                  <ScreenBoundary key={tab.name}>
                    <tab.component />
                  </ScreenBoundary>
                </CoveredEdges>
              </OpenRouteContext>
            </NavigationContext>
          </NavigationRouteContext>
        </View>
      )}
      <View className="flex-1">
        <IsListVisibleContext value={isListVisible}>
          <CoveredEdges left={isDrawerVisible}>{children}</CoveredEdges>
        </IsListVisibleContext>
      </View>
    </View>
  )
}
