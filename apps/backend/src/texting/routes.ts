import type { Route } from "../http/route"
import { callbackRoutes } from "./callback-routes"
import { settingsRoutes } from "./settings-routes"
import { threadRoutes } from "./thread-routes"

export const textingRoutes: Route[] = [...threadRoutes, ...settingsRoutes, ...callbackRoutes]
