import type { Route } from "../http/route"

export const handoffRoutes: Route[] = []
