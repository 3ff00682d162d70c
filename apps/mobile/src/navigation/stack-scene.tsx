import { type Route, useNavigationState } from "@react-navigation/native"
import { type ReactElement, type ReactNode, use, useCallback } from "react"
import { Platform } from "react-native"

import { PageTitleContext, ScreenBackContext, ScreenBannerContext } from "../components/ui"
import { useAppNavigation } from "./hooks"
import { ScreenBoundary } from "./screen-boundary"
import { IsListVisibleContext } from "./split-view"
import type { ScreenDefinition } from "./types"

type StackSceneProps = { screen: ScreenDefinition; route: Route<string>; children: ReactNode }

/** Gives a screen its back action, its page title and its error boundary. */
export function StackScene({ screen, route, children }: StackSceneProps): ReactElement {
  const navigation = useAppNavigation()
  const banner = use(ScreenBannerContext)
  const isListVisible = use(IsListVisibleContext)
  const index = useNavigationState((state) =>
    state.routes.findIndex(({ key }) => key === route.key),
  )
  const homeName = useNavigationState((state) => state.routeNames[0] ?? route.name)
  const setPageTitle = useCallback(
    (title: string) => navigation.setOptions({ title }),
    [navigation],
  )
  const hasRecordTitle = Platform.OS === "web" && screen.path.includes(":")

  function goBack(): void {
    // A link can open a screen with nothing under it.
    if (index > 0) navigation.goBack()
    else navigation.reset({ routes: [{ name: homeName as "Tabs" }] })
  }

  const back = { goBack, isDestinationVisible: isListVisible && index === 1 }
  return (
    <ScreenBackContext value={route.name === homeName ? null : back}>
      <ScreenBannerContext value={isListVisible ? null : banner}>
        <PageTitleContext value={hasRecordTitle ? setPageTitle : null}>
          <ScreenBoundary key={getRecordKey(screen, route)}>{children}</ScreenBoundary>
        </PageTitleContext>
      </ScreenBannerContext>
    </ScreenBackContext>
  )
}

/** Navigating to the current screen only updates its params; another record must reset its state. */
function getRecordKey(screen: ScreenDefinition, route: Route<string>): string {
  const params = Object.entries(route.params ?? {})
  return JSON.stringify(params.filter(([name]) => screen.path.includes(`:${name}`)))
}
