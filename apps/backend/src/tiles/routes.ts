import type { Route } from "../http/route"

export const tileRoutes: Route[] = []
