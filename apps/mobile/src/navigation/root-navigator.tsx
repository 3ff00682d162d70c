import { createDrawerNavigator } from "@react-navigation/drawer"
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Route,
  type Theme,
} from "@react-navigation/native"
import type { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useUniwind } from "uniwind"

import { useBreakpoints, useThemeColor } from "../components/ui"
import { useSessionState } from "../session/hooks"
import { DrawerContent } from "./drawer-content"
import { createLinkingOptions } from "./linking"
import { isFullWindow, listPermittedTabs, type Viewer } from "./route-table"
import { StackNavigator } from "./stack-navigator"

const DRAWER_WIDTH = 220

const Drawer = createDrawerNavigator()
const linking = createLinkingOptions()

/**
 * The drawer holds one stack, and the stack holds the tabs and every other screen. The tree is the
 * same at every width, so rotating a tablet keeps the open screen.
 */
export function RootNavigator(): ReactElement {
  const viewer = useViewer()
  const theme = useNavigationTheme()
  const insets = useSafeAreaInsets()
  const { isWide } = useBreakpoints()
  const tabs = listPermittedTabs(viewer)
  const hasDrawer = isWide && tabs.length > 0

  function isDrawerVisible(route: Route<string>): boolean {
    return hasDrawer && !isFullWindow(getFocusedRouteNameFromRoute(route))
  }

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Wythe` }}
    >
      <Drawer.Navigator
        drawerContent={(props) => hasDrawer && <DrawerContent {...props} tabs={tabs} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: "permanent",
          drawerStyle: {
            width: DRAWER_WIDTH + insets.left,
            display: isDrawerVisible(route) ? "flex" : "none",
          },
        })}
      >
        <Drawer.Screen name="Stack">{() => <StackNavigator viewer={viewer} />}</Drawer.Screen>
      </Drawer.Navigator>
    </NavigationContainer>
  )
}

function useViewer(): Viewer {
  const state = useSessionState()
  if (state.status !== "signedIn") return { status: state.status }
  return { status: "signedIn", role: state.user.role }
}

function useNavigationTheme(): Theme {
  const { theme } = useUniwind()
  const background = useThemeColor("background")
  const text = useThemeColor("foreground")
  const border = useThemeColor("border")
  return {
    ...DefaultTheme,
    dark: theme === "dark",
    colors: { ...DefaultTheme.colors, background, card: background, text, primary: text, border },
  }
}
