import type { Route } from "../http/route"

export const qaRoutes: Route[] = []
