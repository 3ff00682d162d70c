import type { Route } from "../http/route"

export const extractionRoutes: Route[] = []
