import type { Route } from "../http/route"

export const leadImportRoutes: Route[] = []
