import type { Route } from "../http/route"

export const quoteFormRoutes: Route[] = []
