import type { Route } from "../http/route"

export const billingRoutes: Route[] = []
