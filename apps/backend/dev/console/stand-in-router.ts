import { Router } from "express"
import { z } from "zod"

import type { Dependencies } from "../../src/dependencies"
import { parseInput } from "../../src/http/parse-input"
import { renderConsolePage } from "./render-page"
import type { StandIn } from "./stand-in"

/** Serves one stand-in's page, switches and own endpoints. */
export function createStandInRouter(
  standIn: StandIn,
  standIns: StandIn[],
  dependencies: Dependencies,
): Router {
  const router = Router()
  router.get("/", async (_request, response) => {
    const panel = await standIn.getPanel(dependencies)
    response.send(renderConsolePage({ standIn, standIns, panel }))
  })
  for (const failureSwitch of standIn.switches ?? []) {
    const requestSchema = z.object({
      mode: z.enum(Object.keys(failureSwitch.modes)),
      scope: z.string().optional(),
    })
    router.post(`/switches/${failureSwitch.name}`, (request, response) => {
      const { mode, scope } = parseInput(requestSchema, request.body)
      failureSwitch.setMode(mode, scope)
      response.json({ mode })
    })
  }
  if (standIn.createConsoleRouter) router.use(standIn.createConsoleRouter(dependencies))
  return router
}
