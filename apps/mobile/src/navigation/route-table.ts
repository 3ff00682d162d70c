import type { Role } from "@wythe/domain/accounts"

import { FEATURE_ROUTES } from "./features"
import type { ScreenDefinition, TabDefinition } from "./types"

export type Viewer = { status: "signedOut" | "noCompany" } | { status: "signedIn"; role: Role }

export const TABS = FEATURE_ROUTES.flatMap((feature) => feature.tab ?? [])
export const SCREENS = FEATURE_ROUTES.flatMap((feature) => feature.screens)

export function findScreen(name: string | undefined): ScreenDefinition | undefined {
  return SCREENS.find((screen) => screen.name === name)
}

/** A screen that belongs to no tab hides the drawer and the list. */
export function isFullWindow(screenName: string | undefined): boolean {
  const screen = findScreen(screenName)
  return screen !== undefined && screen.tab === undefined
}

export function listPermittedTabs(viewer: Viewer): TabDefinition[] {
  if (viewer.status !== "signedIn") return []
  return TABS.filter((tab) => tab.roles?.includes(viewer.role) ?? true)
}

export function listPermittedScreens(viewer: Viewer): ScreenDefinition[] {
  return SCREENS.filter((screen) => {
    const access = screen.access ?? "signedIn"
    if (access === "any") return true
    if (access !== viewer.status) return false
    if (viewer.status !== "signedIn") return true
    const roles = screen.roles ?? TABS.find((tab) => tab.name === screen.tab)?.roles
    return roles?.includes(viewer.role) ?? true
  })
}
