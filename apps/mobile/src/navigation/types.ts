import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { Role } from "@wythe/domain/accounts"
import type { ComponentType } from "react"

import type { IconName } from "../components/ui"

export type TabName = "Leads" | "Properties" | "QA" | "Scans" | "More"

/** The params of each screen. A feature's routes.ts adds its own by declaration merging. */
export interface ScreenParams {
  Tabs: { screen: TabName } | undefined
}

/** ScreenParams as a type alias, which React Navigation's generics require. */
export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] }

export type ScreenName = Exclude<keyof StackParams, "Tabs">

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>

export const FIELD_ROLES: readonly Role[] = ["admin", "field"]

export type TabDefinition = {
  name: TabName
  path: string
  icon: IconName
  /** Default: every role. */
  roles?: readonly Role[]
  component: ComponentType
  /** What the right pane of the split view shows. Without it, the tab is never split. */
  emptyDetail?: { title: string; message: string }
  /** Renders a TabBadge. */
  badge?: ComponentType
}

export type ScreenDefinition = {
  [Name in ScreenName]: {
    name: Name
    /** Params that the path does not name become query parameters. */
    path: string
    /** The page title on the web. */
    title: string
    component: ComponentType<ScreenProps<Name>>
    /** The tab that a link opens under the screen. Without one, the screen fills the window. */
    tab?: TabName
    /** Default: the roles of `tab`. */
    roles?: readonly Role[]
    /** The session status in which the screen exists. Default: "signedIn". */
    access?: "signedIn" | "signedOut" | "noCompany" | "any"
    /** Hides the list pane of the split view. */
    isFullWidth?: boolean
  }
}[ScreenName]

export type FeatureRoutes = { tab?: TabDefinition; screens: readonly ScreenDefinition[] }
