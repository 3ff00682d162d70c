import type { Route } from "../http/route"

export const scanRoutes: Route[] = []
