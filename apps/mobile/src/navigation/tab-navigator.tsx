import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"

import { EmptyState, Screen, ScreenBannerContext, useBreakpoints } from "../components/ui"
import { CoveredEdges } from "./covered-edges"
import { SceneVisibility } from "./scene-visibility"
import { ScreenBoundary } from "./screen-boundary"
import { TabBar } from "./tab-bar"
import type { TabDefinition } from "./types"

const Tab = createBottomTabNavigator()

export function TabNavigator({ tabs }: { tabs: readonly TabDefinition[] }): ReactElement {
  const { isWide } = useBreakpoints()
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (isWide ? null : <TabBar {...props} tabs={tabs} />)}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name}>
          {() => (
            <SceneVisibility>
              <TabScene tab={tab} />
            </SceneVisibility>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  )
}

function TabScene({ tab }: { tab: TabDefinition }): ReactElement {
  const { isWide, isSplit } = useBreakpoints()
  // SplitView shows the tab's list, which leaves this scene as the right pane.
  if (isSplit && tab.emptyDetail) {
    return (
      <ScreenBannerContext value={null}>
        <Screen>
          <EmptyState icon={tab.icon} {...tab.emptyDetail} />
        </Screen>
      </ScreenBannerContext>
    )
  }
  return (
    <CoveredEdges bottom={!isWide}>
      <ScreenBoundary>
        <tab.component />
      </ScreenBoundary>
    </CoveredEdges>
  )
}
