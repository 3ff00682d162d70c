import type { Route } from "../http/route"

export const canvassingRoutes: Route[] = []
