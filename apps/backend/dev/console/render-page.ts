import { Eta } from "eta"

import { resolveResourcePath } from "../../src/resource-path"
import type { Panel, StandIn } from "./stand-in"

const eta = new Eta({ views: resolveResourcePath("dev/console/views") })

export function renderConsolePage(page: {
  standIn: StandIn
  standIns: StandIn[]
  panel: Panel
}): string {
  return eta.render("page", page)
}
