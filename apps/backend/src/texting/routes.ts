import type { Route } from "../http/route"

export const textingRoutes: Route[] = []
