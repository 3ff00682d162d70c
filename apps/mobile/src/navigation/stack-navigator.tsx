import type { NavigationAction, Router, StackNavigationState } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement } from "react"

import { listPermittedScreens, listPermittedTabs, type Viewer } from "./route-table"
import { SCENE_PRESENTATION, SceneVisibility } from "./scene-visibility"
import { SplitView } from "./split-view"
import { StackScene } from "./stack-scene"
import { TabNavigator } from "./tab-navigator"

type StackState = StackNavigationState<Record<string, object | undefined>>

const Stack = createNativeStackNavigator()

/** A screen that the split view's list opens replaces the screens beside the list. */
function extendStackRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const [firstRoute] = state.routes
      const isFromList =
        action.type === "NAVIGATE" &&
        firstRoute?.name === "Tabs" &&
        action.source === firstRoute.key
      const baseState = isFromList ? { ...state, index: 0, routes: [firstRoute] } : state
      return router.getStateForAction(baseState, action, options)
    },
  }
}

export function StackNavigator({ viewer }: { viewer: Viewer }): ReactElement {
  const tabs = listPermittedTabs(viewer)
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        presentation: SCENE_PRESENTATION,
        // On iOS 26 a drag to the right anywhere goes back: on the map, a seek bar or a signature too.
        fullScreenGestureEnabled: false,
      }}
      layout={({ state, descriptors, children }) => (
        <SplitView tabs={tabs} state={state} descriptors={descriptors}>
          {children}
        </SplitView>
      )}
      UNSTABLE_router={extendStackRouter}
      // A link that was opened while signed out continues after signing in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {tabs.length > 0 && (
        <Stack.Screen name="Tabs">
          {() => (
            <SceneVisibility>
              <TabNavigator tabs={tabs} />
            </SceneVisibility>
          )}
        </Stack.Screen>
      )}
      {listPermittedScreens(viewer).map((screen) => (
        <Stack.Screen
          key={screen.name}
          name={screen.name}
          // A screen that exists in every status still closes when the status changes.
          navigationKey={viewer.status}
          component={screen.component as ComponentType}
          options={{ title: screen.title }}
          layout={({ route, children }) => (
            <StackScene screen={screen} route={route}>
              <SceneVisibility>{children}</SceneVisibility>
            </StackScene>
          )}
        />
      ))}
    </Stack.Navigator>
  )
}
